import times from "lodash/times";

import {
  createRecord,
  createSentenceLines,
  importFixture,
} from "../../../test/server/import-fixture";
import { createTestDatabase } from "../../../test/server/test-database";
import type { Lexicon } from "../model/lexicon";
import { loadLexicon } from "../model/load-lexicon";
import { chooseSentences } from "../ranking/choose-sentences";

const OWN_ENTRIES = `
chuva:
  senses:
    agua: { class: s.f., text: Água que cai das nuvens em gotas., example: A chuva parou. }
`;

let lexicon: Lexicon;
beforeAll(async () => {
  const testDatabase = await createTestDatabase();
  await importFixture(testDatabase, {
    verbete: { everyday: OWN_ENTRIES },
    wikcionario: [
      createRecord("chuva", "noun", ["gotas de água que caem das nuvens", "grande quantidade"]),
      createRecord("ação", "intj", ["ordem para começar a filmar"]),
      createRecord("ação", "noun", ["aquilo que se faz"]),
      createRecord("cantar", "noun", ["o mesmo que cântico"]),
      createRecord("cantar", "verb", ["fazer música com a voz"]),
      createRecord("gato", "noun", [
        { glosses: ["ligação clandestina"], raw_tags: ["gíria"] },
        "felino doméstico",
      ]),
      createRecord("casa", "noun", ["lugar onde se mora"]),
      createRecord("casar", "verb", ["unir em matrimônio"]),
      createRecord("sabe", "adj", ["saboroso"]),
      createRecord("saboroso", "adj", ["de gosto bom"]),
      createRecord("saber", "verb", ["ter conhecimento"]),
      createRecord("parir", "verb", ["dar à luz"]),
      createRecord("tom", "noun", ["altura de um som"]),
      createRecord("hóbi", "noun", ["atividade de lazer"]),
      createRecord("hobby", "noun", ["vide hóbi"]),
      createRecord("económico", "adj", ["que gasta pouco"]),
      createRecord("milho", "noun", ["cereal de grãos amarelos"]),
      createRecord("homem", "noun", ["pessoa adulta do sexo masculino"]),
      createRecord("Palmeira", "noun", ["nome de uma cidade"]),
      createRecord("palmeirense", "adj", [{ glosses: ["de Palmeira"], tags: ["demonym"] }]),
      createRecord("larpar", "verb", [
        { glosses: ["comer depressa"], raw_tags: ["Trás-os-Montes"] },
      ]),
      createRecord("burro", "noun", [
        "animal de carga",
        { glosses: ["tolo"], tags: ["pejorative"] },
      ]),
      createRecord("merda", "noun", ["excremento"]),
    ],
    morphobr: ["milho\tmilho+N+M+SG", "milha\tmilho+N+F+SG"],
    // The triple keeps "sabe" from being removed as a marginal homograph.
    ptlkb: ["sabe SINONIMO_ADJ_DE saboroso\t4"],
    negativas: ["burro"],
    frequency: [
      "casa 9000",
      "casas 900",
      "casar 1000",
      "casou 500",
      "sabe 9000",
      "saber 3000",
      "tom 5000",
      "hobby 50",
    ],
    tatoeba: createSentenceLines([
      ...times(100, (index) => `O Tom sabe contar até ${index}.`),
      "A casa fica no alto da ladeira.",
      "A casa fica no alto da colina.",
      "Ela casa no sábado.",
      "Eu moro em Paris.",
      "Pisei na merda do gato.",
    ]),
  });
  lexicon = await loadLexicon(testDatabase.database);
  await testDatabase.drop();
});

const getHeadword = (lemma: string) => lexicon.headwords.get(lemma)!;
const listSenseTexts = (lemma: string) => getHeadword(lemma).senses.map(({ text }) => text);
const listSentenceTexts = (lemma: string) =>
  (chooseSentences(lexicon).get(lemma) ?? []).map(({ text }) => text);

describe("sense order", () => {
  test.each([
    ["ação", "substantivo"],
    ["cantar", "verbo"],
  ])("%s starts with its main class", (lemma, expected) => {
    expect(getHeadword(lemma).classes[0]).toBe(expected);
  });

  test("a plain sense precedes slang", () => {
    expect(listSenseTexts("gato")).toEqual(["Felino doméstico.", "Ligação clandestina."]);
  });

  test("our sense is first, and Wikcionário's near duplicate of it is last", () => {
    expect(listSenseTexts("chuva")).toEqual([
      "Água que cai das nuvens em gotas.",
      "Grande quantidade.",
      "Gotas de água que caem das nuvens.",
    ]);
  });
});

describe("frequency", () => {
  test("an ambiguous token is shared as the lemmas' other forms predict", () => {
    expect(lexicon.lemmatize("casa")).toEqual([
      { lemma: "casa", share: expect.closeTo(0.97, 1) },
      { lemma: "casar", share: expect.closeTo(0.03, 1) },
    ]);
  });

  test("a rare homograph does not take the frequency of a verb form", () => {
    expect(getHeadword("sabe").frequency).toBeLessThan(getHeadword("saber").frequency / 1000);
  });

  test("a name's occurrences do not count for the common noun", () => {
    expect(getHeadword("tom").frequency).toBeLessThan(lexicon.tokenFrequencies.get("tom")! / 10);
  });
});

describe("spellings and forms", () => {
  test("a European spelling becomes a form of the Brazilian one", () => {
    expect(lexicon.lemmatize("económico")).toEqual([{ lemma: "econômico", share: 1 }]);
  });

  test("a redirected spelling that Brazil prefers gets the target's senses", () => {
    expect(listSenseTexts("hobby")).toEqual(["Atividade de lazer."]);
  });

  test.each(["mulher", "milha"])("%s is not indexed as a feminine form", (token) => {
    expect(lexicon.lemmatize(token)).toEqual([]);
  });

  test("MorphoBr gives the gender that Wikcionário omits", () => {
    expect(getHeadword("milho").senses[0]!.gender).toBe("masculine");
  });
});

describe("flags", () => {
  test.each([
    ["Palmeira", true],
    ["palmeirense", true],
    ["larpar", true],
    ["gato", false],
  ])("isLowPriority of %s is %s", (lemma, expected) => {
    expect(getHeadword(lemma).isLowPriority).toBe(expected);
  });

  test.each([
    ["merda", true],
    ["burro", false],
  ])("isOffensive of %s is %s", (lemma, expected) => {
    expect(getHeadword(lemma).isOffensive).toBe(expected);
  });
});

describe("sentences", () => {
  test("a noun gets neither a near duplicate nor its verb homograph", () => {
    expect(listSentenceTexts("casa")).toEqual(["A casa fica no alto da ladeira."]);
  });

  test.each([
    ["is about Tom", "saber"],
    ["has only a name spelled like one of the word's forms", "parir"],
    ["has an offensive word", "gato"],
  ])("a sentence is skipped if it %s", (_reason, lemma) => {
    expect(listSentenceTexts(lemma)).toEqual([]);
  });
});
