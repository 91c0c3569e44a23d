import fc from "fast-check";
import mapValues from "lodash/mapValues";
import { z } from "zod";

import { routes, type RouteName } from "../../../contract/routes";
import { malformedCursor, malformedText, malformedValue } from "./malformed-values";

/** The ids of real definitions replace these before a request is sent. */
export const PUBLISHED_ID_PLACEHOLDER = "PUBLISHED-ID";
export const PENDING_ID_PLACEHOLDER = "PENDING-ID";

const VALID_VALUES_BY_FIELD: Record<string, unknown[]> = {
  id: ["cantar", PUBLISHED_ID_PLACEHOLDER, PENDING_ID_PLACEHOLDER],
  definitionId: [PUBLISHED_ID_PLACEHOLDER],
  wordId: ["cantar", "ação"],
  lemma: [undefined, "neologismo"],
  not: ["cantar"],
  q: ["cant", "pagar mico", "música com a voz"],
  class: ["verbo", "substantivo"],
  initial: ["c"],
  vowel: ["open"],
  syllableCount: [2],
  cursor: [undefined],
  email: ["membro@verbete.example"],
  code: ["123456"],
  displayName: ["Membro"],
  locale: ["en"],
  notifyDaily: [true],
  notifyTime: ["08:00"],
  pushToken: ["token"],
  publishedDefinitions: ["keep", "delete"],
  text: ["Uma definição válida"],
  example: ["Um exemplo"],
  isSlang: [true],
  value: [1, -1],
  reason: ["spam"],
  changedAt: ["2027-01-01T00:00:00Z"],
  isFavourite: [true, false],
  queue: ["pending", "flagged"],
  action: ["publish", "reject", "hide"],
  revision: [undefined],
};

/** Most values are valid, so that a malformed one often passes validation beside the others. */
function createFieldArbitrary(fieldName: string): fc.Arbitrary<unknown> {
  const validValue = fc.constantFrom(...VALID_VALUES_BY_FIELD[fieldName]);
  const suffixedValue = fc.tuple(validValue, malformedText).map((parts) => parts.join(""));
  return fieldName === "cursor"
    ? fc.oneof(validValue, malformedValue, { weight: 4, arbitrary: malformedCursor })
    : fc.oneof(
        { weight: 5, arbitrary: validValue },
        { weight: 2, arbitrary: malformedValue },
        suffixedValue,
      );
}

function createArbitrary(schema: unknown, fieldName = ""): fc.Arbitrary<any> {
  if (schema === undefined) {
    return fc.constant(undefined);
  }
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodNullable) {
    return createArbitrary(schema.unwrap(), fieldName);
  }
  if (schema instanceof z.ZodObject) {
    return fc.record(mapValues(schema.shape, createArbitrary));
  }
  if (schema instanceof z.ZodArray) {
    return fc.array(createArbitrary(schema.element), { maxLength: 2 });
  }
  return createFieldArbitrary(fieldName);
}

function encodeUrlValue(value: unknown): string {
  const text = typeof value === "string" ? value : JSON.stringify(value ?? null);
  // encodeURIComponent throws on a lone surrogate. These are the bytes of U+D800.
  return text.isWellFormed() ? encodeURIComponent(text) : "%ED%A0%80";
}

/** An array becomes a repeated parameter. */
function encodeQuery(query: object = {}): string {
  return Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((item) => `${name}=${encodeUrlValue(item)}`))
    .join("&");
}

/** Generates requests in the shape of the route's schemas, with valid and malformed fields. */
export function createRequestArbitrary(routeName: RouteName) {
  const { url, schema } = routes[routeName];
  const { params, querystring, body } = schema as Record<string, unknown>;
  return fc
    .record({
      params: createArbitrary(params),
      query: createArbitrary(querystring),
      body: createArbitrary(body),
    })
    .map((input) => {
      const path = url.replace(/:(\w+)/g, (_match, name) => encodeUrlValue(input.params[name]));
      return { path: `${path}?${encodeQuery(input.query)}`, body: input.body };
    });
}
