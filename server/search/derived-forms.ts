import maxBy from "lodash/maxBy";

import type { FormAnalysis } from "../../contract/grammar";
import { groupToMap } from "../group-to-map";
import type { DeinflectionReason } from "../portuguese/deinflection";
import { getAnalysis } from "../portuguese/word-forms";
import { type Candidate, getCandidateWeight } from "./candidates";
import { isPlausibleBase } from "./plausible-bases";
import { listSingularKeys, type SearchQuery } from "./search-query";

const INFINITIVE = { mood: "infinitive", tense: "impersonal", person: null } as const;

function listAnalyses({ form }: Candidate, reason: DeinflectionReason): FormAnalysis[] {
  if (reason !== "clitic") {
    return [getAnalysis(reason)];
  }
  const cells = form ? form.analyses.flatMap(({ verbCell }) => verbCell ?? []) : [INFINITIVE];
  return cells.map((cell) => getAnalysis(reason, cell));
}

/** Lists the words among `candidates` of which `query` is a form that only the rules know. */
export function listDerivedForms(query: SearchQuery, candidates: Candidate[]): Candidate[] {
  const knownKeys = [query.key, ...listSingularKeys(query)];
  const knownWords = candidates.filter(({ key }) => knownKeys.includes(key));
  return [...groupToMap(query.bases, ({ reason }) => reason)].flatMap(([reason, guesses]) => {
    const bases = candidates
      .filter(({ key }) => guesses.some((guess) => guess.key === key))
      .filter((base) => isPlausibleBase(query, base, reason, knownWords));
    const likeliestBase = maxBy(bases, getCandidateWeight);
    // Only a verb form belongs to several lemmas at once: foi-se is of ir and of ser.
    return bases
      .filter((base) => reason === "clitic" || base === likeliestBase)
      .map((base) => ({
        ...base,
        key: query.key,
        form: { text: query.spelling, analyses: listAnalyses(base, reason), frequency: 0 },
      }));
  });
}
