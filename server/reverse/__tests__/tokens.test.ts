import { listTokens } from "../tokens";

test.each([
  ["drops stopwords", "Aquele que cuida de um jardim", ["cuida", "jardim"]],
  ["removes accents and case", "AÇÃO rápida", ["acao", "rapida"]],
  ["splits compounds", "guarda-chuva d'água", ["guarda", "chuva", "agua"]],
  ["drops enclitic pronouns", "fazê-lo e queixar-se", ["faze", "queixar"]],
  ["keeps a noun spelled like a pronoun", "fio de lã", ["fio", "la"]],
  ["keeps numbers", "ano com 366 dias", ["ano", "366", "dias"]],
  ["drops pelo as a preposition", "andar pelo campo", ["andar", "campo"]],
  ["keeps pelo as a noun", "animal sem pelo", ["animal", "sem", "pelo"]],
])("%s", (_rule, text, expectedKeys) => {
  expect(listTokens(text).map(({ key }) => key)).toEqual(expectedKeys);
});
