import { rm } from "node:fs/promises";
import path from "node:path";

import { createRecord, writeFixture } from "../../../test/server/import-fixture";
import { readWikcionario } from "../readers/wikcionario/read-wikcionario";
import { SOURCE_FILES } from "../sources/manifest";

async function readRows(...records: string[]): Promise<any[]> {
  const { lexiconDirectory } = await writeFixture({ wikcionario: records });
  const rows = [];
  for await (const row of readWikcionario(
    path.join(lexiconDirectory, SOURCE_FILES.wikcionario[0]!.path),
  )) {
    rows.push(row);
  }
  await rm(lexiconDirectory, { recursive: true });
  return rows;
}

test.each([
  ["lugar onde se mora", "Lugar onde se mora."],
  ["fazer uso de algo:", "Fazer uso de algo."],
  [", dinheiro miúdo", "Dinheiro miúdo."],
  ["expelir [algo] com força [datação: 1900]", "Expelir (algo) com força."],
  [
    "medir com cronómetro ^((português europeu)) ou cronômetro ^((português do Brasil))",
    "Medir com cronômetro.",
  ],
  ["causar incómodo/incômodo", "Causar incômodo."],
  ["idéia repentina", "Ideia repentina."],
  ["frutas, legumes etc.", "Frutas, legumes etc."],
])("cleans the gloss %j", async (gloss, expected) => {
  const [entry] = await readRows(createRecord("coisa", "noun", [gloss]));

  expect(entry.senses[0].text).toBe(expected);
});

test.each([
  [{ glosses: ["amigo"], raw_tags: ["Gíria"], tags: ["Brazil"] }, ["slang", "brazil"]],
  [{ glosses: ["amigo"], raw_tags: ["Brasil, Bahia"] }, ["brazil", "bahia"]],
  [{ glosses: ["ave"], topics: ["ornithology"], raw_tags: ["Heráldica"] }, ["zoology"]],
  [{ glosses: ["(Uso: informal) amigo"] }, ["informal"]],
])("maps the tags of %j to labels", async (sense, expected) => {
  const [entry] = await readRows(createRecord("coisa", "noun", [sense]));

  expect(entry.senses[0].labels).toEqual(expected);
});

test.each([
  [[":Do latim casa⁽ˡᵃ⁾."], "Do latim casa."],
  [["(Morfologia) pedra + -eiro"], "De pedra + -eiro."],
  [["De pedra + -ada. :* Datação: 1500"], "De pedra + -ada."],
  [["Do latim *cattu."], "Do latim *cattu."],
  [["De 1 e 2: do latim sol"], "Do latim sol."],
  [["Substantivo (2):"], null],
  [["Do latim causa⁽ˡᵃ⁾., por via popular"], "Do latim causa, por via popular."],
])("cleans the etymology %j", async (etymology_texts, expected) => {
  const [entry] = await readRows(createRecord("coisa", "noun", ["objeto"], { etymology_texts }));

  expect(entry.etymology).toBe(expected);
});

test.each([
  ["ações", "plural de ação", "ação", "plural"],
  ["idéia", "vide ideia", "ideia", "old-spelling"],
  ["acção", "vide ação", "ação", "european-spelling"],
  ["gatinho", "diminutivo de gato", "gato", "diminutive"],
])("reads %s as a form, not a headword", async (form, gloss, lemma, reason) => {
  expect(await readRows(createRecord(form, "noun", [gloss]))).toMatchObject([
    { kind: "form", form, lemma, reason },
  ]);
});

test("reads a feminine noun as both a form and a headword", async () => {
  expect(await readRows(createRecord("atriz", "noun", ["feminino de ator"]))).toMatchObject([
    { kind: "form", lemma: "ator" },
    { kind: "entry", lemma: "atriz" },
  ]);
});

test("rewrites a redirection to a synonym as a reference", async () => {
  const [entry] = await readRows(createRecord("aipim", "noun", ["vide mandioca"]));

  expect(entry.senses).toMatchObject([{ text: "O mesmo que mandioca.", reference: "mandioca" }]);
});

test("keeps a verb's definition that starts with the verb ver", async () => {
  const [entry] = await readRows(createRecord("avistar", "verb", ["ver de longe"]));

  expect(entry.senses).toMatchObject([{ text: "Ver de longe.", reference: undefined }]);
});

test.each([
  ["another language", createRecord("house", "noun", ["casa"], { lang_code: "en" })],
  ["a verb form", createRecord("canto", "verb", ["forma do verbo cantar"], { tags: ["form-of"] })],
  ["an empty sense", createRecord("coisa", "noun", [":", {}])],
  ["a page redirect", JSON.stringify({ title: "Casa", redirect: "casa", pos: "hard-redirect" })],
])("skips %s", async (_description, record) => {
  expect(await readRows(record)).toEqual([]);
});

test("reads the innermost gloss of a nested sense", async () => {
  const [entry] = await readRows(
    createRecord("banco", "noun", [{ glosses: ["assento:", "assento de praça"] }]),
  );

  expect(entry.senses[0].text).toBe("Assento de praça.");
});

test("chooses the first example that has the word, with its credit", async () => {
  const examples = [
    { text: "Poemas reunidos" },
    { text: "«Sentou-se no banco.»", ref: "Jornal da vila" },
  ];
  const [entry] = await readRows(
    createRecord("banco", "noun", [{ glosses: ["assento"], examples }]),
  );

  expect(entry.senses[0]).toMatchObject({
    example: "Sentou-se no banco.",
    exampleCredit: "Jornal da vila",
  });
});

test("attaches a synonym to the sense that its sense_index names", async () => {
  const synonyms = [{ word: "financeira", sense_index: 2 }, { word: "bancada" }];
  const [entry] = await readRows(
    createRecord("banco", "noun", ["assento", "empresa de crédito"], { synonyms }),
  );

  expect(entry).toMatchObject({
    senses: [{ synonyms: undefined }, { synonyms: ["financeira"] }],
    links: { synonyms: ["bancada"] },
  });
});

test("makes an entry of an expression that has its own senses", async () => {
  const expressions = [
    { word: "esquentar o banco", senses: [{ glosses: ["ficar na reserva"] }] },
    { word: "banco de areia" },
  ];
  const rows = await readRows(createRecord("banco", "noun", ["assento"], { expressions }));

  expect(rows.map((row) => row.lemma)).toEqual(["banco", "esquentar o banco"]);
});
