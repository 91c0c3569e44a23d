import { text } from "node:stream/consumers";

import { SMTPServer } from "smtp-server";

import { listenOnFreePort, LOOPBACK_HOST } from "./ports";

export const SMTP_PASSWORD = "smtp-password";

export type SmtpInbox = Awaited<ReturnType<typeof startSmtpInbox>>;

/** Starts a loopback SMTP server that requires a login and keeps each recipient's sign-in code. */
export async function startSmtpInbox() {
  const codesByRecipient = new Map<string, string>();
  const smtpServer = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onAuth({ username, password }, _session, callback) {
      callback(password === SMTP_PASSWORD ? null : new Error("Invalid password"), {
        user: username,
      });
    },
    async onData(stream, { envelope }, callback) {
      const [, code] = /^Subject: .*?(\d{6})/m.exec(await text(stream))!;
      codesByRecipient.set(envelope.rcptTo[0]!.address, code!);
      callback();
    },
  });
  const port = await listenOnFreePort(smtpServer.server);
  return {
    url: `smtp://verbete:${SMTP_PASSWORD}@${LOOPBACK_HOST}:${port}`,
    getCode: (recipient: string) => codesByRecipient.get(recipient)!,
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
