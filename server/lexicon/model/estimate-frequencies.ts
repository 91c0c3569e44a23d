import partition from "lodash/partition";
import sumBy from "lodash/sumBy";

import type { WordClass } from "../../../contract/grammar";
import { getFormWeight } from "./form-weights";
import { groupToMap } from "./group-to-map";
import type { Form, Headword } from "./lexicon";

/** The forms that a headword has as a verb, or in all its other classes. */
type Paradigm = { headword: Headword; isVerb: boolean; totalWeight: number; claims: Claim[] };

/** The part of a token's frequency that one paradigm explains. `form` is null for the lemma itself. */
type Claim = {
  token: string;
  form: Form | null;
  weight: number;
  frequency: number;
  expected: number;
  isCapped: boolean;
};

const ITERATION_COUNT = 30;
/** A form this many times as frequent as all the others together mostly belongs to another word. */
const MAX_FORM_DOMINANCE = 10;
/** About the frequency of the last token of the list. */
const MIN_LISTED_FREQUENCY = 0.3;
const CAPPED_CLASSES = new Set<WordClass>([
  "substantivo",
  "adjetivo",
  "interjeição",
  "abreviatura",
]);

function createParadigm(
  headword: Headword,
  isVerb: boolean,
  forms: Form[],
  tokenFrequencies: Map<string, number>,
): Paradigm {
  const slots = [
    { token: headword.lemma.toLowerCase(), form: null, weight: 1 },
    ...forms.map((form) => ({ token: form.form, form, weight: getFormWeight(form.analyses) })),
  ];
  const claims = slots
    .filter(({ token }) => tokenFrequencies.has(token))
    .map((slot) => ({
      ...slot,
      frequency: 0,
      expected: slot.weight,
      isCapped: slot.form !== null,
    }));
  return { headword, isVerb, totalWeight: sumBy(slots, "weight"), claims };
}

function listParadigms(headword: Headword, tokenFrequencies: Map<string, number>): Paradigm[] {
  const [verbForms, otherForms] = partition(headword.forms, ({ analyses }) =>
    analyses.every(({ verbCell }) => verbCell !== null),
  );
  const paradigms: Paradigm[] = [];
  if (headword.classes.includes("verbo")) {
    paradigms.push(createParadigm(headword, true, verbForms, tokenFrequencies));
  }
  if (headword.classes.some((wordClass) => wordClass !== "verbo")) {
    paradigms.push(createParadigm(headword, false, otherForms, tokenFrequencies));
  }
  return paradigms.filter(({ claims }) => claims.length > 0);
}

/** The list is lowercase, so a capitalized headword gets only tokens that no common word explains. */
function removeShadowedNames(paradigms: Paradigm[]): Paradigm[] {
  const [common, capitalized] = partition(
    paradigms,
    ({ headword }) => headword.lemma === headword.lemma.toLowerCase(),
  );
  const commonTokens = new Set(common.flatMap(({ claims }) => claims.map(({ token }) => token)));
  return [
    ...common,
    ...capitalized.filter(({ claims }) => claims.every(({ token }) => !commonTokens.has(token))),
  ];
}

/** Expectation-maximization: a token is shared in proportion to what each paradigm's forms predict. */
function shareTokenFrequencies(paradigms: Paradigm[], tokenFrequencies: Map<string, number>): void {
  const claimsByToken = groupToMap(
    paradigms.flatMap(({ claims }) => claims),
    ({ token }) => token,
  );
  for (const { headword, isVerb, claims } of paradigms) {
    // The noun "é" and the interjection "está" must not absorb the frequency of the verb forms.
    const isLikelyMinor =
      !isVerb && !headword.ownEntry && headword.classes.every((name) => CAPPED_CLASSES.has(name));
    for (const claim of claims) {
      claim.isCapped ||= isLikelyMinor && (claimsByToken.get(claim.token)?.length ?? 0) > 1;
    }
  }
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    for (const [token, claims] of claimsByToken) {
      const scale = (tokenFrequencies.get(token) ?? 0) / sumBy(claims, (claim) => claim.expected);
      for (const claim of claims) {
        claim.frequency = claim.expected * scale;
      }
    }
    for (const { claims, totalWeight } of paradigms) {
      capDominantForm(claims);
      const scale = sumBy(claims, (claim) => claim.frequency) / totalWeight;
      for (const claim of claims) {
        claim.expected = claim.weight * scale;
      }
    }
  }
}

function capDominantForm(claims: Claim[]): void {
  const total = sumBy(claims, (claim) => claim.frequency);
  for (const claim of claims.filter(({ isCapped }) => isCapped)) {
    const otherFrequency = total - claim.frequency + MIN_LISTED_FREQUENCY;
    claim.frequency = Math.min(claim.frequency, MAX_FORM_DOMINANCE * otherFrequency);
  }
}

/**
 * Sets `frequency` on each of `headwords` and on its forms. Returns the part of each headword's
 * frequency in which it is a verb.
 */
export function assignFrequencies(
  headwords: Headword[],
  tokenFrequencies: Map<string, number>,
): Map<Headword, number> {
  const paradigms = removeShadowedNames(
    headwords.flatMap((headword) => listParadigms(headword, tokenFrequencies)),
  );
  shareTokenFrequencies(paradigms, tokenFrequencies);

  const verbFrequencies = new Map<Headword, number>();
  for (const { headword, isVerb, claims } of paradigms) {
    const total = sumBy(claims, (claim) => claim.frequency);
    headword.frequency += total;
    if (isVerb) {
      verbFrequencies.set(headword, total);
    }
    for (const { form, frequency } of claims) {
      if (form) {
        form.frequency = frequency;
      }
    }
  }
  return verbFrequencies;
}
