import { routes } from "../../contract/routes";
import { requireUser } from "../accounts/authentication";
import type { Api, ServerContext } from "../context";
import { ApiError } from "../http/api-error";
import { applyFavouriteChanges } from "./apply-favourite-changes";
import { listFavourites } from "./list-favourites";

export function registerFavouriteRoutes(api: Api, context: ServerContext): void {
  api.route({
    ...routes.getFavourites,
    handler: async (request) => ({
      words: await listFavourites(context.database, requireUser(request).id),
    }),
  });

  api.route({
    ...routes.putFavourite,
    handler: async (request) => {
      const changes = [{ ...request.body, isFavourite: true }];
      const rejectedWordIds = await applyFavouriteChanges(
        context,
        requireUser(request).id,
        changes,
      );
      if (rejectedWordIds.length > 0) {
        throw new ApiError("word_not_found");
      }
      return {};
    },
  });

  api.route({
    ...routes.deleteFavourite,
    handler: async (request) => {
      const changes = [{ ...request.query, isFavourite: false }];
      await applyFavouriteChanges(context, requireUser(request).id, changes);
      return {};
    },
  });

  api.route({
    ...routes.applyFavouriteChanges,
    handler: async (request) => {
      const { changes } = request.body;
      return {
        rejectedWordIds: await applyFavouriteChanges(context, requireUser(request).id, changes),
      };
    },
  });
}
