import type { Inflection, Person } from "../../../contract/grammar";

const REFLEXIVE_PRONOUNS: Record<Person, string> = {
  "1s": "me",
  "2s": "te",
  "3s": "se",
  "1p": "nos",
  "2p": "vos",
  "3p": "se",
};

/** Adds the reflexive pronoun in its Brazilian position: "me arrependo", but "arrependa-se". */
export function attachPronoun(inflection: Inflection): Inflection {
  const { mood, tense, person, form, endingStart } = inflection;
  if (mood === "participle") {
    return inflection;
  }
  const pronoun = REFLEXIVE_PRONOUNS[person ?? "3s"];
  const isEnclitic = mood === "infinitive" || mood === "gerund" || tense === "affirmative";
  if (isEnclitic) {
    const verb = person === "1p" ? form.replace(/s$/, "") : form;
    return { ...inflection, form: `${verb}-${pronoun}` };
  }
  const prefix = `${pronoun} `;
  return { ...inflection, form: prefix + form, endingStart: prefix.length + endingStart };
}
