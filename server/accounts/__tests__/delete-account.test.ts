import {
  addFlags,
  castVote,
  createPendingDefinition,
  createPublishedDefinition,
  createUsers,
  moderateDefinition,
  readDefinitionRow,
  readWordRow,
  submitDefinition,
} from "../../../test/server/community-actions";
import { insertWord } from "../../../test/server/insert-word";
import { signIn } from "../../../test/server/sign-in-actions";
import { createTestServer, type TestServer, type TestUser } from "../../../test/server/test-server";
import { listWordDefinitions } from "../../definitions/select-definitions";

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());

function deleteAccount(user: TestUser, query = "") {
  return server.request("DELETE", `/account${query}`, { user });
}

test("ends the sessions on every device", async () => {
  const phoneUser = await signIn(server);
  const tabletUser = await signIn(server, phoneUser.email);

  await deleteAccount(phoneUser);

  expect((await server.request("GET", "/account", { user: tabletUser })).status).toBe(401);
});

test("deletes the member's favourites", async () => {
  const { wordId, author } = await createPublishedDefinition(server);
  const addition = await server.request("PUT", "/favourites", { user: author, body: { wordId } });

  await deleteAccount(author);

  expect(addition.status).toBe(200);
  expect((await server.pool.query("select from favourites")).rowCount).toBe(0);
});

describe("votes", () => {
  test("are subtracted from the scores", async () => {
    const [firstId, secondId] = await insertWord(server.database, "banco", [
      "Assento.",
      "Empresa.",
    ]);
    const [user, otherUser] = await createUsers(server, 2);
    await castVote(server, otherUser, firstId, 1);
    await castVote(server, user, firstId, 1);
    await castVote(server, user, secondId, -1);

    await deleteAccount(user);

    const definitions = await listWordDefinitions(server.database, "banco", null);
    expect(definitions.map(({ score }) => score)).toEqual([1, 0]);
  });

  test("no longer decide the gloss", async () => {
    const [, secondId] = await insertWord(server.database, "vela", ["De cera.", "De barco."]);
    const user = await server.createUser();
    await castVote(server, user, secondId, 1);

    await deleteAccount(user);

    expect(await readWordRow(server, "vela")).toMatchObject({ gloss: "De cera." });
  });
});

describe("flags", () => {
  test.each([
    [1, { flag_count: 0, status: "published", flagged_at: null }],
    [2, { flag_count: 1, status: "published", flagged_at: expect.any(Date) }],
    [5, { flag_count: 4, status: "hidden", flagged_at: expect.any(Date) }],
  ])("removing one of %i corrects the count and the queue", async (flagCount, expectedRow) => {
    const { id } = await createPublishedDefinition(server);
    const [user] = await addFlags(server, id, flagCount);

    await deleteAccount(user);

    expect(await readDefinitionRow(server, id)).toMatchObject(expectedRow);
  });

  test("a hidden definition stays in the queue when all its flags are removed", async () => {
    const { id } = await createPublishedDefinition(server);
    const users = await addFlags(server, id, 5);

    await Promise.all(users.map((user) => deleteAccount(user)));

    expect(await readDefinitionRow(server, id)).toMatchObject({
      flag_count: 0,
      flagged_at: expect.any(Date),
    });
  });

  test("a settled flag is not subtracted again", async () => {
    const { id } = await createPublishedDefinition(server);
    const [user] = await addFlags(server, id, 1);
    await moderateDefinition(server, id, "publish");

    await deleteAccount(user);

    expect(await readDefinitionRow(server, id)).toMatchObject({ flag_count: 0 });
  });
});

describe("definitions", () => {
  test("a published one stays, without its author", async () => {
    const { wordId, author } = await createPublishedDefinition(server);

    await deleteAccount(author);

    expect(await listWordDefinitions(server.database, wordId, null)).toMatchObject([
      { source: "member", authorId: null, authorName: null },
    ]);
  });

  test("a published one is deleted on request", async () => {
    const { id, wordId, author } = await createPublishedDefinition(server);

    await deleteAccount(author, "?publishedDefinitions=delete");

    expect(await readDefinitionRow(server, id)).toBeUndefined();
    expect(await readWordRow(server, wordId)).toMatchObject({ is_published: false });
  });

  test("a pending one is deleted with its proposed word", async () => {
    const { wordId, author } = await createPendingDefinition(server);

    await deleteAccount(author);

    expect(await readWordRow(server, wordId)).toBeUndefined();
  });

  test.each(["reject", "hide"])("one that got the decision %s is deleted", async (action) => {
    const { id, author } = await createPendingDefinition(server);
    await moderateDefinition(server, id, action);

    await deleteAccount(author);

    expect(await readDefinitionRow(server, id)).toBeUndefined();
  });
});

test("the member's concurrent requests leave no rows", async () => {
  const { id, wordId } = await createPublishedDefinition(server);
  const users = await createUsers(server, 10);

  const responses = await Promise.all(
    users.flatMap((user) => [
      castVote(server, user, id, 1),
      deleteAccount(user),
      submitDefinition(server, user, { wordId }),
    ]),
  );

  expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
  const { rows } = await server.pool.query("select id, score from definitions where word_id = $1", [
    wordId,
  ]);
  expect(rows).toEqual([{ id, score: 0 }]);
});

test("changes nothing when deleting the user row fails", async () => {
  const { id } = await createPublishedDefinition(server);
  const user = await server.createUser();
  await castVote(server, user, id, 1);
  await server.pool.query("create table blocking_references (user_id uuid references users)");
  await server.pool.query("insert into blocking_references values ($1)", [user.id]);

  expect((await deleteAccount(user)).status).toBe(500);
  expect(await readDefinitionRow(server, id)).toMatchObject({ score: 1 });
});
