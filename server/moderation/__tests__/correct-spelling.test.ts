import {
  createPendingDefinition,
  createPublishedDefinition,
  editDefinition,
  moderateDefinition,
  readDefinitionRow,
  readWordRow,
} from "../../../test/server/community-actions";
import { insertWord } from "../../../test/server/insert-word";
import { createTestServer, type TestServer } from "../../../test/server/test-server";

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());

function publishWithLemma(id: string, lemma: string) {
  return moderateDefinition(server, id, "publish", { lemma });
}

test.each([
  ["tancar", "tankar"],
  ["cpf", "CPF"],
])("replaces the proposed word %s with %s", async (wordId, lemma) => {
  const { id } = await createPendingDefinition(server, { wordId });

  await publishWithLemma(id, lemma);

  expect(await readWordRow(server, lemma)).toMatchObject({
    is_published: true,
    is_member_word: true,
  });
  expect(await readWordRow(server, wordId)).toBeUndefined();
});

test("accepts the unchanged spelling", async () => {
  const { id, wordId } = await createPendingDefinition(server);

  expect((await publishWithLemma(id, wordId)).body).toMatchObject({ wordId, status: "published" });
});

test("merges into an existing word, whatever the case", async () => {
  await insertWord(server.database, "exceção", ["Desvio da regra."]);
  const { id } = await createPendingDefinition(server, { wordId: "excessão" });

  expect((await publishWithLemma(id, "Exceção")).body.wordId).toBe("exceção");
});

test("merges into another proposed word", async () => {
  const { wordId } = await createPendingDefinition(server);
  const { id } = await createPendingDefinition(server);

  expect((await publishWithLemma(id, wordId.toUpperCase())).body.wordId).toBe(wordId);
});

test("moves the word's other proposals, which stay pending", async () => {
  const { id, wordId } = await createPendingDefinition(server);
  const otherProposal = await createPendingDefinition(server, { wordId });

  await publishWithLemma(id, "crush");

  expect(await readDefinitionRow(server, otherProposal.id)).toMatchObject({
    word_id: "crush",
    status: "pending",
  });
});

test("does not fail a concurrent edit of another proposal", async () => {
  const { id, wordId } = await createPendingDefinition(server);
  const otherProposal = await createPendingDefinition(server, { wordId });
  const user = await server.createUser("moderator");

  const responses = await Promise.all([
    server.request("POST", `/moderation/${id}/publish`, { user, body: { lemma: "cringe" } }),
    editDefinition(server, otherProposal.author, otherProposal.id),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
});

test("refuses a merge that would duplicate a definition", async () => {
  const { wordId, text } = await createPublishedDefinition(server);
  const { id } = await createPendingDefinition(server, { text });

  expect((await publishWithLemma(id, wordId)).body.code).toBe("duplicate_definition");
});

test("refuses to rename a word that is already published", async () => {
  const { wordId } = await createPublishedDefinition(server);
  const { id } = await createPendingDefinition(server, { wordId });

  expect((await publishWithLemma(id, "outra")).body.code).toBe("stale_decision");
});

test("refuses an invalid spelling", async () => {
  const { id } = await createPendingDefinition(server);

  expect((await publishWithLemma(id, "a_b")).body.code).toBe("invalid_lemma");
});
