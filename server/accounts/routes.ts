import { normalizeIP } from "@fastify/rate-limit";

import { routes } from "../../contract/routes";
import type { Api, ServerContext } from "../context";
import { getRequestLanguage } from "../http/language";
import { requireBearerToken, requireUser } from "./authentication";
import { deleteAccount } from "./delete-account";
import { sendSignInCode } from "./send-sign-in-code";
import { revokeSession } from "./sessions";
import { getUser, updateUser } from "./users";
import { verifySignInCode } from "./verify-sign-in-code";

export function registerAccountRoutes(api: Api, context: ServerContext): void {
  const { database } = context;

  api.route({
    ...routes.requestLink,
    handler: async (request) => {
      const codeRequest = {
        email: request.body.email,
        ip: normalizeIP(request.ip),
        language: getRequestLanguage(request),
      };
      await sendSignInCode(context, codeRequest, request.log);
      return {};
    },
  });

  api.route({
    ...routes.verifyCode,
    handler: (request) => verifySignInCode(context, request.body),
  });

  api.route({
    ...routes.signOut,
    handler: async (request) => {
      await revokeSession(database, requireBearerToken(request));
      return {};
    },
  });

  api.route({
    ...routes.getAccount,
    handler: (request) => getUser(database, requireUser(request).id),
  });

  api.route({
    ...routes.updateAccount,
    handler: (request) => updateUser(database, requireUser(request).id, request.body),
  });

  api.route({
    ...routes.deleteAccount,
    handler: async (request) => {
      await deleteAccount(context, requireUser(request).id, request.query);
      return {};
    },
  });
}
