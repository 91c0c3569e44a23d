import partition from "lodash/partition";
import sumBy from "lodash/sumBy";

import { getFormWeight } from "./form-weights";
import type { Form, Headword } from "./lexicon";

/** One spelling of a paradigm. `form` is null for the lemma itself. */
export type Slot = {
  token: string;
  form: Form | null;
  isVerb: boolean;
  weight: number;
  frequency: number;
  maxFrequency: number;
};

/** The spellings that a headword has as a verb, or in all its other classes. */
export type Paradigm = {
  headword: Headword;
  isVerb: boolean;
  /** The slots whose token is in the frequency list. */
  slots: Slot[];
  /** Includes the unlisted slots, whose absence is evidence that the paradigm is rare. */
  totalWeight: number;
};

export function listParadigms(
  headword: Headword,
  tokenFrequencies: Map<string, number>,
): Paradigm[] {
  function createParadigm(isVerb: boolean, forms: Form[]): Paradigm {
    const slots = [null, ...forms].map((form) => ({
      token: form?.form ?? headword.lemma,
      form,
      isVerb,
      weight: form ? getFormWeight(form.analyses) : 1,
      frequency: 0,
      maxFrequency: Infinity,
    }));
    const listedSlots = slots.filter(({ token }) => tokenFrequencies.has(token));
    return {
      headword,
      isVerb,
      slots: listedSlots,
      totalWeight: sumBy(slots, (slot) => slot.weight),
    };
  }

  const [verbForms, otherForms] = partition(headword.forms, ({ analyses }) =>
    analyses.every(({ verbCell }) => verbCell !== null),
  );
  const paradigms: Paradigm[] = [];
  if (headword.classes.includes("verbo")) {
    paradigms.push(createParadigm(true, verbForms));
  }
  if (headword.classes.some((wordClass) => wordClass !== "verbo")) {
    paradigms.push(createParadigm(false, otherForms));
  }
  return paradigms.filter(({ slots }) => slots.length > 0);
}
