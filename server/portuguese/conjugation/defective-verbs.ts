import { type Person, PERSONS } from "../../../contract/grammar";
import { parseWordList } from "../word-list";
import type { BaseParadigm } from "./paradigm";

/**
 * Verbs that lack the first person of the present, and so the present subjunctive. Those limited
 * only by meaning (chover, latir, acontecer) are complete, because figurative use has every person.
 */
const DEFECTIVE_GROUPS: { presentPersons: Person[]; verbs: Set<string> }[] = [
  {
    presentPersons: ["2s", "3s", "1p", "2p", "3p"],
    verbs: new Set(
      parseWordList(`
        abolir aturdir brandir carpir colorir delinquir delir demolir descolorir exaurir extorquir
        fremir fulgir haurir retorquir ruir soer
      `),
    ),
  },
  {
    presentPersons: ["1p", "2p"],
    verbs: new Set(
      parseWordList(`
        adimplir adir aguerrir combalir comedir descomedir desflorir desprecaver embair emolir
        empedernir esbaforir espavorir falir florir foragir fornir inadimplir precaver reaver
        reflorir remir renhir ressequir transir
      `),
    ),
  },
];

export function isDefectiveVerb(infinitive: string): boolean {
  return DEFECTIVE_GROUPS.some(({ verbs }) => verbs.has(infinitive));
}

/** Empties the cells that `infinitive` lacks; the imperatives inherit the gaps. */
export function removeMissingForms(paradigm: BaseParadigm, infinitive: string): BaseParadigm {
  const group = DEFECTIVE_GROUPS.find(({ verbs }) => verbs.has(infinitive));
  if (!group) {
    return paradigm;
  }
  return {
    ...paradigm,
    present: PERSONS.map((person, index) =>
      group.presentPersons.includes(person) ? (paradigm.present[index] ?? []) : [],
    ),
    presentSubjunctive: PERSONS.map(() => []),
  };
}
