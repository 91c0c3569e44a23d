import { TEST_SETTINGS, type TestServer } from "../../server/test-server";
import { findFreePort, LOOPBACK_HOST } from "./ports";
import { startProcessGroup } from "./process-group";

export const SERVER_COMMAND = "node --import tsx server/main.ts";

export type ApiProcess = Awaited<ReturnType<typeof startApiProcess>>;

/** Returns valid settings for the release entry, with a free port and no SMTP server. */
export async function createServerVariables(databaseUrl: string) {
  const port = await findFreePort();
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${await findFreePort()}`,
    MAIL_FROM: "Verbete <entrar@verbete.example>",
    PUBLIC_URL: `http://${LOOPBACK_HOST}:${port}`,
    SECRET_KEY: TEST_SETTINGS.secret,
    HOST: LOOPBACK_HOST,
    PORT: String(port),
  };
}

/** Returns the equivalent of `TestServer.request` for the server that listens at `origin`. */
export function createHttpRequester(origin: string): TestServer["request"] {
  return async (method, path, { user, body, headers } = {}) => {
    const response = await fetch(`${origin}/api${path}`, {
      method,
      headers: {
        ...(user && { authorization: `Bearer ${user.token}` }),
        ...(body && { "content-type": "application/json" }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    return { status: response.status, body: await response.json() };
  };
}

/** Starts the release entry in its own process, on the database of `server`. */
export async function startApiProcess(server: TestServer) {
  const variables = await createServerVariables(server.databaseUrl);
  const processGroup = startProcessGroup(SERVER_COMMAND, variables);
  await processGroup.waitForOutput("Server listening");
  const request = createHttpRequester(variables.PUBLIC_URL);
  return { ...server, request, kill: () => processGroup.signalGroup("SIGKILL") };
}
