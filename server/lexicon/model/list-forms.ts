import type { FormAnalysis, Gender } from "../../../contract/grammar";
import {
  type AnalyzedForm,
  getAnalysis,
  groupAnalyses,
  listFeminineForms,
  listRuleForms,
} from "../../portuguese/word-forms";
import type { NominalForm } from "../readers/read-morphobr";
import type { WikcionarioForm } from "../readers/wikcionario/types";
import type { Form, Headword } from "./lexicon";
import { isPersonNoun } from "./word-flags";

type AttestedForm = { form: string; reason: FormAnalysis["reason"] };
type FormSources = { wikcionario: WikcionarioForm[]; morphobr: NominalForm[] };

const INFLECTION_REASONS = new Set<FormAnalysis["reason"]>([
  "plural",
  "feminine",
  "feminine-plural",
]);
const REGULAR_DEGREE = /(inh|íssim|érrim)[oa]s?$/;

function listInflectedClasses({ classes, senses }: Headword) {
  return classes.filter((wordClass) =>
    senses.some((sense) => sense.class === wordClass && !sense.isPluralOnly),
  );
}

function listMorphobrForms(headword: Headword, rows: NominalForm[]): AttestedForm[] {
  const hasFeminineForm = rows.some(([, , , , reason]) => reason === "feminine");
  return rows.flatMap(([form, , wordClass, gender, reason]) => {
    // The plural of a feminine form comes from listFeminineForms, which names it correctly.
    const isFemininePlural = hasFeminineForm && gender === "feminine" && reason === "plural";
    // MorphoBr also pairs nouns for things, such as milho and milha.
    const isFalsePair =
      reason === "feminine" && wordClass === "substantivo" && !isPersonNoun(headword);
    const isUsable =
      reason && !isFemininePlural && !isFalsePair && headword.classes.includes(wordClass);
    return isUsable ? [{ form, reason }] : [];
  });
}

function analyzeAttestedForm(lemma: string, { form, reason }: AttestedForm): AnalyzedForm[] {
  return reason === "feminine"
    ? listFeminineForms(lemma, form)
    : [{ form, analysis: getAnalysis(reason) }];
}

/**
 * Tells whether `ruleForms` already have the inflection of `attestedForm`. A source's alternative
 * to the rules is usually a typo (cãos, infieis), except for a compound, which may have two plurals.
 */
function isCoveredByRules({ form, reason }: AttestedForm, ruleForms: AnalyzedForm[]): boolean {
  const ruleReason = reason === "feminine-plural" ? "plural" : reason;
  return (
    !form.includes("-") && ruleForms.some(({ analysis }) => analysis === getAnalysis(ruleReason))
  );
}

/** Lists the forms of `headword` from our rules and from its rows in Wikcionário and MorphoBr. */
export function listForms(
  headword: Headword,
  sources: FormSources,
  headwords: Map<string, Headword>,
): Form[] {
  const { lemma } = headword;
  const ruleForms = listInflectedClasses(headword).flatMap((wordClass) =>
    listRuleForms(lemma, wordClass),
  );
  const attestedForms = [...sources.wikcionario, ...listMorphobrForms(headword, sources.morphobr)]
    .filter(({ form }) => form.toLowerCase() !== lemma.toLowerCase())
    .filter((attestedForm) => !isCoveredByRules(attestedForm, ruleForms))
    // A headword is rarely a degree or a spelling of another word: balão is not a big bala.
    .filter(
      ({ form, reason }) =>
        INFLECTION_REASONS.has(reason) || REGULAR_DEGREE.test(form) || !headwords.has(form),
    )
    .flatMap((attestedForm) => analyzeAttestedForm(lemma, attestedForm));

  const analysesByForm = groupAnalyses(lemma, ruleForms);
  for (const { form, analysis } of attestedForms) {
    if (form !== lemma && !analysesByForm.has(form)) {
      analysesByForm.set(form, [analysis]);
    }
  }
  return Array.from(analysesByForm, ([form, analyses]) => ({
    form,
    lemma,
    analyses,
    frequency: 0,
  }));
}

/** Returns a noun's gender from its MorphoBr rows, or null if they give none or several. */
export function findNounGender(morphobrRows: NominalForm[]): Gender | null {
  const [gender = null, ...otherGenders] = morphobrRows
    .filter(([, , wordClass, , reason]) => wordClass === "substantivo" && reason === null)
    .map(([, , , rowGender]) => rowGender);
  return otherGenders.length === 0 ? gender : null;
}
