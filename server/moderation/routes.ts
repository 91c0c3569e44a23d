import { routes } from "../../contract/routes";
import { requireUser } from "../accounts/authentication";
import type { Api, ServerContext } from "../context";
import { moderateDefinition } from "./moderate-definition";
import { getModerationPage } from "./moderation-queue";

export function registerModerationRoutes(api: Api, context: ServerContext): void {
  api.route({
    ...routes.getModerationQueue,
    handler: (request) =>
      getModerationPage(context.database, requireUser(request).id, request.query),
  });

  api.route({
    ...routes.moderateDefinition,
    handler: (request) =>
      moderateDefinition(context, requireUser(request).id, { ...request.body, ...request.params }),
  });
}
