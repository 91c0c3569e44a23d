import {
  differsByNegativePrefix,
  listStems,
  sharesInitialLetters,
  sharesStem,
} from "../word-stems";

function haveCommonStem(first: string, second: string): boolean {
  return sharesStem(
    { lemma: first, stems: listStems(first) },
    { lemma: second, stems: listStems(second) },
  );
}

test.each([
  ["pedra", "pedregulho", "a chain of suffixes"],
  ["pedra", "apedrejar", "a prefix and a suffix"],
  ["chuva", "chover", "a vowel change"],
  ["rico", "riqueza", "a spelling change"],
  ["decidir", "decisão", "a consonant change"],
  ["receber", "recepção", "a Latin stem"],
  ["arrepender-se", "arrependimento", "a pronoun"],
])("finds the stem of %s in %s despite %s", (base, derived) => {
  expect(haveCommonStem(base, derived)).toBe(true);
});

test.each([
  ["cor", "corpo", "the rest is no suffix"],
  ["transferir", "transportar", "only the prefix is shared"],
  ["amarelo", "marisco", "three letters of two long words match by chance"],
])("finds no stem in common between %s and %s: %s", (first, second) => {
  expect(haveCommonStem(first, second)).toBe(false);
});

test.each([
  ["feliz", "infeliz", true],
  ["desonesto", "honesto", true],
  ["real", "irreal", true],
  ["fazer", "refazer", false],
  ["feliz", "feliz", false],
])("differsByNegativePrefix(%s, %s) is %s", (first, second, expected) => {
  expect(differsByNegativePrefix(first, second)).toBe(expected);
});

test.each([
  ["espacial", "espaçonave", true],
  ["substituto", "substituição", true],
  ["transferir", "transmitir", false],
  ["campo", "campo aéreo", false],
])("compares the initial letters of %s and %s after any prefix: %s", (first, second, expected) => {
  expect(sharesInitialLetters(first, second)).toBe(expected);
});
