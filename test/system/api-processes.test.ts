import { sql } from "kysely";

import {
  castVote,
  createPendingDefinition,
  createPublishedDefinition,
  moderateDefinition,
} from "../server/community-actions";
import { createTestServer, type TestServer, type TestUser } from "../server/test-server";
import { waitUntil } from "../server/wait-until";
import { startApiProcess, type ApiProcess } from "./support/api-process";
import { readSuggestedGloss } from "./support/suggestions";
import { castVotesUntilFault, expectVotesCounted, retryVotes } from "./support/vote-load";

let server: TestServer;
let firstProcess: ApiProcess;
let secondProcess: ApiProcess;
beforeAll(async () => {
  server = await createTestServer();
  // The processes check the expiry of sessions against the system clock.
  server.clock.set(new Date());
  // Both processes migrate the empty database at the same time.
  await sql`drop schema public cascade; create schema public`.execute(server.database);
  [firstProcess, secondProcess] = await Promise.all([
    startApiProcess(server),
    startApiProcess(server),
  ]);
});
afterAll(async () => {
  await Promise.all([firstProcess.kill(), secondProcess.kill()]);
  await server.close();
});

async function readDefinitions(apiProcess: ApiProcess, wordId: string, user?: TestUser) {
  return (await apiProcess.request("GET", `/words/${wordId}`, { user })).body.definitions;
}

describe("a change through one process shows in the other", () => {
  test("a publication reaches its cached suggestions", async () => {
    const { id, wordId, text } = await createPendingDefinition(firstProcess);
    expect(await readSuggestedGloss(secondProcess, wordId)).toBeUndefined();

    await moderateDefinition(firstProcess, id, "publish");

    await waitUntil(async () => expect(await readSuggestedGloss(secondProcess, wordId)).toBe(text));
  });

  test("a vote that changes the best definition reaches its cached gloss", async () => {
    const { wordId, author } = await createPublishedDefinition(firstProcess);
    const { id, text } = await createPublishedDefinition(firstProcess, { wordId });
    expect(await readSuggestedGloss(secondProcess, wordId)).not.toBe(text);

    await castVote(firstProcess, author, id, 1);

    await waitUntil(async () => expect(await readSuggestedGloss(secondProcess, wordId)).toBe(text));
  });

  test("a sign-out ends the session at once", async () => {
    const user = await server.createUser();
    expect((await secondProcess.request("GET", "/account", { user })).status).toBe(200);

    await firstProcess.request("DELETE", "/auth/session", { user });

    expect((await secondProcess.request("GET", "/account", { user })).status).toBe(401);
  });
});

describe("a response to one member is not served to another", () => {
  test("a vote shows only to the voter", async () => {
    const { id, wordId, author } = await createPublishedDefinition(firstProcess);
    const voter = await server.createUser();
    await castVote(firstProcess, voter, id, 1);

    expect(await readDefinitions(secondProcess, wordId, voter)).toMatchObject([
      { score: 1, myVote: 1 },
    ]);
    expect(await readDefinitions(secondProcess, wordId, author)).toMatchObject([
      { score: 1, myVote: null },
    ]);
  });

  test("a pending definition shows only to its author", async () => {
    const { wordId, author: otherMember } = await createPublishedDefinition(firstProcess);
    const { author } = await createPendingDefinition(firstProcess, { wordId });

    expect(await readDefinitions(secondProcess, wordId, author)).toHaveLength(2);
    expect(await readDefinitions(secondProcess, wordId, otherMember)).toHaveLength(1);
  });

  test.each([
    "/words/suggest?q=sigiloso",
    "/reverse?q=texto+confidencial",
    "/latest",
    "/words/sigiloso",
  ])("%s hides a pending word after its author requested it", async (path) => {
    const { id, author, text } = await createPendingDefinition(firstProcess, {
      wordId: "sigiloso",
      text: "Texto confidencial em análise.",
    });
    await secondProcess.request("GET", path, { user: author });

    const response = await secondProcess.request("GET", path);

    expect(JSON.stringify(response.body)).not.toContain(text);
    await firstProcess.request("DELETE", `/definitions/${id}`, { user: author });
  });
});

test("a process killed among votes loses no confirmed vote, and a retry counts once", async () => {
  const killedProcess = await startApiProcess(server);

  const { confirmedVotes, failedVotes } = await castVotesUntilFault(
    killedProcess,
    killedProcess.kill,
  ).finally(killedProcess.kill);
  await retryVotes(secondProcess, failedVotes);

  await expectVotesCounted(server, [...confirmedVotes, ...failedVotes]);
});
