import { type RawBuilder, sql } from "kysely";

import { getPhoneticKey } from "../portuguese/phonetics";
import { hasPrefix, isOneOf } from "./conditions";
import { buildExternalLookup, buildFormLookup, buildWordLookup, type Lookup } from "./lookups";
import { listNeighborKeys } from "./neighbor-keys";
import { listSingularKeys, type SearchQuery } from "./search-query";

const CANDIDATE_LIMIT = sql.lit(20);
/** The number of neighbor keys grows with the length, and no single word is longer. */
const MAX_NEIGHBOR_KEY_LENGTH = 25;
const MAX_PHONETIC_EDITS = sql.lit(3);
/** A word one more edit away must be a thousand times as frequent to rank as high. */
const LOG_WEIGHT_PER_EDIT = sql.lit(3);

function hasNeighborKey({ key }: SearchQuery): RawBuilder<boolean> {
  const neighborKeys = key.length <= MAX_NEIGHBOR_KEY_LENGTH ? listNeighborKeys(key) : [];
  // pg would escape each of the hundreds of keys of an array. A search key has no space.
  return sql`search_key = any((select string_to_array(${neighborKeys.join(" ")}, ' '))::text[])`;
}

function buildCommonWordLookup(condition: RawBuilder<boolean>): Lookup {
  return buildWordLookup(
    "correction",
    sql`${condition} and not is_offensive order by search_weight desc limit ${CANDIDATE_LIMIT}`,
  );
}

/** Compares only the words that start with the same sound, about a tenth of the index. */
function buildSimilarSoundLookup(phoneticKey: string): Lookup {
  const editCount = sql`levenshtein_less_equal(phonetic_key, ${phoneticKey}, ${MAX_PHONETIC_EDITS})`;
  return buildWordLookup(
    "correction",
    sql`
      ${hasPrefix("phonetic_key", phoneticKey.charAt(0))} and not is_offensive
      and ${editCount} <= ${MAX_PHONETIC_EDITS}
      order by ${editCount} * ${LOG_WEIGHT_PER_EDIT} - log(search_weight) limit ${CANDIDATE_LIMIT}
    `,
  );
}

/** Finds the words that sound like `query` or its singular, or are one edit away from it. */
export function buildNearLookups(query: SearchQuery): Lookup[] {
  const phoneticKeys = [query.key, ...listSingularKeys(query)].map(getPhoneticKey);
  const isNeighbor = hasNeighborKey(query);
  return [
    buildCommonWordLookup(isOneOf("phonetic_key", phoneticKeys)),
    buildCommonWordLookup(isNeighbor),
    buildFormLookup(
      "correction",
      sql`${isNeighbor} and frequency > 0 order by frequency desc limit ${CANDIDATE_LIMIT}`,
    ),
  ];
}

/** Finds rare forms, external words, and headwords that are several edits away or partly typed. */
export function buildDistantLookups(query: SearchQuery): Lookup[] {
  const phoneticKey = getPhoneticKey(query.key);
  const isNeighbor = hasNeighborKey(query);
  return [
    buildSimilarSoundLookup(phoneticKey),
    buildCommonWordLookup(hasPrefix("phonetic_key", phoneticKey)),
    buildFormLookup("correction", sql`${isNeighbor} limit ${CANDIDATE_LIMIT}`),
    buildExternalLookup("correction", sql`${isNeighbor} limit ${CANDIDATE_LIMIT}`),
  ];
}
