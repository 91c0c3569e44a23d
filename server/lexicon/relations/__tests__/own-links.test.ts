import { importFixture } from "../../../../test/server/import-fixture";
import {
  createOwnEntry,
  getEntry,
  getRelationKinds,
} from "../../../../test/server/relation-fixtures";
import { createTestServer, type TestServer } from "../../../../test/server/test-server";

const ENTRIES = [
  createOwnEntry("chuva", "Gotas que caem do céu.", {
    sense: { antonyms: ["estiagem"] },
    family: ["pluvial"],
    narrower: ["garoa", "aguaceiro"],
    part: ["pingo"],
    associated: ["trovão", "nuvem", "coisa", "granizo"],
    expression: ["chuva de verão"],
  }),
  ...["estiagem", "pluvial", "garoa", "aguaceiro", "pingo", "trovão", "nuvem", "coisa"].map(
    (lemma) => createOwnEntry(lemma, "Uma definição qualquer."),
  ),
];

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
  await importFixture(server, { verbete: { everyday: ENTRIES.join("") } });
});
afterAll(() => server.close());

test("lists an entry's links in their groups and in the written order", async () => {
  const { related } = await getEntry(server, "chuva");
  expect(related.map(({ id, kind }) => [id, kind])).toEqual([
    ["pluvial", "family"],
    ["garoa", "narrower"],
    ["aguaceiro", "narrower"],
    ["pingo", "part"],
    ["trovão", "associated"],
    ["nuvem", "associated"],
  ]);
});

test.each([
  ["garoa", "broader"],
  ["pingo", "whole"],
  ["pluvial", "family"],
  ["nuvem", "associated"],
  ["estiagem", "antonym"],
])("links %s back to the entry that lists it, as %s", async (lemma, kind) => {
  expect(await getRelationKinds(server, lemma)).toMatchObject({ chuva: kind });
});

test("links the words of one list to each other", async () => {
  expect(await getRelationKinds(server, "garoa")).toMatchObject({ aguaceiro: "associated" });
});

test.each(["granizo", "chuva de verão"])("omits %s, which nobody defines", async (lemma) => {
  expect(await getRelationKinds(server, "chuva")).not.toHaveProperty(lemma);
});

test("omits filler even if an entry lists it", async () => {
  expect(await getRelationKinds(server, "chuva")).not.toHaveProperty("coisa");
});
