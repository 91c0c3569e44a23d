import type { FastifyInstance, InjectOptions } from "fastify";

import type { Mail, Mailer } from "../../server/context";

type RequestOptions = { user?: { token: string }; body?: object; headers?: Record<string, string> };

export function createRecordingMailer(sentMails: Mail[]): Mailer {
  return { send: async (mail) => void sentMails.push(mail) };
}

/** Returns a function that injects a request for `path` under /api, as `user` or as a reader. */
export function createRequester(app: FastifyInstance) {
  return async (
    method: InjectOptions["method"],
    path: string,
    { user, body, headers }: RequestOptions = {},
  ) => {
    const authorization = user && { authorization: `Bearer ${user.token}` };
    const response = await app.inject({
      method,
      url: `/api${path}`,
      body,
      headers: { ...authorization, ...headers },
    });
    return { status: response.statusCode, body: response.json() };
  };
}
