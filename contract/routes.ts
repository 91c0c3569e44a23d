import { z } from "zod";

import {
  emailSchema,
  sessionSchema,
  signInCodeSchema,
  userChangesSchema,
  userSchema,
} from "./accounts";
import {
  definitionDraftSchema,
  definitionSchema,
  flagReasonSchema,
  voteResultSchema,
  voteValueSchema,
} from "./definitions";
import { errorBodySchema } from "./errors";
import { favouriteChangeSchema, favouriteSchema, favouriteTargetSchema } from "./favourites";
import { inflectionSchema } from "./grammar";
import { definitionIdSchema, nextCursorSchema, pageQuerySchema, wordIdSchema } from "./input";
import { MAX_FAVOURITE_CHANGES_PER_REQUEST } from "./limits";
import {
  moderationActionSchema,
  moderationDecisionSchema,
  moderationPageSchema,
  moderationQueueNameSchema,
} from "./moderation";
import { picksSchema } from "./picks";
import {
  reverseQuerySchema,
  reverseResultSchema,
  suggestionSchema,
  suggestQuerySchema,
} from "./search";
import { wordSummarySchema } from "./word-summary";
import { rhymeQuerySchema, rhymeResultSchema, wordEntrySchema, wordNotFoundSchema } from "./words";

/** A "public" route ignores the bearer token; an "optional" route reads it when present. */
export type Access = "public" | "optional" | "member" | "moderator";
type Method = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

function defineRoute<Schema extends { summary: string; response: object }>(
  method: Method,
  url: string,
  access: Access,
  schema: Schema,
) {
  const response = { ...schema.response, default: errorBodySchema };
  const schemaWithErrors: Schema = { ...schema, response };
  return { method, url, config: { access }, schema: schemaWithErrors };
}

const wordParams = z.object({ id: wordIdSchema });
const definitionParams = z.object({ id: definitionIdSchema });
const definitionTarget = z.object({ definitionId: definitionIdSchema });
const emptyResponse = { 200: z.object({}) };

/** Every route under /api. The server's validation, its OpenAPI document and the app's client derive from it. */
export const routes = {
  getHealth: defineRoute("GET", "/health", "public", {
    summary: "Check the database connection",
    response: { 200: z.object({ status: z.literal("ok") }) },
  }),

  suggestWords: defineRoute("GET", "/words/suggest", "public", {
    summary: "Find words by prefix, inflected form or misspelling",
    querystring: suggestQuerySchema,
    response: { 200: z.object({ words: z.array(suggestionSchema) }) },
  }),
  searchByMeaning: defineRoute("GET", "/reverse", "public", {
    summary: "Find words from a description",
    querystring: reverseQuerySchema,
    response: { 200: reverseResultSchema },
  }),
  getWord: defineRoute("GET", "/words/:id", "optional", {
    summary: "Get an entry by its lemma or one of its forms",
    params: wordParams,
    response: { 200: wordEntrySchema, 404: wordNotFoundSchema },
  }),
  getRhymes: defineRoute("GET", "/words/:id/rhymes", "public", {
    summary: "List rhymes by frequency",
    params: wordParams,
    querystring: rhymeQuerySchema,
    response: { 200: rhymeResultSchema },
  }),
  getInflections: defineRoute("GET", "/words/:id/inflections", "public", {
    summary: "Conjugate a verb",
    params: wordParams,
    response: { 200: z.object({ inflections: z.array(inflectionSchema) }) },
  }),

  getPicks: defineRoute("GET", "/picks", "public", {
    summary: "Get the words of the day and week and the most viewed word",
    response: { 200: picksSchema },
  }),
  getRandomWord: defineRoute("GET", "/random", "public", {
    summary: "Get a random word other than `not`",
    querystring: z.object({ not: wordIdSchema.optional() }),
    response: { 200: wordSummarySchema },
  }),
  getRandomBatch: defineRoute("GET", "/random/batch", "public", {
    summary: "Get two weeks of words for the random widget",
    response: { 200: z.object({ words: z.array(wordSummarySchema) }) },
  }),
  getLatestWords: defineRoute("GET", "/latest", "public", {
    summary: "List the most recently added words",
    querystring: pageQuerySchema,
    response: {
      200: z.object({ words: z.array(wordSummarySchema), nextCursor: nextCursorSchema }),
    },
  }),
  recordView: defineRoute("POST", "/views", "optional", {
    summary: "Count a view of a word",
    body: z.object({ wordId: wordIdSchema }),
    response: emptyResponse,
  }),

  requestLink: defineRoute("POST", "/auth/link", "public", {
    summary: "Send a sign-in code and link",
    body: z.object({ email: emailSchema }),
    response: emptyResponse,
  }),
  verifyCode: defineRoute("POST", "/auth/verify", "public", {
    summary: "Exchange a sign-in code for a session token",
    body: z.object({ email: emailSchema, code: signInCodeSchema }),
    response: { 200: sessionSchema },
  }),
  signOut: defineRoute("DELETE", "/auth/session", "member", {
    summary: "Revoke the session token",
    response: emptyResponse,
  }),
  getAccount: defineRoute("GET", "/account", "member", {
    summary: "Get the signed-in user",
    response: { 200: userSchema },
  }),
  updateAccount: defineRoute("PATCH", "/account", "member", {
    summary: "Change the display name or preferences",
    body: userChangesSchema,
    response: { 200: userSchema },
  }),
  deleteAccount: defineRoute("DELETE", "/account", "member", {
    summary: "Delete the account",
    querystring: z.object({ publishedDefinitions: z.enum(["keep", "delete"]).default("keep") }),
    response: emptyResponse,
  }),

  getContributions: defineRoute("GET", "/account/definitions", "member", {
    summary: "List the member's own definitions, newest first",
    querystring: pageQuerySchema,
    response: {
      200: z.object({ definitions: z.array(definitionSchema), nextCursor: nextCursorSchema }),
    },
  }),
  createDefinition: defineRoute("POST", "/definitions", "member", {
    summary: "Submit a definition, for an existing or a new word",
    body: definitionDraftSchema.extend({ wordId: wordIdSchema }),
    response: { 201: definitionSchema },
  }),
  updateDefinition: defineRoute("PATCH", "/definitions/:id", "member", {
    summary: "Edit an own pending definition",
    params: definitionParams,
    body: definitionDraftSchema,
    response: { 200: definitionSchema },
  }),
  deleteDefinition: defineRoute("DELETE", "/definitions/:id", "member", {
    summary: "Delete an own definition",
    params: definitionParams,
    response: emptyResponse,
  }),
  putVote: defineRoute("PUT", "/votes", "member", {
    summary: "Cast or change a vote",
    body: definitionTarget.extend({ value: voteValueSchema }),
    response: { 200: voteResultSchema },
  }),
  deleteVote: defineRoute("DELETE", "/votes", "member", {
    summary: "Remove a vote",
    querystring: definitionTarget,
    response: { 200: voteResultSchema },
  }),
  createFlag: defineRoute("POST", "/flags", "member", {
    summary: "Flag a definition",
    body: definitionTarget.extend({ reason: flagReasonSchema }),
    response: { 200: z.object({ isHidden: z.boolean() }) },
  }),

  getFavourites: defineRoute("GET", "/favourites", "member", {
    summary: "List favourites, newest first",
    response: { 200: z.object({ words: z.array(favouriteSchema) }) },
  }),
  putFavourite: defineRoute("PUT", "/favourites", "member", {
    summary: "Add a favourite",
    body: favouriteTargetSchema,
    response: emptyResponse,
  }),
  deleteFavourite: defineRoute("DELETE", "/favourites", "member", {
    summary: "Remove a favourite",
    querystring: favouriteTargetSchema,
    response: emptyResponse,
  }),
  applyFavouriteChanges: defineRoute("PATCH", "/favourites", "member", {
    summary: "Apply queued additions and removals in order",
    body: z.object({
      changes: z.array(favouriteChangeSchema).max(MAX_FAVOURITE_CHANGES_PER_REQUEST),
    }),
    response: { 200: z.object({ rejectedWordIds: z.array(z.string()) }) },
  }),

  getModerationQueue: defineRoute("GET", "/moderation", "moderator", {
    summary: "List pending or flagged definitions, oldest first",
    querystring: pageQuerySchema.extend({ queue: moderationQueueNameSchema.default("pending") }),
    response: { 200: moderationPageSchema },
  }),
  moderateDefinition: defineRoute("POST", "/moderation/:id/:action", "moderator", {
    summary: "Publish, reject or hide a definition",
    params: definitionParams.extend({ action: moderationActionSchema }),
    body: moderationDecisionSchema.nullish(),
    response: { 200: definitionSchema },
  }),
};

export type RouteName = keyof typeof routes;

type SchemaOf<Name extends RouteName> = (typeof routes)[Name]["schema"];
type ResponsesOf<Name extends RouteName> = SchemaOf<Name>["response"];

export type RouteInput<Name extends RouteName> = {
  [Part in keyof SchemaOf<Name> & ("params" | "querystring" | "body")]: z.input<
    SchemaOf<Name>[Part]
  >;
};
export type RouteOutput<Name extends RouteName> = z.output<
  ResponsesOf<Name>[keyof ResponsesOf<Name> & (200 | 201)]
>;
