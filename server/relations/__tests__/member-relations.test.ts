import { createRecord, importFixture } from "../../../test/server/import-fixture";
import { getRelationKinds } from "../../../test/server/relation-fixtures";
import { createTestServer, type TestServer } from "../../../test/server/test-server";
import {
  createPublishedDefinition,
  moderateDefinition,
} from "../../../test/server/community-actions";

const RECORDS = [
  createRecord("festa", "noun", ["reunião para comemorar"]),
  createRecord("laje", "noun", ["cobertura de concreto"]),
  createRecord("vizinho", "noun", ["quem mora perto"]),
  createRecord("bagunça", "noun", ["grande desordem"]),
  createRecord("sossego", "noun", ["estado de calma"]),
  createRecord("coisa", "noun", ["tudo o que existe"]),
  createRecord("merda", "noun", ["restos da digestão"]),
  createRecord("baiano", "noun", ["quem nasce na Bahia"]),
  createRecord("fedelho", "noun", [{ glosses: ["criança"], tags: ["pejorative"] }]),
];

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
  await importFixture(server, { wikcionario: RECORDS });
});
afterAll(() => server.close());

async function publishAndGetKinds(wordId: string, text: string) {
  await createPublishedDefinition(server, { wordId, text });
  return getRelationKinds(server, wordId);
}

test("groups the words of a new word's definition", async () => {
  expect(await publishAndGetKinds("lajada", "Festa na laje com os vizinhos.")).toEqual({
    festa: "broader",
    laje: "family",
    vizinho: "associated",
  });
});

test("classifies a word that stands alone in the definition as a synonym", async () => {
  expect(await publishAndGetKinds("furdúncio", "Muito barulho; bagunça.")).toEqual({
    bagunça: "synonym",
  });
});

test("classifies a negated word as an antonym", async () => {
  expect(await publishAndGetKinds("agonieira", "Falta de sossego.")).toEqual({
    sossego: "antonym",
  });
});

test("relates an expression to the words in it", async () => {
  expect(await publishAndGetKinds("bater laje", "Trabalhar em mutirão.")).toEqual({
    laje: "associated",
  });
});

test.each([
  ["filler", "trequinho", "Uma coisa sem nome."],
  ["obscenity", "melequeira", "Um monte de merda."],
  ["group of people", "barbeirada", "Manobra de baiano."],
  ["insult", "pirraceira", "Birra de fedelho."],
])("offers no %s", async (_, wordId, text) => {
  expect(await publishAndGetKinds(wordId, text)).toEqual({});
});

test("gives no relation to a new name for a group", async () => {
  expect(await publishAndGetKinds("festeiríssimo", "Homossexual que vive em festa.")).toEqual({});
});

test("removes the relations of a definition that is hidden", async () => {
  const { id } = await createPublishedDefinition(server, {
    wordId: "resenhão",
    text: "Papo de vizinho.",
  });
  await createPublishedDefinition(server, { wordId: "resenhão", text: "Festa que vara a noite." });
  await moderateDefinition(server, id, "hide");
  expect(await getRelationKinds(server, "resenhão")).toEqual({ festa: "broader" });
});

test("does not change the relations of an imported word", async () => {
  expect(await publishAndGetKinds("sossego", "Dia sem nenhum vizinho.")).toEqual({});
});

test("keeps a member's relations across an import", async () => {
  await createPublishedDefinition(server, { wordId: "pancadão", text: "Festa com som alto." });
  await importFixture(server, {
    wikcionario: [...RECORDS, createRecord("rua", "noun", ["via pública"])],
  });
  expect(await getRelationKinds(server, "pancadão")).toEqual({ festa: "broader" });
});

test("replaces a member's relations when a source starts to define the word", async () => {
  await createPublishedDefinition(server, { wordId: "rolezão", text: "Passeio com o vizinho." });
  await importFixture(server, {
    wikcionario: [...RECORDS, createRecord("rolezão", "noun", ["festa de rua"])],
  });
  expect(await getRelationKinds(server, "rolezão")).toEqual({ festa: "broader" });
});

test("derives a member's relations when the sources stop defining the word", async () => {
  await importFixture(server, {
    wikcionario: [...RECORDS, createRecord("arrasta", "noun", ["grande desordem"])],
  });
  await createPublishedDefinition(server, { wordId: "arrasta", text: "Festa com sanfona." });

  await importFixture(server, { wikcionario: RECORDS });

  expect(await getRelationKinds(server, "arrasta")).toEqual({ festa: "broader" });
});
