import {
  addFlags,
  createPendingDefinition,
  createPublishedDefinition,
  flagDefinition,
  moderateDefinition,
  readDefinitionRow,
  readWordRow,
} from "../../../test/server/community-actions";
import { insertWord } from "../../../test/server/insert-word";
import { createTestServer, type TestServer } from "../../../test/server/test-server";
import { listWordDefinitions } from "../select-definitions";

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());

test.each([
  { flagNumber: 4, isHidden: false, status: "published" },
  { flagNumber: 5, isHidden: true, status: "hidden" },
])(
  "flag number $flagNumber leaves the definition $status",
  async ({ flagNumber, isHidden, status }) => {
    const { id } = await createPublishedDefinition(server);
    await addFlags(server, id, flagNumber - 1);

    const response = await flagDefinition(server, await server.createUser(), id);

    expect(response.body).toEqual({ isHidden });
    expect(await readDefinitionRow(server, id)).toMatchObject({ status, flag_count: flagNumber });
  },
);

test("the next definition replaces a hidden one as the gloss", async () => {
  const [firstId] = await insertWord(server.database, "pena", ["Castigo.", "Pluma."]);

  await addFlags(server, firstId, 5);

  expect(await readWordRow(server, "pena")).toMatchObject({ gloss: "Pluma." });
});

test("concurrent flags stop counting at the fifth", async () => {
  const { id } = await createPublishedDefinition(server);

  await addFlags(server, id, 12);

  expect(await readDefinitionRow(server, id)).toMatchObject({ status: "hidden", flag_count: 5 });
});

test("counts one flag per member", async () => {
  const { id } = await createPublishedDefinition(server);
  const [user] = await addFlags(server, id, 1, "wrong");

  await flagDefinition(server, user, id, "spam");

  expect(await readDefinitionRow(server, id)).toMatchObject({ flag_count: 1 });
});

test("a repeated flag reports that the definition is hidden", async () => {
  const { id } = await createPublishedDefinition(server);
  const [user] = await addFlags(server, id, 5);

  expect(await flagDefinition(server, user, id)).toEqual({ status: 200, body: { isHidden: true } });
});

test("members whose flags were settled cannot hide the definition again", async () => {
  const { id } = await createPublishedDefinition(server);
  const users = await addFlags(server, id, 5);
  await moderateDefinition(server, id, "publish");

  await Promise.all(users.map((user) => flagDefinition(server, user, id)));

  expect(await readDefinitionRow(server, id)).toMatchObject({ status: "published", flag_count: 0 });
});

test("the count restarts after the definition is published again", async () => {
  const { id } = await createPublishedDefinition(server);
  await addFlags(server, id, 5);
  await moderateDefinition(server, id, "publish");

  await addFlags(server, id, 1);

  expect(await readDefinitionRow(server, id)).toMatchObject({ status: "published", flag_count: 1 });
});

test("sets isFlaggedByMe for the flagging member only", async () => {
  const { id, wordId } = await createPublishedDefinition(server);

  const [user] = await addFlags(server, id, 1);

  expect(await listWordDefinitions(server.database, wordId, user.id)).toMatchObject([
    { isFlaggedByMe: true },
  ]);
  expect(await listWordDefinitions(server.database, wordId, null)).toMatchObject([
    { isFlaggedByMe: false },
  ]);
});

test("refuses a flag on the member's own definition", async () => {
  const { id, author } = await createPublishedDefinition(server);

  expect((await flagDefinition(server, author, id)).body.code).toBe("own_definition");
});

test("refuses a flag on a pending definition", async () => {
  const { id } = await createPendingDefinition(server);

  expect((await flagDefinition(server, await server.createUser(), id)).body.code).toBe(
    "not_published",
  );
});
