import { createTransport } from "nodemailer";

import type { Mailer } from "../context";

// Their sum is below the app's 15-second request timeout. The first includes DNS and the greeting.
const CONNECTION_TIMEOUT_MS = 5000;
const SOCKET_TIMEOUT_MS = 8000;

/** Query parameters of `smtpUrl` override nodemailer's options, including the timeouts. */
export function createSmtpMailer({ smtpUrl, from }: { smtpUrl: string; from: string }): Mailer {
  const transport = createTransport(
    { url: smtpUrl, connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: SOCKET_TIMEOUT_MS },
    { from, headers: { "Auto-Submitted": "auto-generated" } },
  );
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
