import times from "lodash/times";

import { MAX_REVERSE_RESULTS } from "../../../contract/limits";
import { createRecord, importFixture } from "../../../test/server/import-fixture";
import { createTestServer, type TestServer } from "../../../test/server/test-server";
import {
  createRecords,
  listHighlightedTexts,
  listResultIds,
  requestReverse,
} from "./reverse-fixture";

const FISH_COUNT = 150;

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
  await importFixture(server, {
    wikcionario: [
      ...createRecords("noun", {
        abelha: ["pessoa trabalhadora", "inseto que produz mel nas colmeias"],
        colmeia: "casa de um enxame",
        serenata: "música com declarações de amor",
        declaração: "ato de dizer",
        amor: "afeto profundo",
        zebrinha: "animal listrado de água doce, parecido com um peixe",
      }),
      ...createRecords("verb", { produzir: "fabricar", pescar: "tirar da água um peixe" }),
      ...times(FISH_COUNT, (index) => createRecord(`bagre${index}`, "noun", ["peixe de rio"])),
    ],
  });
});
afterAll(() => server.close());

test("a result has the definition that matched, beside the word's gloss", async () => {
  const { body } = await requestReverse(server, "inseto que produz mel");

  expect(body.words[0]).toMatchObject({
    id: "abelha",
    lemma: "abelha",
    class: "substantivo",
    gloss: "Pessoa trabalhadora.",
    definition: "Inseto que produz mel nas colmeias.",
  });
});

test("highlights the matching words of the definition in any inflection", async () => {
  const { body } = await requestReverse(server, "produzindo mel na colmeia");

  const bee = body.words.find(({ id }) => id === "abelha");
  expect(listHighlightedTexts(bee)).toEqual(["produz", "mel", "colmeias"]);
});

test.each([
  ["inflection", "declarações de amores"],
  ["missing accents", "declaracao de amor"],
  ["decomposed accents", "declaração de amor".normalize("NFD")],
  ["case, spaces and punctuation", "  DECLARAÇÃO,  de amor?! "],
  ["a diminutive", "declaração de amorzinho"],
  ["other stopwords", "uma declaração com o meu amor"],
  ["a question frame", "como se chama a declaração de amor"],
])("the result does not change with %s", async (_variation, description) => {
  const expected = await requestReverse(server, "declaração de amor");

  expect(expected.body.words[0].id).toBe("serenata");
  expect(await requestReverse(server, description)).toEqual(expected);
});

test.each(["de que para", "que não é muito", "?!…"])(
  "reports that %j has only stopwords",
  async (description) => {
    const { body } = await requestReverse(server, description);

    expect(body).toEqual({ words: [], hasOnlyStopwords: true });
  },
);

test.each(["xyzzy", "constructor __proto__", 'd\'x \\ {"z"} %_', "日本語"])(
  "finds nothing for %j",
  async (description) => {
    const { body } = await requestReverse(server, description);

    expect(body).toEqual({ words: [], hasOnlyStopwords: false });
  },
);

test("an unknown word does not prevent the other words from matching", async () => {
  expect(await listResultIds(server, "xyzzy mel")).toContain("abelha");
});

test("caps the results", async () => {
  expect(await listResultIds(server, "peixe de rio")).toHaveLength(MAX_REVERSE_RESULTS);
});

test("filters by class before the cap", async () => {
  expect(await listResultIds(server, "peixe de rio", { class: "verbo" })).toEqual(["pescar"]);
});

test("filters by initial before the cap", async () => {
  expect(await listResultIds(server, "peixe de rio", { initial: "Z" })).toEqual(["zebrinha"]);
});

test.each([
  ["a description of 2 characters", "ab", {}],
  ["a description of 201 characters", "a".repeat(201), {}],
  ["an unknown class", "peixe", { class: "noun" }],
  ["an initial of 2 letters", "peixe", { initial: "ab" }],
])("refuses %s", async (_input, description, filters) => {
  expect((await requestReverse(server, description, filters)).status).toBe(400);
});
