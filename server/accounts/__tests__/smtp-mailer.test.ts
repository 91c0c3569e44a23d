import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";

import { SMTPServer, type SMTPServerOptions } from "smtp-server";

import { captureStdout } from "../../../test/server/capture-stdout";
import { createSecondInstance } from "../../../test/server/second-instance";
import { generateEmail, requestLink, verifyCode } from "../../../test/server/sign-in-actions";
import { createTestServer, type TestServer } from "../../../test/server/test-server";
import { createSmtpMailer } from "../smtp-mailer";

const MAIL_UNAVAILABLE = { status: 503, body: { code: "mail_unavailable" } };

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());

let smtpServer: SMTPServer;
let instance: TestServer;
afterEach(async () => {
  await instance.close();
  await stopSmtpServer();
});

function stopSmtpServer() {
  return new Promise<void>((resolve) => smtpServer.close(resolve));
}

/** Starts a loopback SMTP server and an app instance that uses it. Returns the received messages. */
async function startServers(options: SMTPServerOptions = {}, urlQuery = "") {
  const messages: string[] = [];
  smtpServer = new SMTPServer({
    disabledCommands: ["STARTTLS", "AUTH"],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, _session, callback) {
      messages.push(await text(stream));
      callback();
    },
    ...options,
  });
  await once(smtpServer.listen(0, "127.0.0.1"), "listening");
  const { port } = smtpServer.server.address() as AddressInfo;
  instance = await createSecondInstance(server, {
    mailer: createSmtpMailer({
      smtpUrl: `smtp://127.0.0.1:${port}${urlQuery}`,
      from: "Verbete <entrar@verbete.example>",
    }),
  });
  return messages;
}

test("delivers a mail with a text part and an HTML part", async () => {
  const messages = await startServers();

  await requestLink(instance, "membro@verbete.example");

  expect(messages[0].split("\r\n")).toEqual(
    expect.arrayContaining([
      "From: Verbete <entrar@verbete.example>",
      "To: membro@verbete.example",
      "Content-Type: text/plain; charset=utf-8",
      "Content-Type: text/html; charset=utf-8",
    ]),
  );
});

test("the delivered code signs the member in", async () => {
  const messages = await startServers();
  const email = generateEmail();
  await requestLink(instance, email, { "accept-language": "en" });
  const [, code] = messages[0].match(/Your sign-in code: (\d+)/)!;

  expect((await verifyCode(instance, email, code)).status).toBe(200);
});

test("answers mail_unavailable when the SMTP server is down", async () => {
  await startServers();
  await stopSmtpServer();

  expect(await requestLink(instance, generateEmail())).toMatchObject(MAIL_UNAVAILABLE);
});

test("answers mail_unavailable when the SMTP server stops responding", async () => {
  await startServers({ onRcptTo: () => {} }, "?socketTimeout=300");

  expect(await requestLink(instance, generateEmail())).toMatchObject(MAIL_UNAVAILABLE);
});

test("a failed delivery counts against no quota", async () => {
  await startServers();
  await stopSmtpServer();
  const email = generateEmail();
  for (let attempt = 0; attempt < 10; attempt += 1) {
    await requestLink(instance, email);
  }

  expect((await requestLink(server, email)).status).toBe(200);
});

test("logs the code of an SMTP error without the address", async () => {
  const email = generateEmail();

  const log = await captureStdout(async () => {
    await startServers({
      onRcptTo: ({ address }, _session, callback) => callback(new Error(`No mailbox ${address}`)),
    });
    instance.app.log.level = "error";
    await requestLink(instance, email);
  });

  expect(log).toContain("EENVELOPE");
  expect(log).not.toContain(email);
});
