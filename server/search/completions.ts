import { type RawBuilder, sql } from "kysely";
import upperFirst from "lodash/upperFirst";

import { MAX_SUGGESTIONS } from "../../contract/limits";
import { type Candidate, getCandidateWeight } from "./candidates";
import { hasPrefix } from "./conditions";
import { buildExternalLookup, buildFormLookup, buildWordLookup, type Lookup } from "./lookups";
import type { Match } from "./matches";
import { replaceHyphens, type SearchQuery } from "./search-query";

/** A shorter prefix completes only to our own inoffensive headwords. */
const MIN_LONG_PREFIX_LENGTH = 4;
/** The share of an offensive word that must be typed before it is suggested. */
const MIN_OFFENSIVE_SHARE = 0.75;
/** Below 1, so that a lemma with the typed prefix outranks its own forms. */
const FORM_FACTOR = 0.5;
/** Leaves room for several lemmas, each of which has many forms with the prefix. */
const MAX_FORM_COUNT = 20;

function buildHeadwordLookup({ key }: SearchQuery, condition: RawBuilder<boolean>): Lookup {
  const maxOffensiveLength =
    key.length < MIN_LONG_PREFIX_LENGTH ? 0 : Math.floor(key.length / MIN_OFFENSIVE_SHARE);
  return buildWordLookup(
    "prefix",
    sql`
      ${hasPrefix("search_key", key)} and ${condition}
      and (not is_offensive or length(search_key) <= ${maxOffensiveLength})
      order by search_weight desc, id limit ${sql.lit(MAX_SUGGESTIONS)}
    `,
  );
}

function hasTypedMarks({ spelling, normalized, key }: SearchQuery): RawBuilder<boolean> {
  const hasSeparator = normalized !== key;
  if (hasSeparator) {
    return sql`starts_with(replace(normalized, '-', ' '), ${replaceHyphens(normalized)})`;
  }
  // In the "C" collation, lower() does not convert an accented initial, as in África.
  return sql`(starts_with(lower(id), ${spelling}) or starts_with(id, ${upperFirst(spelling)}))`;
}

function buildLongPrefixLookups({ key }: SearchQuery): Lookup[] {
  const isCompletion = hasPrefix("search_key", key);
  const formLimit = sql.lit(MAX_FORM_COUNT);
  return [
    buildFormLookup(
      "prefix",
      sql`${isCompletion} and frequency > 0 order by frequency desc limit ${formLimit}`,
    ),
    buildFormLookup("prefix", sql`${isCompletion} order by search_key limit ${formLimit}`),
    buildExternalLookup(
      "prefix",
      sql`${isCompletion} order by search_key limit ${sql.lit(MAX_SUGGESTIONS)}`,
    ),
  ];
}

export function buildCompletionLookups(query: SearchQuery): Lookup[] {
  return [
    buildHeadwordLookup(query, sql`true`),
    // The commonest completions of "aca" may include neither "açã…" nor "a ca…".
    ...(query.hasMarks ? [buildHeadwordLookup(query, hasTypedMarks(query))] : []),
    ...(query.key.length >= MIN_LONG_PREFIX_LENGTH ? buildLongPrefixLookups(query) : []),
  ];
}

export function scoreCompletions(candidates: Candidate[]): Match[] {
  return candidates.map((candidate) => ({
    ...candidate,
    score: getCandidateWeight(candidate) * (candidate.form ? FORM_FACTOR : 1),
  }));
}
