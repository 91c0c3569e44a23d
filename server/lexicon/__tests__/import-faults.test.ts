import { spawn } from "node:child_process";
import { once } from "node:events";
import { rm } from "node:fs/promises";
import { setTimeout } from "node:timers/promises";

import times from "lodash/times";

import {
  createRecord,
  type DictionaryFixture,
  importFixture,
  writeFixture,
} from "../../../test/server/import-fixture";
import { createTestServer, type TestServer, type TestUser } from "../../../test/server/test-server";

const LEMMAS = ["anta", "boto", "cutia", "paca", "quati", "tatu"];
const POLL_INTERVAL_MS = 50;

let server: TestServer;
beforeEach(async () => {
  server = await createTestServer();
  await importFixture(server, createEdition(0));
});
afterEach(() => server.close());

/** Each edition rewords every definition. The references make a vote lock more than one word. */
function createEdition(editionIndex: number): DictionaryFixture {
  const glosses = [`mamífero nativo do Brasil, edição ${editionIndex}`, "o mesmo que paca"];
  return { wikcionario: LEMMAS.map((lemma) => createRecord(lemma, "noun", glosses)) };
}

async function readFirstDefinition(lemma: string) {
  return (await server.request("GET", `/words/${lemma}`)).body.definitions[0];
}

async function castVote(user: TestUser, lemma: string, value: number): Promise<number> {
  const { id: definitionId } = await readFirstDefinition(lemma);
  return (await server.request("PUT", "/votes", { user, body: { definitionId, value } })).status;
}

/** Makes the next import block in the middle of its writes. Returns a function that unblocks it. */
async function lockFormsTable(): Promise<() => void> {
  const client = await server.pool.connect();
  await client.query("begin; lock table forms in share mode");
  return () => client.release(true);
}

async function waitForBlockedSessions(sessionCount: number): Promise<void> {
  const query =
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  while ((await server.pool.query(query)).rowCount !== sessionCount) {
    await setTimeout(POLL_INTERVAL_MS);
  }
}

test("an import killed while writing leaves the previous dictionary, and the next one completes", async () => {
  const { lexiconDirectory } = await writeFixture(createEdition(1));
  const unlock = await lockFormsTable();
  const child = spawn(process.execPath, ["--import", "tsx", "scripts/import.ts"], {
    env: { ...process.env, DATABASE_URL: server.databaseUrl, LEXICON_DIR: lexiconDirectory },
    stdio: "ignore",
  });
  await waitForBlockedSessions(1);

  child.kill("SIGKILL");
  await once(child, "exit");
  unlock();

  expect((await readFirstDefinition("anta")).text).toContain("edição 0");
  expect((await server.pool.query("select from words")).rowCount).toBe(LEMMAS.length);
  await importFixture(server, {});
  expect((await readFirstDefinition("anta")).text).not.toContain("edição 0");
  const { rows } = await server.pool.query(
    "select max(sequence_number) = count(*) as is_dense from words",
  );
  expect(rows).toEqual([{ is_dense: true }]);
  await rm(lexiconDirectory, { recursive: true });
});

test("a vote succeeds while an import is writing, and survives it", async () => {
  const unlock = await lockFormsTable();
  const pendingImport = importFixture(server, createEdition(1));
  await waitForBlockedSessions(1);

  const status = await castVote(await server.createUser(), "anta", 1);
  unlock();
  await pendingImport;

  expect(status).toBe(200);
  expect(await readFirstDefinition("anta")).toMatchObject({
    score: 1,
    text: expect.stringContaining("edição 1"),
  });
});

test("a vote succeeds on a word that the running import links to a new word", async () => {
  const unlock = await lockFormsTable();
  const pendingImport = importFixture(server, {
    wikcionario: [
      ...createEdition(0).wikcionario!,
      createRecord("anta", "adj", ["o mesmo que tolo"]),
      createRecord("tolo", "adj", ["sem juízo"]),
    ],
  });
  await waitForBlockedSessions(1);

  const status = await castVote(await server.createUser(), "anta", 1);
  unlock();
  await pendingImport;

  expect(status).toBe(200);
});

test("a definition submitted while an import is writing is saved after it", async () => {
  const user = await server.createUser();
  const unlock = await lockFormsTable();
  const pendingImport = importFixture(server, createEdition(1));
  await waitForBlockedSessions(1);

  const body = { wordId: "anta", text: "Pessoa muito distraída.", class: "substantivo" };
  const pendingResponse = server.request("POST", "/definitions", { user, body });
  await waitForBlockedSessions(2);
  unlock();
  await pendingImport;

  expect((await pendingResponse).status).toBe(201);
});

test("imports that rewrite every word under continuous voting fail no request", async () => {
  const statuses = new Set<number>();
  let isImporting = true;
  async function voteContinuously(voterIndex: number): Promise<void> {
    const user = await server.createUser();
    for (let voteIndex = voterIndex; isImporting; voteIndex += 1) {
      statuses.add(
        await castVote(user, LEMMAS[voteIndex % LEMMAS.length]!, voteIndex % 5 === 0 ? -1 : 1),
      );
    }
  }

  const voters = times(4, voteContinuously);
  for (const editionIndex of [1, 2, 3, 4, 5]) {
    await importFixture(server, createEdition(editionIndex));
  }
  isImporting = false;
  await Promise.all(voters);

  expect([...statuses]).toEqual([200]);
  const { rows } = await server.pool.query(
    "select id from definitions where score <> (select coalesce(sum(value), 0) from votes where definition_id = id)",
  );
  expect(rows).toEqual([]);
});
