import maxBy from "lodash/maxBy";

import type { FormAnalysis, WordClass } from "../../contract/grammar";
import { getSearchKey } from "../../contract/text";
import { groupToMap } from "../lexicon/model/group-to-map";
import { deinflect, type DeinflectionReason } from "../portuguese/deinflection";
import { getAnalysis } from "../portuguese/word-forms";
import type { Candidate } from "./candidates";
import { getCandidateWeight } from "./matches";
import type { SearchQuery } from "./search-query";

const INFINITIVE = { mood: "infinitive", tense: "impersonal", person: null } as const;

/** The classes that inflect but have no rows in `forms`. */
const UNSTORED_CLASSES: WordClass[] = ["pronome", "numeral", "artigo", "contração", "expressão"];
const GRADABLE_CLASSES: WordClass[] = [
  "substantivo",
  "adjetivo",
  "advérbio",
  "pronome",
  "interjeição",
];

/** Casa is far commoner than casinha, its diminutive. Gala is no commoner than galinha. */
const MIN_BASE_DOMINANCE = 20;

/** `knownWeight` is the weight of the typed text as a headword or stored form, or else 0. */
function isPlausibleBase(
  base: Candidate,
  reason: DeinflectionReason,
  knownWeight: number,
): boolean {
  switch (reason) {
    case "clitic":
      return base.form
        ? base.form.analyses.some((analysis) => analysis.reason === "conjugation")
        : base.classes.includes("verbo");
    case "plural":
    case "feminine":
    case "feminine-plural":
      return !base.form && UNSTORED_CLASSES.includes(base.class);
    case "diminutive":
    case "augmentative":
      return (
        GRADABLE_CLASSES.includes(base.class) &&
        getCandidateWeight(base) > MIN_BASE_DOMINANCE * knownWeight
      );
    case "superlative":
      return !base.form && GRADABLE_CLASSES.includes(base.class);
    case "adverb":
      return !base.form && base.classes.includes("adjetivo");
    case "old-spelling":
    case "european-spelling":
      return knownWeight === 0;
  }
}

function listAnalyses({ form }: Candidate, reason: DeinflectionReason): FormAnalysis[] {
  if (reason !== "clitic") {
    return [getAnalysis(reason)];
  }
  const cells = form ? form.analyses.flatMap(({ verbCell }) => verbCell ?? []) : [INFINITIVE];
  return cells.map((cell) => getAnalysis(reason, cell));
}

export function listBaseKeys(query: SearchQuery): string[] {
  return deinflect(query.normalized).map(({ base }) => getSearchKey(base));
}

/** Lists the words among `candidates` of which `query` is a form that only the rules know. */
export function listDerivedForms(query: SearchQuery, candidates: Candidate[]): Candidate[] {
  const candidatesByKey = groupToMap(candidates, ({ key }) => key);
  const knownWeight = Math.max(
    0,
    ...(candidatesByKey.get(query.key) ?? []).map(getCandidateWeight),
  );
  const guessesByReason = groupToMap(deinflect(query.normalized), ({ reason }) => reason);

  return [...guessesByReason].flatMap(([reason, guesses]) => {
    const bases = guesses
      .flatMap(({ base }) => candidatesByKey.get(getSearchKey(base)) ?? [])
      .filter((base) => isPlausibleBase(base, reason, knownWeight));
    const likeliestBase = maxBy(bases, getCandidateWeight);
    return bases
      .filter((base) => reason === "clitic" || base === likeliestBase)
      .map((base) => ({
        ...base,
        key: query.key,
        form: { text: query.spelling, analyses: listAnalyses(base, reason), frequency: 0 },
      }));
  });
}
