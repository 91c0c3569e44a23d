import { addMinutes } from "date-fns/addMinutes";
import times from "lodash/times";

import type { ModerationPage } from "../../../contract/moderation";
import {
  addFlags,
  castVote,
  createPendingDefinition,
  createPublishedDefinition,
  editDefinition,
  moderateDefinition,
  submitDefinition,
} from "../../../test/server/community-actions";
import { insertWord } from "../../../test/server/insert-word";
import { createTestServer, type TestServer } from "../../../test/server/test-server";

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());
beforeEach(() => server.pool.query("delete from definitions"));

async function getQueue(query = ""): Promise<ModerationPage> {
  const user = await server.createUser("moderator");
  return (await server.request("GET", `/moderation${query}`, { user })).body;
}

function getDefinitionIds(page: ModerationPage) {
  return page.items.map((item) => item.definition.id);
}

function advanceOneMinute() {
  server.clock.set(addMinutes(server.clock.now(), 1));
}

test("lists pending definitions by submission time, which an edit does not change", async () => {
  const first = await createPendingDefinition(server);
  advanceOneMinute();
  const second = await createPendingDefinition(server);
  advanceOneMinute();
  await editDefinition(server, first.author, first.id);

  expect((await getQueue()).items).toMatchObject([
    { definition: { id: first.id }, queuedAt: first.createdAt, revision: 1 },
    { definition: { id: second.id }, queuedAt: second.createdAt, revision: 0 },
  ]);
});

test("lists flagged definitions by their first flag, hidden or not", async () => {
  const [firstId, secondId] = await insertWord(server.database, "cabo", [
    "Fio.",
    "Patente.",
    "Fim.",
  ]);
  await addFlags(server, secondId, 1);
  advanceOneMinute();
  await addFlags(server, firstId, 5);
  advanceOneMinute();
  await addFlags(server, secondId, 1);

  expect(getDefinitionIds(await getQueue("?queue=flagged"))).toEqual([secondId, firstId]);
});

test("counts the undecided items of both queues", async () => {
  await createPendingDefinition(server);
  await createPublishedDefinition(server);
  const ids = await insertWord(server.database, "nota", ["Som.", "Cédula.", "Aviso."]);
  await Promise.all(ids.map((id) => addFlags(server, id, 1)));
  await moderateDefinition(server, ids[0], "hide");

  expect(await getQueue()).toMatchObject({ pendingCount: 1, flaggedCount: 2 });
});

test("omits a flagged definition that was retired", async () => {
  const [id] = await insertWord(server.database, "antigo", ["Sentido removido da fonte."]);
  await addFlags(server, id, 1);
  await server.pool.query("update definitions set is_retired = true");

  expect(await getQueue("?queue=flagged")).toMatchObject({ items: [], flaggedCount: 0 });
});

test("counts the reasons of unsettled flags, most frequent first", async () => {
  const { id } = await createPublishedDefinition(server);
  await addFlags(server, id, 1, "duplicate");
  await moderateDefinition(server, id, "publish");
  await addFlags(server, id, 1, "offensive");
  await addFlags(server, id, 2, "spam");

  expect((await getQueue("?queue=flagged")).items[0].flagReasons).toEqual([
    { reason: "spam", count: 2 },
    { reason: "offensive", count: 1 },
  ]);
});

test("shows the word's other published definitions, best first", async () => {
  await createPublishedDefinition(server);
  const ids = await insertWord(server.database, "rede", ["De pesca.", "De dormir.", "De dados."]);
  await createPendingDefinition(server, { wordId: "rede" });
  const [user] = await addFlags(server, ids[0], 1);
  await castVote(server, user, ids[2], 1);

  expect((await getQueue("?queue=flagged")).items[0].otherDefinitions).toEqual([
    "De dados.",
    "De dormir.",
  ]);
});

test("marks a proposed word as new", async () => {
  const { wordId } = await createPublishedDefinition(server);
  await createPendingDefinition(server, { wordId });
  await createPendingDefinition(server);

  expect((await getQueue()).items.map((item) => item.isNewWord)).toEqual([false, true]);
});

test("the author's record keeps the rejection of a deleted definition", async () => {
  const { author } = await createPublishedDefinition(server);
  const rejectedId = (await submitDefinition(server, author)).body.id;
  await moderateDefinition(server, rejectedId, "reject");
  await server.request("DELETE", `/definitions/${rejectedId}`, { user: author });
  await submitDefinition(server, author);

  expect((await getQueue()).items[0].authorRecord).toEqual({ publishedCount: 1, rejectedCount: 1 });
});

test("an imported definition has no author record", async () => {
  const [id] = await insertWord(server.database, "fonte", ["Nascente."]);
  await addFlags(server, id, 1);

  expect((await getQueue("?queue=flagged")).items[0].authorRecord).toBeNull();
});

test("the second page skips nothing after an item of the first is decided", async () => {
  const ids = await insertWord(
    server.database,
    "dar",
    times(22, (index) => `Sentido ${index}.`),
  );
  await Promise.all(ids.map((id) => addFlags(server, id, 1)));
  const firstPage = await getQueue("?queue=flagged");
  await moderateDefinition(server, ids[19], "publish");

  const secondPage = await getQueue(`?queue=flagged&cursor=${firstPage.nextCursor}`);

  expect([...getDefinitionIds(firstPage), ...getDefinitionIds(secondPage)]).toEqual(ids);
  expect(secondPage.nextCursor).toBeNull();
});
