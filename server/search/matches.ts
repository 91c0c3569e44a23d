import orderBy from "lodash/orderBy";
import uniqBy from "lodash/uniqBy";

import type { Suggestion } from "../../contract/search";
import { getFormWeight } from "../lexicon/model/form-weights";
import type { Candidate } from "./candidates";

/** `score` is proportional to the probability that the user is looking for `candidate`. */
export type Match = { candidate: Candidate; kind: Suggestion["match"]; score: number };

/** Per million words. A form that the frequency list lacks is rarer than the list's last token. */
const MAX_UNLISTED_FREQUENCY = 0.2;

/** Returns the expected frequency of the text by which `candidate` was found. */
export function getCandidateWeight({ weight, form }: Candidate): number {
  if (!form) {
    return weight;
  }
  if (form.frequency > 0) {
    return Math.min(form.frequency, weight);
  }
  return MAX_UNLISTED_FREQUENCY * Math.tanh(weight * getFormWeight(form.analyses));
}

/** Sorts `matches`, best first, and keeps the best one of each word. */
export function rankMatches(matches: Match[]): Match[] {
  const sortedMatches = orderBy(matches, ["score", "candidate.id"], ["desc", "asc"]);
  return uniqBy(sortedMatches, ({ candidate }) => candidate.id);
}

export function createSuggestion({ candidate, kind }: Match): Suggestion {
  const { id, lemma, gloss, gender, isSlang, form } = candidate;
  return {
    id,
    lemma,
    gloss,
    class: candidate.class,
    gender,
    isSlang,
    match: kind,
    formNote: form && { form: form.text, analyses: form.analyses },
    isExternal: false,
  };
}
