export const home = {
  /** A date-fns pattern. */
  datePattern: "EEEE, d MMMM",
  wordOfTheDay: "Word of the day",
  wordOfTheWeek: "This week",
  popularWord: "Popular today",
  randomWord: "Random word",
  latestWords: "Latest words",
  noLatestWords: "No new words for now. Check back later.",
};
