import countBy from "lodash/countBy";
import times from "lodash/times";

import {
  addFlags,
  castVote,
  createPendingDefinition,
  createPublishedDefinition,
  createUsers,
  moderateDefinition,
  readDefinitionRow,
  readWordRow,
} from "../../../test/server/community-actions";
import { insertWord } from "../../../test/server/insert-word";
import { createSecondInstance } from "../../../test/server/second-instance";
import { createTestServer, type TestServer, type TestUser } from "../../../test/server/test-server";
import { listWordDefinitions } from "../select-definitions";

const NOT_PUBLISHED = { status: 409, body: { code: "not_published" } };

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());

let user: TestUser;
beforeEach(async () => {
  user = await server.createUser();
});

test.each([
  { previousVote: null, vote: 1, expectedScore: 4 },
  { previousVote: null, vote: -1, expectedScore: 2 },
  { previousVote: null, vote: null, expectedScore: 3 },
  { previousVote: 1, vote: 1, expectedScore: 4 },
  { previousVote: 1, vote: -1, expectedScore: 2 },
  { previousVote: 1, vote: null, expectedScore: 3 },
])(
  "with three other upvotes, $previousVote then $vote gives the score $expectedScore",
  async ({ previousVote, vote, expectedScore }) => {
    const { id } = await createPublishedDefinition(server);
    const otherUsers = await createUsers(server, 3);
    await Promise.all(otherUsers.map((otherUser) => castVote(server, otherUser, id, 1)));
    await castVote(server, user, id, previousVote);

    expect((await castVote(server, user, id, vote)).body).toEqual({
      score: expectedScore,
      myVote: vote,
    });
  },
);

test("returns myVote to the voter only", async () => {
  const { id, wordId, author } = await createPublishedDefinition(server);

  await castVote(server, user, id, -1);

  expect(await listWordDefinitions(server.database, wordId, user.id)).toMatchObject([
    { myVote: -1 },
  ]);
  expect(await listWordDefinitions(server.database, wordId, author.id)).toMatchObject([
    { myVote: null },
  ]);
});

test("an imported definition that gets the highest score becomes the gloss", async () => {
  const [, secondId] = await insertWord(server.database, "manga", ["Fruta.", "Parte da camisa."]);

  await castVote(server, user, secondId, 1);

  expect(await readWordRow(server, "manga")).toMatchObject({ gloss: "Parte da camisa." });
});

test("counts 200 concurrent voters on two instances", async () => {
  const { id } = await createPublishedDefinition(server);
  const secondInstance = await createSecondInstance(server);
  const upvoters = await createUsers(server, 130);
  const downvoters = await createUsers(server, 70);

  const responses = await Promise.all([
    ...upvoters.map((voter) => castVote(server, voter, id, 1)),
    ...downvoters.map((voter) => castVote(secondInstance, voter, id, -1)),
  ]);
  await secondInstance.close();

  expect(countBy(responses, "status")).toEqual({ 200: 200 });
  expect(await readDefinitionRow(server, id)).toMatchObject({ score: 60 });
});

test("counts concurrent repeats of one request once", async () => {
  const { id } = await createPublishedDefinition(server);

  const responses = await Promise.all(times(20, () => castVote(server, user, id, 1)));

  expect(countBy(responses, "body.score")).toEqual({ 1: 20 });
});

test("keeps the votes of a definition that is hidden and published again", async () => {
  const { id } = await createPublishedDefinition(server);
  await castVote(server, user, id, 1);
  await addFlags(server, id, 5);

  expect((await moderateDefinition(server, id, "publish")).body.score).toBe(1);
});

describe("refuses a vote", () => {
  test("on the member's own definition", async () => {
    const { id, author } = await createPublishedDefinition(server);

    expect(await castVote(server, author, id, 1)).toMatchObject({
      status: 409,
      body: { code: "own_definition" },
    });
  });

  test("on a pending definition", async () => {
    const { id } = await createPendingDefinition(server);

    expect(await castVote(server, user, id, 1)).toMatchObject(NOT_PUBLISHED);
  });

  test.each(["reject", "hide"])("after the decision %s", async (action) => {
    const { id } = await createPendingDefinition(server);
    await moderateDefinition(server, id, action);

    expect(await castVote(server, user, id, 1)).toMatchObject(NOT_PUBLISHED);
  });

  test("on a retired definition", async () => {
    const [id] = await insertWord(server.database, "antigo", ["Sentido removido da fonte."]);
    await server.pool.query("update definitions set is_retired = true where id = $1", [id]);

    expect(await castVote(server, user, id, 1)).toMatchObject(NOT_PUBLISHED);
  });

  test("on a missing definition", async () => {
    expect((await castVote(server, user, "999999", 1)).status).toBe(404);
  });

  test.each([0, 2, 0.5])("with the value %d", async (value) => {
    const { id } = await createPublishedDefinition(server);

    expect((await castVote(server, user, id, value)).status).toBe(400);
  });
});
