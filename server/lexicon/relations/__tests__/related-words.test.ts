import {
  createRecord,
  createSentenceLines,
  importFixture,
} from "../../../../test/server/import-fixture";
import {
  createFrequencyLines,
  getEntry,
  getRelationKinds,
} from "../../../../test/server/relation-fixtures";
import { createTestServer, type TestServer } from "../../../../test/server/test-server";

const RECORDS = [
  createRecord("cachorro", "noun", ["animal doméstico que late", "peça que sustenta um beiral"]),
  createRecord("cachorrinho", "noun", ["cachorro novo"]),
  createRecord("animal", "noun", ["ser vivo que se move"]),
  createRecord("peça", "noun", ["componente de um mecanismo"]),
  createRecord("latir", "verb", ["soltar a voz o cachorro"]),
  createRecord("focinho", "noun", ["parte do cachorro onde fica o nariz"]),
  createRecord("matilha", "noun", ["grupo de cachorros"]),
  createRecord("coleira", "noun", ["tira que se põe no pescoço"]),
  createRecord("soltar os cachorros", "phrase", ["dar uma bronca"]),
  createRecord("cachorro-quente", "noun", ["pão com salsicha"]),
  createRecord("cachorro quente", "noun", ["lanche de salsicha"]),
  createRecord("tom", "noun", ["altura de um som"]),
  createRecord("Tom", "name", ["prenome masculino"]),
  createRecord("mar", "noun", ["grande massa de água salgada"]),
  createRecord("marinho", "adj", ["relativo ao mar"]),
  createRecord("maresia", "noun", ["cheiro da praia"], { etymology_texts: ["De mar + -esia."] }),
  createRecord("marido", "noun", ["cônjuge masculino"]),
  createRecord("casa", "noun", ["edifício para morar"]),
  createRecord("caseiro", "adj", ["que não gosta de sair"]),
  createRecord("caso", "noun", ["aquilo que acontece"]),
  createRecord("improvisar", "verb", ["fazer ou dizer uma coisa sem preparo"]),
  createRecord("fazer", "verb", ["levar a cabo"]),
  createRecord("dizer", "verb", ["exprimir por palavras"]),
  createRecord("coisa", "noun", ["tudo o que existe"]),
];

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
  await importFixture(server, {
    wikcionario: RECORDS,
    frequency: createFrequencyLines(
      "cachorro animal peça latir coleira tom mar marido casa caso fazer dizer coisa cachorro-quente",
    ),
    ptlkb: [
      "peça HIPERONIMO_DE cachorro\t4",
      "animal HIPERONIMO_DE cachorro\t1",
      "casa SINONIMO_N_DE caso\t1",
    ],
    morphynet: ["casa\tcaseiro\tN\tJ\teiro\tsuffix"],
    tatoeba: createSentenceLines([
      "Tom pôs a coleira no cachorro.",
      "O cachorro de Tom late sem coleira.",
      "Tom viu em casa a coleira do cachorro.",
    ]),
  });
});
afterAll(() => server.close());

test.each([
  ["cachorro", "animal", "broader"],
  ["animal", "cachorro", "narrower"],
  ["cachorro", "focinho", "part"],
  ["focinho", "cachorro", "whole"],
  ["cachorro", "matilha", "collective"],
  ["cachorro", "latir", "associated"],
  ["cachorro", "soltar os cachorros", "expression"],
])("from %s, puts %s in the group %s", async (lemma, target, kind) => {
  expect(await getRelationKinds(server, lemma)).toMatchObject({ [target]: kind });
});

test("relates words that often share a sentence", async () => {
  expect(await getRelationKinds(server, "cachorro")).toMatchObject({ coleira: "associated" });
});

test("takes no broader word from a minor sense, however many resources give it", async () => {
  expect((await getRelationKinds(server, "cachorro")).peça).not.toBe("broader");
});

test.each([
  ["mar", "marinho", "a definition"],
  ["mar", "maresia", "an etymology"],
  ["casa", "caseiro", "MorphyNet"],
])("puts %s and %s in one family, confirmed by %s", async (lemma, relative) => {
  expect(await getRelationKinds(server, lemma)).toMatchObject({ [relative]: "family" });
});

test.each([
  ["mar", "marido"],
  ["casa", "caso"],
])("does not put %s and %s in one family", async (lemma, other) => {
  expect((await getRelationKinds(server, lemma))[other]).not.toBe("family");
});

test("offers no filler", async () => {
  expect(await getRelationKinds(server, "improvisar")).toEqual({});
});

test.each(["Tom", "tom"])("does not read the name in a sentence as %s", async (lemma) => {
  expect(await getRelationKinds(server, "cachorro")).not.toHaveProperty(lemma);
});

test("offers no inflection of the word itself", async () => {
  expect(await getRelationKinds(server, "cachorro")).not.toHaveProperty("cachorrinho");
});

test("offers a compound in only one of its spellings", async () => {
  const { related } = await getEntry(server, "cachorro");
  expect(related.filter(({ id }) => /^cachorro.quente$/.test(id))).toHaveLength(1);
});
