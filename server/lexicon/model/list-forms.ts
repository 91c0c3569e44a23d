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

type AttestedForm = { form: string; reason: FormAnalysis["reason"] };

function listInflectedClasses({ classes, senses }: Headword) {
  return classes.filter((wordClass) =>
    senses.some((sense) => sense.class === wordClass && !sense.isPluralOnly),
  );
}

function listMorphobrForms({ classes }: Headword, rows: NominalForm[]): AttestedForm[] {
  const hasFeminineForm = rows.some(([, , , , reason]) => reason === "feminine");
  return rows.flatMap(([form, , wordClass, gender, reason]) => {
    // The plural of a feminine form comes from listFeminineForms, which names it correctly.
    const isFemininePlural = hasFeminineForm && gender === "feminine" && reason === "plural";
    return reason && !isFemininePlural && classes.includes(wordClass) ? [{ form, reason }] : [];
  });
}

function analyzeAttestedForm(lemma: string, { form, reason }: AttestedForm): AnalyzedForm[] {
  return reason === "feminine"
    ? listFeminineForms(lemma, form)
    : [{ form, analysis: getAnalysis(reason) }];
}

/** Lists the forms of `headword` from our rules and from its rows in Wikcionário and MorphoBr. */
export function listForms(
  headword: Headword,
  wikcionarioForms: WikcionarioForm[],
  morphobrRows: NominalForm[],
): Form[] {
  const { lemma } = headword;
  const ruleForms = listInflectedClasses(headword).flatMap((wordClass) =>
    listRuleForms(lemma, wordClass),
  );
  const analysesByForm = groupAnalyses(lemma, ruleForms);
  const attestedForms = [...wikcionarioForms, ...listMorphobrForms(headword, morphobrRows)];
  for (const { form, analysis } of attestedForms.flatMap((item) =>
    analyzeAttestedForm(lemma, item),
  )) {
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
