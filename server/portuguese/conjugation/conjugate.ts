import { PERSONS, type Inflection, type VerbType } from "../../../contract/grammar";
import { isDefectiveVerb, removeMissingForms } from "./defective-verbs";
import { deriveImperatives } from "./imperatives";
import { findIrregularTenses } from "./irregular-verbs";
import { type BaseParadigm, type Cell, type Paradigm, TENSES, type VerbForm } from "./paradigm";
import { listParticiples } from "./participles";
import { attachPronoun } from "./pronouns";
import { buildRegularParadigm } from "./regular-paradigms";
import { ACCENT_CHANGES, applyStemChange, SOUND_CHANGES } from "./stem-changes";

/** `prefix` is the invariable part of a hyphenated verb: "contra-" in contra-atacar. */
type Verb = { prefix: string; infinitive: string; isPronominal: boolean };

const VERB_LEMMA = /^((?:\p{Ll}+-)*)([a-zçãõ]*[aeioô]r)(-se)?$/u;
const REGULAR_INFINITIVE = /[aeiouyãõ].*[aei]r$/;

function parseVerb(lemma: string): Verb | null {
  const [, prefix = "", infinitive = "", pronoun] = VERB_LEMMA.exec(lemma.normalize("NFC")) ?? [];
  const isInfinitive =
    REGULAR_INFINITIVE.test(infinitive) || findIrregularTenses(infinitive) !== null;
  return isInfinitive ? { prefix, infinitive, isPronominal: pronoun !== undefined } : null;
}

function applyIrregularities(regularParadigm: BaseParadigm, infinitive: string): Paradigm {
  const irregularTenses = findIrregularTenses(infinitive);
  const completeParadigm = irregularTenses
    ? { ...regularParadigm, ...irregularTenses }
    : applyStemChange(regularParadigm, infinitive, SOUND_CHANGES);
  const paradigm = removeMissingForms(completeParadigm, infinitive);
  return {
    // First, so that a model's own imperative (sê, sede) overrides the derived one.
    ...deriveImperatives(paradigm),
    ...paradigm,
    participle: paradigm.participle.map((cell) => listParticiples(infinitive, cell)),
  };
}

function includesForm(cell: Cell, form: VerbForm): boolean {
  return (
    cell.includes(form) ||
    cell.some(({ stem, ending }) => stem + ending === form.stem + form.ending)
  );
}

function listInflections({ prefix, infinitive }: Verb): Inflection[] {
  const baseParadigm = applyStemChange(
    buildRegularParadigm(infinitive),
    infinitive,
    ACCENT_CHANGES,
  );
  const regularParadigm = { ...deriveImperatives(baseParadigm), ...baseParadigm };
  const paradigm = applyIrregularities(baseParadigm, infinitive);
  const inflections: Inflection[] = [];

  for (const { key, mood, tense } of TENSES) {
    const hasPersons = paradigm[key].length === PERSONS.length;
    for (const [index, cell] of paradigm[key].entries()) {
      const regularCell = regularParadigm[key][index] ?? [];
      for (const form of cell) {
        inflections.push({
          mood,
          tense,
          person: hasPersons ? (PERSONS[index] ?? null) : null,
          form: prefix + form.stem + form.ending,
          endingStart: prefix.length + form.stem.length,
          isIrregular: mood !== "infinitive" && !includesForm(regularCell, form),
        });
      }
    }
  }
  return inflections;
}

/**
 * Lists every form of `lemma`, or [] if it is not an infinitive. A cell with alternatives has a row
 * for each, the preferred first; a missing cell has no row.
 */
export function conjugateVerb(lemma: string): Inflection[] {
  const verb = parseVerb(lemma);
  if (!verb) {
    return [];
  }
  const inflections = listInflections(verb);
  return verb.isPronominal ? inflections.map(attachPronoun) : inflections;
}

/** Lists the rows of conjugateVerb without reflexive pronouns. */
export function listBareForms(lemma: string): Inflection[] {
  const verb = parseVerb(lemma);
  return verb ? listInflections(verb) : [];
}

/** As in school grammars, an irregular participle alone (pago, aberto) leaves a verb regular. */
export function classifyVerb(lemma: string): VerbType | null {
  const verb = parseVerb(lemma);
  if (!verb) {
    return null;
  }
  if (isDefectiveVerb(verb.infinitive)) {
    return "defective";
  }
  const hasIrregularForm = listInflections(verb).some(
    ({ mood, isIrregular }) => isIrregular && mood !== "participle",
  );
  return hasIrregularForm ? "irregular" : "regular";
}
