import uniqBy from "lodash/uniqBy";

import { MAX_REVERSE_RESULTS } from "../../contract/limits";
import type { ReverseMatch, ReverseResult } from "../../contract/search";
import type { Database } from "../database/connection";
import { findCandidates } from "./find-candidates";
import { findMemberCandidates } from "./member-postings";
import { type Description, parseDescription } from "./parse-description";
import { removeQuestionFrame } from "./phrasing";
import { type RankedWord, rankWords } from "./rank-words";
import { readCandidates } from "./read-candidates";
import type { ReverseFilters } from "./read-postings";
import { removeSlurs } from "./remove-slurs";
import { isModifier, listTokens } from "./tokens";

const MIN_HIGHLIGHTED_SIMILARITY = 0.3;
const MIN_CONTEXT_ONLY_MATCH = { confidence: 0.2, coverage: 0.35 };

/** The context of a word may derive from its hidden definition, so it cannot list that word alone. */
function isListed({ word, hasMatchingSense, confidence, coverage }: RankedWord): boolean {
  const hasStrongContext =
    confidence >= MIN_CONTEXT_ONLY_MATCH.confidence && coverage >= MIN_CONTEXT_ONLY_MATCH.coverage;
  return hasMatchingSense || (hasStrongContext && !word.hasHiddenSense);
}

function createMatch({ word, sense }: RankedWord, { similarities }: Description): ReverseMatch {
  const highlights = listTokens(sense.text)
    .filter(
      (_, index) => (similarities.get(sense.terms[index] ?? "") ?? 0) >= MIN_HIGHLIGHTED_SIMILARITY,
    )
    .map(({ text, start }) => ({ start, end: start + text.length }));
  return {
    id: word.id,
    lemma: word.id,
    gloss: word.gloss,
    class: sense.class,
    gender: sense.gender,
    isSlang: sense.isSlang,
    definition: sense.text,
    highlights,
  };
}

/** Finds the words that `normalizedText` describes, best first. */
export async function searchByMeaning(
  database: Database,
  normalizedText: string,
  filters: ReverseFilters,
): Promise<ReverseResult> {
  const text = removeQuestionFrame(normalizedText);
  const tokens = listTokens(text);
  if (tokens.every(({ key }) => isModifier(key))) {
    return { words: [], hasOnlyStopwords: true };
  }
  const description = await parseDescription(database, text, tokens);
  const candidates = await Promise.all([
    findCandidates(database, description, filters),
    findMemberCandidates(database, description, filters),
  ]);
  const words = await readCandidates(database, candidates.flat(), filters);
  const rankedWords = removeSlurs(rankWords(words, description).filter(isListed), description);
  return {
    words: uniqBy(rankedWords, ({ word }) => word.id)
      .slice(0, MAX_REVERSE_RESULTS)
      .map((word) => createMatch(word, description)),
    hasOnlyStopwords: false,
  };
}
