import { routes } from "../../contract/routes";
import { requireUser } from "../accounts/authentication";
import type { Api, ServerContext } from "../context";
import { flagDefinition } from "./flags";
import { listContributions } from "./list-contributions";
import { setVote } from "./votes";
import { deleteDefinition, editDefinition, submitDefinition } from "./write-definitions";

export function registerDefinitionRoutes(api: Api, context: ServerContext): void {
  api.route({
    ...routes.getContributions,
    handler: (request) =>
      listContributions(context.database, requireUser(request).id, request.query.cursor),
  });

  api.route({
    ...routes.createDefinition,
    handler: async (request, reply) => {
      const definition = await submitDefinition(context, requireUser(request).id, request.body);
      return reply.status(201).send(definition);
    },
  });

  api.route({
    ...routes.updateDefinition,
    handler: (request) =>
      editDefinition(context, requireUser(request).id, { ...request.body, id: request.params.id }),
  });

  api.route({
    ...routes.deleteDefinition,
    handler: async (request) => {
      await deleteDefinition(context, requireUser(request).id, request.params.id);
      return {};
    },
  });

  api.route({
    ...routes.putVote,
    handler: (request) => setVote(context, requireUser(request).id, request.body),
  });

  api.route({
    ...routes.deleteVote,
    handler: (request) =>
      setVote(context, requireUser(request).id, { ...request.query, value: null }),
  });

  api.route({
    ...routes.createFlag,
    handler: (request) => flagDefinition(context, requireUser(request).id, request.body),
  });
}
