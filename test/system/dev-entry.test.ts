import { mkdtempSync, rmdirSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { DEMO_MODERATOR } from "../../dev/server/demo-accounts";
import { dropDatabase, getSiblingDatabaseUrl } from "../../dev/server/local-database";
import { createHttpRequester } from "./support/api-process";
import { findFreePort, LOOPBACK_HOST } from "./support/ports";
import { startProcessGroup, type ProcessGroup } from "./support/process-group";

const databaseUrl = getSiblingDatabaseUrl(`test_dev_${process.pid}`);
const emptyLexiconDirectory = mkdtempSync(path.join(tmpdir(), "verbete-lexicon-"));

let devProcess: ProcessGroup;
let serverUrl: string;

// The first start creates the database, and the later ones reuse it.
beforeEach(async () => {
  const port = await findFreePort();
  serverUrl = `http://${LOOPBACK_HOST}:${port}`;
  devProcess = startProcessGroup("npm run dev", {
    DATABASE_URL: databaseUrl,
    LEXICON_DIR: emptyLexiconDirectory,
    HOST: LOOPBACK_HOST,
    PORT: port,
    APP_PORT: await findFreePort(),
  });
  await devProcess.waitForOutput("Open the app");
});
afterEach(() => devProcess.signalGroup("SIGKILL"));
afterAll(async () => {
  rmdirSync(emptyLexiconDirectory);
  await dropDatabase(databaseUrl);
});

test("the test moderator signs in with a code from the mailbox", async () => {
  const request = createHttpRequester(serverUrl);
  const { email } = DEMO_MODERATOR;
  await request("POST", "/auth/link", { body: { email } });
  const [{ code }] = await (await fetch(`${serverUrl}/dev/mailbox?to=${email}`)).json();

  const response = await request("POST", "/auth/verify", { body: { email, code } });

  expect(response.body.user.role).toBe("moderator");
});

test("Ctrl-C stops every process", async () => {
  expect(await devProcess.signalGroup("SIGINT")).toMatchObject({ exitCode: 0 });
});

test("SIGTERM to npm alone stops every process", async () => {
  expect(await devProcess.signalLeader("SIGTERM")).toMatchObject({ exitCode: 0 });
});
