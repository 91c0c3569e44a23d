import type { FastifyInstance } from "fastify";
import escape from "lodash/escape";

import type { Mailer } from "../../server/context";

type ReceivedMail = { to: string; code: string; link: string };

function renderMailboxPage(mails: ReceivedMail[]): string {
  const rows = mails.map(
    ({ to, code, link }) =>
      `<tr><td>${escape(to)}<td><b>${escape(code)}</b><td><a href="${escape(link)}">Sign-in link</a>`,
  );
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>Verbete dev mailbox</title>
    <body style="font: 18px Georgia, serif; margin: 2em"><h1>Dev mailbox</h1>
    <table cellpadding="8">${rows.join("") || "<tr><td>No mail yet. Request a code in the app, then reload."}</table>`;
}

/** A mailer that keeps sign-in mails in memory and serves them at /dev/mailbox. */
export function createMailbox(onMail: (mail: ReceivedMail) => void) {
  const mails: ReceivedMail[] = [];

  const mailer: Mailer = {
    async send({ to, text }) {
      const [link = "", code = ""] = /\S+[#&]code=(\d+)/.exec(text) ?? [];
      mails.unshift({ to, code, link });
      onMail({ to, code, link });
    },
  };

  function registerRoutes(app: FastifyInstance): void {
    app.get<{ Querystring: { to?: string } }>("/dev/mailbox", (request, reply) => {
      if (request.query.to === undefined) {
        return reply.type("text/html").send(renderMailboxPage(mails));
      }
      const recipient = String(request.query.to).trim().toLowerCase();
      return mails.filter(({ to }) => to === recipient).map(({ to, code }) => ({ to, code }));
    });
  }

  return { mailer, registerRoutes };
}
