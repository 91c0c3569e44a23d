import { sql } from "kysely";
import orderBy from "lodash/orderBy";
import partition from "lodash/partition";
import uniq from "lodash/uniq";

import { MAX_SUGGESTIONS } from "../../contract/limits";
import { normalizeText } from "../../contract/text";
import { containsOffensiveWord } from "../portuguese/obscenities";
import type { Candidate } from "./candidates";
import { getPrefixEnd, hideFromPlanner, isOneOf } from "./conditions";
import { buildWordLookup, type Lookup } from "./lookups";
import { listMainWords } from "./main-words";
import type { Match } from "./matches";
import type { SearchQuery } from "./search-query";

/** Two plain letters are far more often the start of a word than a word of an expression. */
const MIN_PLAIN_QUERY_LENGTH = 3;
const OTHER_FORM_FACTOR = 0.3;
/** Keeps a form such as fomos from filling the list with expressions of ir. */
const MAX_OTHER_FORM_COUNT = 3;

/** Finds the expressions that have every main word of `query`, in any order and inflection. */
export function buildExpressionLookups(
  query: SearchQuery,
  lastWord: "complete" | "partial",
): Lookup[] {
  const terms = uniq(listMainWords(query.normalized));
  if (terms.length === 0 || (query.key.length < MIN_PLAIN_QUERY_LENGTH && !query.hasMarks)) {
    return [];
  }
  const rangeEnds = terms.map((term) =>
    lastWord === "partial" && term === terms.at(-1) ? getPrefixEnd(term) : term,
  );
  const expressionIds = sql`
    select word_id
    from unnest(${hideFromPlanner(terms)}, ${hideFromPlanner(rangeEnds)}) as typed (key, range_end)
    cross join lateral (
      select word_id from expression_terms where term between typed.key and typed.range_end
      union
      select word_id from expression_terms where term = any(array(
        select words.search_key from forms join words on words.id = forms.word_id
        where forms.search_key = typed.key
          and (forms.frequency > 0 or ${isOneOf("form", listMainWords(query.spelling))})
      ))
    ) as found
    group by word_id having count(*) = ${terms.length}
  `;
  const clauses = sql`
    id = any(array(${expressionIds}))
    and (not is_offensive or ${containsOffensiveWord(query.spelling)})
    order by search_weight desc, id limit ${sql.lit(MAX_SUGGESTIONS)}
  `;
  return [buildWordLookup("expression", clauses)];
}

export function scoreExpressions(query: SearchQuery, candidates: Candidate[]): Match[] {
  const typedWords = listMainWords(query.normalized);
  const [typedFormCandidates, otherFormCandidates] = partition(candidates, ({ id }) => {
    const words = listMainWords(normalizeText(id));
    return typedWords.every((word) => words.includes(word));
  });
  // A name does not inflect, so lindíssima is no way to ask for Campos Lindos.
  const otherFormMatches = otherFormCandidates
    .filter((candidate) => candidate.class !== "nome próprio")
    .map((candidate) => ({ ...candidate, score: candidate.lemmaWeight * OTHER_FORM_FACTOR }));
  return [
    ...typedFormCandidates.map((candidate) => ({ ...candidate, score: candidate.lemmaWeight })),
    ...orderBy(otherFormMatches, ["score", "id"], "desc").slice(0, MAX_OTHER_FORM_COUNT),
  ];
}
