import { mkdtempSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { chromium } from "@playwright/test";

import { getChromiumLaunchOptions } from "../../dev/chromium";
import { generateEmail, requestLink, verifyCode } from "../server/sign-in-actions";
import { createTestServer, TEST_SETTINGS, type TestServer } from "../server/test-server";
import { waitUntil } from "../server/wait-until";
import { createHttpRequester, createServerVariables } from "./support/api-process";
import { LOOPBACK_HOST } from "./support/ports";
import { startProcessGroup, type ProcessGroup } from "./support/process-group";
import { buildRelease, deleteRelease, runCommand } from "./support/release-build";
import { SMTP_PASSWORD, startSmtpInbox, type SmtpInbox } from "./support/smtp-inbox";

const BUILD_TIMEOUT_MS = 600_000;

const releaseDirectory = mkdtempSync(path.join(tmpdir(), "verbete-release-"));
let testServer: TestServer;
let inbox: SmtpInbox;

/** LEXICON_DIR holds no source, so the import reads only Verbete's own entries. */
function runReleaseCommand(commandLine: string) {
  const variables = { DATABASE_URL: testServer.databaseUrl, LEXICON_DIR: releaseDirectory };
  return runCommand(commandLine, variables, releaseDirectory);
}

beforeAll(async () => {
  testServer = await createTestServer();
  inbox = await startSmtpInbox();
  await buildRelease(releaseDirectory);
  await runReleaseCommand("npm run import");
}, BUILD_TIMEOUT_MS);
afterAll(async () => {
  await Promise.all([inbox.close(), testServer.close()]);
  deleteRelease(releaseDirectory);
}, BUILD_TIMEOUT_MS);

let origin: string;
let serverProcess: ProcessGroup;
let server: TestServer;
beforeEach(async () => {
  const variables = {
    ...(await createServerVariables(testServer.databaseUrl)),
    SMTP_URL: inbox.url,
  };
  origin = variables.PUBLIC_URL;
  server = { ...testServer, request: createHttpRequester(origin) };
  serverProcess = startProcessGroup("npm start --silent", variables, releaseDirectory);
  await serverProcess.waitForOutput("Server listening");
});
afterEach(() => serverProcess.signalGroup("SIGKILL"));

async function signInByMail() {
  const email = generateEmail();
  await requestLink(server, email);
  const { token, user } = (await verifyCode(server, email, inbox.getCode(email))).body;
  return { id: user.id, email, token };
}

test.each([
  ["/", "script-src 'self'"],
  ["/api/picks", "default-src 'none'"],
])("%s has security headers", async (urlPath, expectedDirective) => {
  const { headers } = await fetch(origin + urlPath);

  expect(headers.get("content-security-policy")!.split(";")).toContain(expectedDirective);
  expect(headers.get("strict-transport-security")).toContain("max-age=");
  expect(headers.get("x-content-type-options")).toBe("nosniff");
});

test.each(["br", "gzip"])("the script is served in %s and cached for a year", async (encoding) => {
  const [scriptPath] = /\/_expo\/[^"]+\.js/.exec(await (await fetch(origin)).text())!;

  const response = await fetch(origin + scriptPath, { headers: { "accept-encoding": encoding } });

  expect(await response.text()).toContain("Verbete");
  expect(Object.fromEntries(response.headers)).toMatchObject({
    "content-encoding": encoding,
    "cache-control": "public, max-age=31536000, immutable",
    vary: "Accept-Encoding",
  });
});

test("a large API response is compressed", async () => {
  const response = await fetch(`${origin}/api/words/cantar/inflections`, {
    headers: { "accept-encoding": "gzip" },
  });

  expect(response.headers.get("content-encoding")).toBe("gzip");
});

test("a missing script gets 404 instead of the app's page", async () => {
  expect((await fetch(`${origin}/_expo/static/js/web/old.js`)).status).toBe(404);
});

test("/dev/mailbox is only an unknown page of the app", async () => {
  const response = await fetch(`${origin}/dev/mailbox?to=member@verbete.test`);

  expect(await response.text()).toBe(await (await fetch(origin)).text());
});

test("in Chromium, a reader opens a deep link and signs in by mail, with an empty console", async () => {
  const email = generateEmail();
  const consoleMessages: string[] = [];
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({ locale: "pt-BR" });
    page.on("console", (message) => consoleMessages.push(message.text()));
    page.on("pageerror", (error) => consoleMessages.push(error.message));

    await page.goto(`${origin}/word/pagar mico`);
    await page.getByRole("button", { name: "Adicionar definição" }).click();
    await page.getByRole("textbox", { name: "E-mail" }).fill(email);
    await page.getByRole("button", { name: "Enviar código" }).click();
    await page.getByRole("heading", { name: "Confira seu e-mail" }).waitFor();
    await page.getByRole("textbox", { name: "Código" }).fill(inbox.getCode(email));
    await page.getByRole("textbox", { name: "Nome público" }).waitFor();
  } finally {
    await browser.close();
  }

  expect(consoleMessages).toEqual([]);
});

test("npm run moderator opens the queue to a member", async () => {
  const user = await signInByMail();

  await runReleaseCommand(`npm run moderator -- grant ${user.email}`);

  expect((await server.request("GET", "/moderation", { user })).status).toBe(200);
});

test("request logs are JSON without secrets, addresses or searched words", async () => {
  const user = await signInByMail();
  await server.request("GET", "/words/palavrasecreta", { user });

  const { output } = await serverProcess.signalLeader("SIGTERM");

  const records = output
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
  const requestRecords = records.filter((record) => record.reqId);
  expect(requestRecords.map(({ req }) => req.route)).toEqual([
    "/api/auth/link",
    "/api/auth/verify",
    "/api/words/:id",
  ]);
  expect(JSON.stringify(requestRecords)).not.toContain(LOOPBACK_HOST);
  const quotedCode = JSON.stringify(inbox.getCode(user.email));
  for (const privateText of [
    user.email,
    user.token,
    quotedCode,
    "palavrasecreta",
    SMTP_PASSWORD,
    TEST_SETTINGS.secret,
    server.databaseUrl,
  ]) {
    expect(output).not.toContain(privateText);
  }
});

test("on SIGTERM, the server answers the request in flight and exits with code 0", async () => {
  const user = await signInByMail();
  const lockingClient = await server.pool.connect();
  await lockingClient.query("begin; lock table favourites");
  const pendingResponse = server.request("GET", "/favourites", { user });
  await waitUntil(async () => {
    const waitingLocks = await lockingClient.query(
      "select from pg_locks where relation = 'favourites'::regclass and not granted",
    );
    expect(waitingLocks.rowCount).toBe(1);
  });

  const completion = serverProcess.signalGroup("SIGTERM");
  await serverProcess.waitForOutput("Shutting down");
  await lockingClient.query("rollback");
  lockingClient.release();

  expect((await pendingResponse).status).toBe(200);
  expect(await completion).toMatchObject({ exitCode: 0 });
});
