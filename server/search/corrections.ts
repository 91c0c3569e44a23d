import { sql } from "kysely";

import { getPhoneticKey } from "../portuguese/phonetics";
import { hasPrefix, isOneOf } from "./conditions";
import { buildExternalLookup, buildFormLookup, buildWordLookup, type Lookup } from "./lookups";
import { listNeighborKeys } from "./neighbor-keys";
import { listSingularKeys, type SearchQuery } from "./search-query";

const CANDIDATE_LIMIT = sql.lit(20);
/** The number of neighbor keys grows with the length, and no single word is longer. */
const MAX_NEIGHBOR_KEY_LENGTH = 25;
const MAX_PHONETIC_EDITS = sql.lit(3);

function hasNeighborKey({ key }: SearchQuery) {
  const neighborKeys = key.length <= MAX_NEIGHBOR_KEY_LENGTH ? listNeighborKeys(key) : [];
  return isOneOf("search_key", neighborKeys);
}

/** Finds the words that sound like `query` or its singular, or are one slip away from it. */
export function buildNearLookups(query: SearchQuery): Lookup[] {
  const sounds = [query.key, ...listSingularKeys(query)].map(getPhoneticKey);
  const commonestFirst = sql`order by search_weight desc limit ${CANDIDATE_LIMIT}`;
  const isNeighbor = hasNeighborKey(query);
  return [
    buildWordLookup(
      "correction",
      sql`${isOneOf("phonetic_key", sounds)} and not is_offensive ${commonestFirst}`,
    ),
    buildWordLookup("correction", sql`${isNeighbor} and not is_offensive ${commonestFirst}`),
    buildFormLookup(
      "correction",
      sql`${isNeighbor} and frequency > 0 order by frequency desc limit ${CANDIDATE_LIMIT}`,
    ),
  ];
}

/** Finds rare forms, external words, and headwords that are several slips away or partly typed. */
export function buildDistantLookups(query: SearchQuery): Lookup[] {
  const phoneticKey = getPhoneticKey(query.key);
  const editCount = sql`levenshtein_less_equal(phonetic_key, ${phoneticKey}, ${MAX_PHONETIC_EDITS})`;
  const isNeighbor = hasNeighborKey(query);
  return [
    buildWordLookup(
      "correction",
      sql`
        ${hasPrefix("phonetic_key", phoneticKey.charAt(0))} and not is_offensive
        and ${editCount} <= ${MAX_PHONETIC_EDITS}
        order by ${editCount} - log(search_weight) / 3 limit ${CANDIDATE_LIMIT}
      `,
    ),
    buildWordLookup(
      "correction",
      sql`${hasPrefix("phonetic_key", phoneticKey)} and not is_offensive order by search_weight desc limit 5`,
    ),
    buildFormLookup("correction", sql`${isNeighbor} limit ${CANDIDATE_LIMIT}`),
    buildExternalLookup("correction", sql`${isNeighbor} limit ${CANDIDATE_LIMIT}`),
  ];
}
