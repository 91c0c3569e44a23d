import sumBy from "lodash/sumBy";

import type { FormAnalysis, Person } from "../../../contract/grammar";

/** How often a form occurs in Brazilian speech, relative to the lemma's own spelling. */
const REASON_WEIGHTS: Record<FormAnalysis["reason"], number> = {
  conjugation: 1,
  plural: 0.3,
  feminine: 0.6,
  "feminine-plural": 0.15,
  clitic: 0.01,
  adverb: 0.01,
  diminutive: 0.005,
  augmentative: 0.001,
  superlative: 0.002,
  "old-spelling": 0.05,
  "european-spelling": 0.01,
};

const TENSE_WEIGHTS: Record<string, number> = {
  "indicative present": 0.5,
  "indicative preterite": 0.5,
  "indicative imperfect": 0.06,
  "indicative pluperfect": 0.0005,
  "indicative future": 0.04,
  "indicative conditional": 0.02,
  "subjunctive present": 0.08,
  "subjunctive imperfect": 0.02,
  "subjunctive future": 0.02,
  "imperative affirmative": 0.05,
  "imperative negative": 0.02,
  "infinitive personal": 0.03,
  "infinitive impersonal": 1,
  "gerund present": 0.25,
  "participle past": 0.2,
};

const PERSON_WEIGHTS: Record<Person, number> = {
  "1s": 0.4,
  "2s": 0.005,
  "3s": 1,
  "1p": 0.1,
  "2p": 0.0005,
  "3p": 0.2,
};

/** Returns the expected frequency of a form with `analyses`, relative to the lemma's own spelling. */
export function getFormWeight(analyses: FormAnalysis[]): number {
  return sumBy(analyses, ({ reason, verbCell }) => {
    const tenseWeight = verbCell ? TENSE_WEIGHTS[`${verbCell.mood} ${verbCell.tense}`] : 1;
    return REASON_WEIGHTS[reason] * (tenseWeight ?? 0) * PERSON_WEIGHTS[verbCell?.person ?? "3s"];
  });
}
