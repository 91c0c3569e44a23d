export const home = {
  /** A date-fns pattern. */
  datePattern: "EEE, d 'de' MMMM",
  wordOfTheDay: "Palavra do dia",
  wordOfTheWeek: "Da semana",
  popularWord: "Mais vista hoje",
  randomWord: "Palavra aleatória",
  latestWords: "Recém-chegadas",
  noLatestWords: "Nenhuma palavra nova por enquanto. Volte mais tarde.",
};
