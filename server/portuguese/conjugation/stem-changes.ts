import { type Person, PERSONS } from "../../../contract/grammar";
import { buildSuffixPattern } from "../word-list";
import type { BaseParadigm, Cell } from "./paradigm";

type Scope = { present: readonly Person[]; presentSubjunctive: readonly Person[] };

type StemChange = {
  verbs: RegExp;
  scope: Scope;
  from: RegExp;
  /** One replacement for each accepted form, the preferred first. */
  to: string[];
};

const STEM_STRESSED_PERSONS: Person[] = ["1s", "2s", "3s", "3p"];
const STRESSED: Scope = {
  present: STEM_STRESSED_PERSONS,
  presentSubjunctive: STEM_STRESSED_PERSONS,
};
const BEFORE_A_OR_O: Scope = { present: ["1s"], presentSubjunctive: PERSONS };
const BEFORE_E: Scope = { present: ["2s", "3s", "3p"], presentSubjunctive: [] };
const STRESSED_AND_SUBJUNCTIVE: Scope = {
  present: STEM_STRESSED_PERSONS,
  presentSubjunctive: PERSONS,
};

const LAST_E = /e(?=[^aeio]*$)/;
const LAST_I = /i(?=[^i]*$)/;
const LAST_O = /o(?=[^o]*$)/;
const LAST_U = /u(?=[^u]*$)/;
const STEM_END = /$/;

/** Accents that only mark the stress, so the forms stay regular. The first match wins. */
export const ACCENT_CHANGES: StemChange[] = [
  {
    verbs: buildSuffixPattern(`
      [aeo]izar [^gq]uizar oibir ruinar cafeinar faiscar sanduichar ^ruidar tuitar
    `),
    scope: STRESSED,
    from: LAST_I,
    to: ["í"],
  },
  {
    verbs: buildSuffixPattern("saudar reunir iu[dvçmn]ar baular balaustrar ^reusar graudar peugar"),
    scope: STRESSED,
    from: /(?<=[aei])u/,
    to: ["ú"],
  },
  { verbs: /mobiliar$/, scope: STRESSED, from: /ili$/, to: ["íli", "ili"] },
  { verbs: /folegar$/, scope: STRESSED, from: /fol/, to: ["fól", "fol"] },
  // The 1990 agreement accepts the stress on either the stem's vowel or the u.
  { verbs: /aguar$/, scope: STRESSED, from: /agu$/, to: ["águ", "agu"] },
  { verbs: /equar$/, scope: STRESSED, from: /equ$/, to: ["équ", "equ"] },
  { verbs: /in[gq]uar$/, scope: STRESSED, from: LAST_I, to: ["í", "i"] },
  { verbs: /i[gq]uar$/, scope: STRESSED, from: LAST_I, to: ["i", "í"] },
];

/** Changes of sound in the present tenses, which make a form irregular. The first match wins. */
export const SOUND_CHANGES: StemChange[] = [
  { verbs: /ear$/, scope: STRESSED, from: STEM_END, to: ["i"] },
  {
    verbs: buildSuffixPattern("mediar ansiar incendiar ^odiar"),
    scope: STRESSED,
    from: /i$/,
    to: ["ei"],
  },
  { verbs: /air$/, scope: BEFORE_A_OR_O, from: STEM_END, to: ["i"] },
  { verbs: /[mp]edir$/, scope: BEFORE_A_OR_O, from: /d$/, to: ["ç"] },
  { verbs: /ouvir$/, scope: BEFORE_A_OR_O, from: /v$/, to: ["ç"] },
  { verbs: /perder$/, scope: BEFORE_A_OR_O, from: /d$/, to: ["c"] },
  { verbs: /valer$/, scope: BEFORE_A_OR_O, from: /l$/, to: ["lh"] },
  { verbs: /^parir$/, scope: BEFORE_A_OR_O, from: /a/, to: ["ai"] },
  {
    verbs: buildSuffixPattern("gredir prevenir denegrir cerzir"),
    scope: STRESSED_AND_SUBJUNCTIVE,
    from: LAST_E,
    to: ["i"],
  },
  { verbs: /(?:polir|sortir)$/, scope: STRESSED_AND_SUBJUNCTIVE, from: LAST_O, to: ["u"] },
  { verbs: /mergir$/, scope: BEFORE_A_OR_O, from: LAST_E, to: ["e", "i"] },
  { verbs: /e(?:[^aeiou]+|gu)ir$/, scope: BEFORE_A_OR_O, from: LAST_E, to: ["i"] },
  {
    verbs: buildSuffixPattern("cobrir dormir tossir engolir"),
    scope: BEFORE_A_OR_O,
    from: LAST_O,
    to: ["u"],
  },
  {
    verbs: buildSuffixPattern(
      "subir cudir ^(?:re)?bulir escapulir ^(?:con)?sumir cuspir entupir fugir",
    ),
    scope: BEFORE_E,
    from: LAST_U,
    to: ["o"],
  },
  { verbs: /^frigir$/, scope: BEFORE_E, from: LAST_I, to: ["e"] },
];

function changeStems(cells: Cell[], persons: readonly Person[], change: StemChange): Cell[] {
  return PERSONS.map((person, index) => {
    const cell = cells[index] ?? [];
    if (!persons.includes(person)) {
      return cell;
    }
    return cell.flatMap(({ stem, ending }) =>
      change.to.map((replacement) => ({ stem: stem.replace(change.from, replacement), ending })),
    );
  });
}

/** Applies the first of `changes` that matches `infinitive`. */
export function applyStemChange(
  paradigm: BaseParadigm,
  infinitive: string,
  changes: StemChange[],
): BaseParadigm {
  const change = changes.find(({ verbs }) => verbs.test(infinitive));
  if (!change) {
    return paradigm;
  }
  const { present, presentSubjunctive } = change.scope;
  return {
    ...paradigm,
    present: changeStems(paradigm.present, present, change),
    presentSubjunctive: changeStems(paradigm.presentSubjunctive, presentSubjunctive, change),
  };
}
