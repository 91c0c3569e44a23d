import { createServer } from "node:net";

import { getSiblingDatabaseUrl } from "../../dev/server/local-database";
import { createServerVariables, SERVER_COMMAND } from "./support/api-process";
import { findFreePort, listenOnFreePort, LOOPBACK_HOST } from "./support/ports";
import { startProcessGroup } from "./support/process-group";

const DEV_COMMAND = "node --import tsx dev/server/main.ts";
const MISSING_DATABASE_URL = getSiblingDatabaseUrl("test_missing");

/** Starts `commandLine` against a closed PostgreSQL port, unless `overrides` names another. */
async function expectStartupError(commandLine: string, overrides: object, expectedLine: RegExp) {
  const databaseUrl = `postgres://${LOOPBACK_HOST}:${await findFreePort()}/verbete`;
  const variables = {
    ...(await createServerVariables(databaseUrl)),
    APP_PORT: await findFreePort(),
    ...overrides,
  };

  const { exitCode, output } = await startProcessGroup(commandLine, variables).completion;

  expect(output.trim().split("\n")).toEqual([expect.stringMatching(expectedLine)]);
  expect(exitCode).toBe(1);
}

test.each([SERVER_COMMAND, DEV_COMMAND])(
  "%s reports an unreachable PostgreSQL",
  async (commandLine) => {
    await expectStartupError(commandLine, {}, /not reachable.*Set DATABASE_URL/);
  },
);

test.each([SERVER_COMMAND, DEV_COMMAND])("%s reports a refused login", async (commandLine) => {
  const databaseUrl = new URL(MISSING_DATABASE_URL);
  databaseUrl.username = "verbete_unknown_role";

  await expectStartupError(
    commandLine,
    { DATABASE_URL: databaseUrl.href },
    /refused the login.*Set DATABASE_URL/,
  );
});

test("the release entry reports a missing database", async () => {
  await expectStartupError(
    SERVER_COMMAND,
    { DATABASE_URL: MISSING_DATABASE_URL },
    /Create it, or name another in DATABASE_URL/,
  );
});

test.each([
  [SERVER_COMMAND, "PORT"],
  [DEV_COMMAND, "PORT"],
  [DEV_COMMAND, "APP_PORT"],
])("%s reports a busy %s", async (commandLine, variableName) => {
  const otherServer = createServer();
  const port = await listenOnFreePort(otherServer);

  await expectStartupError(
    commandLine,
    { [variableName]: port },
    new RegExp(`Port ${port} is in use.* set ${variableName} `),
  ).finally(() => otherServer.close());
});
