import type { VoteValue } from "../../contract/definitions";
import type { FavouriteChange } from "../../contract/favourites";
import { ApiError } from "../../server/http/api-error";
import { createDefinition, summarizeEntry } from "./fixtures";
import type { ApiState, Handlers } from "./in-memory-api";

export const SIGN_IN_CODE = "123456";
export const SESSION_TOKEN = "test-token";
const STATUS_BY_ACTION = { publish: "published", reject: "rejected", hide: "hidden" } as const;

export function createMemberHandlers(state: ApiState) {
  function findDefinition(definitionId: string) {
    const definitions = [
      ...state.contributions,
      ...state.entries.flatMap((entry) => entry.definitions),
    ];
    return definitions.find(({ id }) => id === definitionId)!;
  }

  function setVote(definitionId: string, myVote: VoteValue | null) {
    const definition = findDefinition(definitionId);
    definition.score += (myVote ?? 0) - (definition.myVote ?? 0);
    definition.myVote = myVote;
    return { score: definition.score, myVote };
  }

  function changeFavourites(changes: FavouriteChange[]) {
    const rejectedWordIds: string[] = [];
    for (const { wordId, isFavourite, changedAt = new Date().toISOString() } of changes) {
      const entry = state.entries.find(({ id }) => id === wordId);
      state.favourites = state.favourites.filter(({ id }) => id !== wordId);
      if (!entry) {
        rejectedWordIds.push(wordId);
      } else if (isFavourite) {
        state.favourites.unshift({ ...summarizeEntry(entry), addedAt: changedAt });
      }
    }
    return { rejectedWordIds };
  }

  function revokeToken() {
    state.validToken = null;
    return {};
  }

  return {
    requestLink: () => ({}),
    verifyCode: ({ body }) => {
      if (body.code !== SIGN_IN_CODE) {
        throw new ApiError("invalid_code");
      }
      state.validToken = SESSION_TOKEN;
      return { token: SESSION_TOKEN, user: state.user };
    },
    signOut: revokeToken,
    getAccount: () => state.user,
    updateAccount: ({ body }) => {
      const hasDefaultName = state.user.hasDefaultName && body.displayName === undefined;
      return Object.assign(state.user, body, { hasDefaultName });
    },
    deleteAccount: revokeToken,
    getContributions: () => ({ definitions: state.contributions, nextCursor: null }),
    createDefinition: ({ body }) => {
      const author = { authorId: state.user.id, authorName: state.user.displayName };
      const definition = createDefinition({
        ...body,
        ...author,
        source: "member",
        status: "pending",
      });
      state.contributions.unshift(definition);
      return definition;
    },
    updateDefinition: ({ params, body }) => Object.assign(findDefinition(params.id), body),
    deleteDefinition: ({ params }) => {
      state.contributions = state.contributions.filter(({ id }) => id !== params.id);
      return {};
    },
    putVote: ({ body }) => setVote(body.definitionId, body.value),
    deleteVote: ({ querystring }) => setVote(querystring.definitionId, null),
    createFlag: ({ body }) => {
      findDefinition(body.definitionId).isFlaggedByMe = true;
      return { isHidden: false };
    },
    getFavourites: () => ({ words: state.favourites }),
    putFavourite: ({ body }) => {
      changeFavourites([{ ...body, isFavourite: true }]);
      return {};
    },
    deleteFavourite: ({ querystring }) => {
      changeFavourites([{ ...querystring, isFavourite: false }]);
      return {};
    },
    applyFavouriteChanges: ({ body }) => changeFavourites(body.changes),
    getModerationQueue: ({ querystring }) => {
      const items = state.contributions
        .filter(({ status }) => status === "pending")
        .map((definition) => ({
          definition,
          revision: 0,
          queuedAt: definition.createdAt,
          isNewWord: false,
          flagReasons: [],
          otherDefinitions: [],
          authorRecord: null,
        }));
      return {
        items: querystring.queue === "flagged" ? [] : items,
        pendingCount: items.length,
        flaggedCount: 0,
        nextCursor: null,
      };
    },
    moderateDefinition: ({ params }) =>
      Object.assign(findDefinition(params.id), { status: STATUS_BY_ACTION[params.action] }),
  } satisfies Partial<Handlers>;
}
