import { addDays } from "date-fns/addDays";

import {
  addFlags,
  castVote,
  createPendingDefinition,
  createPublishedDefinition,
  editDefinition,
  moderateDefinition,
  readDefinitionRow,
  readWordRow,
  submitDefinition,
} from "../../../test/server/community-actions";
import { createTestServer, type TestServer, type TestUser } from "../../../test/server/test-server";

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());

function listContributions(user: TestUser, query = "") {
  return server.request("GET", `/account/definitions${query}`, { user });
}

function deleteDefinition(user: TestUser, id: string) {
  return server.request("DELETE", `/definitions/${id}`, { user });
}

describe("the list", () => {
  test("has the member's own definitions with status and score, newest first", async () => {
    const { id, author } = await createPublishedDefinition(server);
    await castVote(server, await server.createUser(), id, 1);
    await moderateDefinition(server, (await submitDefinition(server, author)).body.id, "reject");
    await submitDefinition(server, author);
    await createPendingDefinition(server);

    expect((await listContributions(author)).body.definitions).toMatchObject([
      { status: "pending", score: 0 },
      { status: "rejected", score: 0 },
      { status: "published", score: 1 },
    ]);
  });

  test("continues on a second page after 20 definitions", async () => {
    const user = await server.createUser();
    const expectedDefinitions = [];
    for (let index = 0; index < 21; index += 1) {
      server.clock.set(addDays(server.clock.now(), 1));
      expectedDefinitions.unshift((await submitDefinition(server, user)).body);
    }

    const firstPage = (await listContributions(user)).body;
    const secondPage = (await listContributions(user, `?cursor=${firstPage.nextCursor}`)).body;

    expect(firstPage.definitions).toEqual(expectedDefinitions.slice(0, 20));
    expect(secondPage).toEqual({ definitions: expectedDefinitions.slice(20), nextCursor: null });
  });

  test("refuses a malformed cursor", async () => {
    expect((await listContributions(await server.createUser(), "?cursor=abcd")).status).toBe(400);
  });
});

describe("editing", () => {
  test("replaces the fields of a pending definition", async () => {
    const { id, author } = await createPendingDefinition(server, { isSlang: true });
    const fields = {
      text: "Um texto melhor.",
      example: "Um exemplo.",
      class: "verbo",
      isSlang: false,
    };

    expect((await editDefinition(server, author, id, fields)).body).toMatchObject({
      ...fields,
      labels: [],
      status: "pending",
    });
  });

  test("can keep the text", async () => {
    const { id, text, author } = await createPendingDefinition(server);

    expect((await editDefinition(server, author, id, { text, example: "Outro." })).status).toBe(
      200,
    );
  });

  test("cannot duplicate another definition of the word", async () => {
    const { wordId, text } = await createPublishedDefinition(server);
    const { id, author } = await createPendingDefinition(server, { wordId });

    expect((await editDefinition(server, author, id, { text })).body.code).toBe(
      "duplicate_definition",
    );
  });

  test.each(["publish", "reject", "hide"])("is refused after the decision %s", async (action) => {
    const { id, author } = await createPendingDefinition(server);
    await moderateDefinition(server, id, action);

    expect((await editDefinition(server, author, id)).body.code).toBe("not_editable");
  });
});

describe("deleting", () => {
  test("removes a published definition that has votes and flags", async () => {
    const { id, author } = await createPublishedDefinition(server);
    const [user] = await addFlags(server, id, 1);
    await castVote(server, user, id, -1);

    await deleteDefinition(author, id);

    expect(await readDefinitionRow(server, id)).toBeUndefined();
  });

  test("unpublishes a word that has no other definition", async () => {
    const { id, wordId, author } = await createPublishedDefinition(server);

    await deleteDefinition(author, id);

    expect(await readWordRow(server, wordId)).toMatchObject({ is_published: false, gloss: "" });
  });

  test("removes a proposed word that has no other definition", async () => {
    const { id, wordId, author } = await createPendingDefinition(server);

    await deleteDefinition(author, id);

    expect(await readWordRow(server, wordId)).toBeUndefined();
  });

  test("keeps a word that another member proposes at the same time", async () => {
    const { id, wordId, author } = await createPendingDefinition(server);
    const otherUser = await server.createUser();

    const responses = await Promise.all([
      deleteDefinition(author, id),
      submitDefinition(server, otherUser, { wordId }),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([200, 201]);
  });

  test("answers 404 the second time", async () => {
    const { id, author } = await createPendingDefinition(server);
    await deleteDefinition(author, id);

    expect((await deleteDefinition(author, id)).status).toBe(404);
  });
});
