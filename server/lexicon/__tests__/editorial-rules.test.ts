import times from "lodash/times";

import {
  createRecord,
  createSentenceLines,
  importFixture,
} from "../../../test/server/import-fixture";
import { createTestDatabase } from "../../../test/server/test-database";
import { containsOffensiveWord } from "../../portuguese/obscenities";
import type { Lexicon } from "../model/lexicon";
import { loadLexicon } from "../model/load-lexicon";

const OWN_ENTRIES = `
casa:
  senses:
    moradia: { class: s.f., text: Lugar onde se mora., example: A casa é azul. }
bom:
  senses:
    qualidade: { class: adj., text: Que agrada ou serve bem., example: O café está bom. }
`;

let lexicon: Lexicon;
beforeAll(async () => {
  const testDatabase = await createTestDatabase();
  await importFixture(testDatabase, {
    verbete: { everyday: OWN_ENTRIES },
    wikcionario: [
      ...["ver", "vir", "comer", "caçar", "cassar", "assucar"].map((verb) =>
        createRecord(verb, "verb", ["praticar certa ação"]),
      ),
      ...[
        "viu",
        "veio",
        "filão",
        "coma",
        "casinha",
        "boa",
        "brasil",
        "majestade",
        "açúcar",
        "cão",
        "quotidiano",
      ].map((noun) => createRecord(noun, "noun", ["certa coisa"])),
      createRecord("um", "article", ["artigo indefinido"]),
      createRecord("uma", "abbrev", ["unidade de massa"]),
      createRecord("China", "name", ["país da Ásia"]),
      createRecord("china", "noun", ["certa raiz"]),
      createRecord("chino", "adj", ["chinês"]),
      createRecord("jiboia", "noun", ["o mesmo que boa"]),
      createRecord("magestade", "noun", ["o mesmo que majestade"]),
      createRecord("cotidiano", "noun", ["o mesmo que quotidiano"]),
      createRecord("cãos", "noun", ["plural de cão"]),
      createRecord("Brasil", "name", ["sobrenome", "maior país da América do Sul"]),
      createRecord("Genebra", "name", [
        "prenome feminino",
        "município do interior",
        "cidade da Suíça",
      ]),
      createRecord("Natal", "name", ["festa de dezembro", "capital de um estado"]),
      createRecord("PQP", "abbrev", ["sigla de puta que pariu"]),
      createRecord("bilola", "noun", [{ glosses: ["pênis"], tags: ["informal"] }]),
      createRecord("glande", "noun", ["extremidade do pênis"]),
      createRecord("guria", "noun", [
        { glosses: ["criança do sexo feminino"], tags: ["informal"] },
      ]),
    ],
    frequency: ["casinha 9", "majestade 9", "açúcar 9", "caçar 9", "cotidiano 9", "quotidiano 9"],
    ptlkb: ["veio SINONIMO_N_DE filão\t5"],
    tatoeba: createSentenceLines(
      times(20, (index) => `Quem veio da China ao Brasil e viu ${index} frutas que coma todas.`),
    ),
  });
  lexicon = await loadLexicon(testDatabase.database);
  await testDatabase.drop();
});

const getHeadword = (lemma: string) => lexicon.headwords.get(lemma)!;

describe("homographs", () => {
  test.each([
    ["verb form", "viu"],
    ["adjective form", "boa"],
    ["article form", "uma"],
    ["diminutive", "casinha"],
    ["name", "brasil"],
  ])("an obscure homograph of a common %s is not a headword", (_kind, lemma) => {
    expect(lexicon.headwords.has(lemma)).toBe(false);
  });

  test.each([
    ["PT-LKB confirms", "veio"],
    ["is listed as current", "coma"],
  ])("a homograph that %s stays a headword", (_reason, lemma) => {
    expect(lexicon.headwords.has(lemma)).toBe(true);
  });

  test("a form does not hide a name", () => {
    expect(lexicon.lemmatize("china")).toEqual([]);
  });

  test("a sense does not refer to a removed homograph", () => {
    expect(getHeadword("jiboia").senses[0]!.reference).toBeNull();
  });
});

describe("spellings and forms", () => {
  test.each([
    ["magestade", "majestade"],
    ["assucar", "açúcar"],
  ])("%s is an old spelling of %s", (form, lemma) => {
    expect(getHeadword(lemma).forms.find((item) => item.form === form)).toMatchObject({
      analyses: [{ reason: "old-spelling" }],
    });
  });

  test.each(["cotidiano", "cassar"])("the homophone %s stays a headword", (lemma) => {
    expect(lexicon.headwords.has(lemma)).toBe(true);
  });

  test("a source's plural that contradicts the rules is not stored", () => {
    expect(getHeadword("cão").forms.map(({ form }) => form)).toEqual(["cães"]);
  });
});

describe("proper names", () => {
  test.each([
    ["Brasil", "Maior país da América do Sul."],
    ["Genebra", "Cidade da Suíça."],
    ["Natal", "Festa de dezembro."],
  ])("%s starts with %j", (lemma, expected) => {
    expect(getHeadword(lemma).senses[0]!.text).toBe(expected);
  });
});

describe("obscenities", () => {
  test.each([
    ["PQP", true],
    ["bilola", true],
    ["glande", false],
    ["guria", false],
  ])("the definition of %s sets isOffensive to %s", (lemma, expected) => {
    expect(getHeadword(lemma).isOffensive).toBe(expected);
  });

  test.each(["putice", "mijada", "pé na bunda", "estar se fodendo"])(
    "%s contains an obscenity",
    (text) => {
      expect(containsOffensiveWord(text)).toBe(true);
    },
  );

  test.each(["putativo", "cágado", "cagaita", "abundante", "bicho", "cuscuz"])(
    "%s contains no obscenity",
    (text) => {
      expect(containsOffensiveWord(text)).toBe(false);
    },
  );
});
