import countBy from "lodash/countBy";

import {
  addFlags,
  createPendingDefinition,
  createPublishedDefinition,
  editDefinition,
  moderateDefinition,
  readDefinitionRow,
  readWordRow,
} from "../../../test/server/community-actions";
import { createTestServer, type TestServer } from "../../../test/server/test-server";

const STALE_DECISION = { status: 409, body: { code: "stale_decision" } };
const DECISIONS = [
  { action: "publish", status: "published" },
  { action: "reject", status: "rejected" },
  { action: "hide", status: "hidden" },
];

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());

describe.each(DECISIONS)("$action", ({ action, status }) => {
  test(`makes a pending definition ${status}`, async () => {
    const { id } = await createPendingDefinition(server);

    expect((await moderateDefinition(server, id, action)).body).toMatchObject({ id, status });
  });

  test.each([2, 5])("settles %i flags", async (flagCount) => {
    const { id } = await createPublishedDefinition(server);
    await addFlags(server, id, flagCount);

    await moderateDefinition(server, id, action);

    expect(await readDefinitionRow(server, id)).toMatchObject({
      status,
      flag_count: 0,
      flagged_at: null,
    });
  });
});

test("publishing dates a proposed word", async () => {
  const { id, wordId, text } = await createPendingDefinition(server);
  server.clock.set("2027-02-01T10:00:00Z");

  await moderateDefinition(server, id, "publish");

  expect(await readWordRow(server, wordId)).toMatchObject({
    is_published: true,
    gloss: text,
    created_at: new Date("2027-02-01T10:00:00Z"),
  });
});

test("records who decided what and when", async () => {
  const { id, author } = await createPendingDefinition(server);
  const moderator = await server.createUser("moderator");

  await server.request("POST", `/moderation/${id}/reject`, { user: moderator });

  const { rows } = await server.pool.query(
    "select * from moderation_decisions where definition_id = $1",
    [id],
  );
  expect(rows).toMatchObject([
    {
      moderator_id: moderator.id,
      author_id: author.id,
      action: "reject",
      previous_status: "pending",
      created_at: server.clock.now(),
    },
  ]);
});

test("answers 404 for a definition that its author deleted", async () => {
  const { id, author } = await createPendingDefinition(server);
  await server.request("DELETE", `/definitions/${id}`, { user: author });

  expect((await moderateDefinition(server, id, "publish")).status).toBe(404);
});

describe("with a revision", () => {
  test.each([
    [0, 409],
    [1, 200],
  ])("after one edit, revision %i gets status %i", async (revision, expectedStatus) => {
    const { id, author } = await createPendingDefinition(server);
    await editDefinition(server, author, id);

    expect((await moderateDefinition(server, id, "publish", { revision })).status).toBe(
      expectedStatus,
    );
  });

  test("accepts one of three concurrent decisions", async () => {
    const { id } = await createPendingDefinition(server);

    const responses = await Promise.all(
      DECISIONS.map(({ action }) => moderateDefinition(server, id, action, { revision: 0 })),
    );

    expect(countBy(responses, "status")).toEqual({ 200: 1, 409: 2 });
  });
});

describe("without a revision", () => {
  test("refuses a text that was edited since its submission", async () => {
    const { id, author } = await createPendingDefinition(server);
    await editDefinition(server, author, id);

    expect(await moderateDefinition(server, id, "publish")).toMatchObject(STALE_DECISION);
  });

  test.each([
    ["publish", "publish", 409],
    ["publish", "reject", 409],
    ["publish", "hide", 200],
    ["hide", "publish", 200],
    ["hide", "reject", 409],
    ["hide", "hide", 409],
    ["reject", "publish", 409],
    ["reject", "reject", 409],
    ["reject", "hide", 409],
  ])("%s then %s gets status %i", async (firstAction, secondAction, expectedStatus) => {
    const { id } = await createPendingDefinition(server);
    await moderateDefinition(server, id, firstAction);

    expect((await moderateDefinition(server, id, secondAction)).status).toBe(expectedStatus);
  });
});
