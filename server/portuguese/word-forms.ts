import memoize from "lodash/memoize";

import type { FormAnalysis, WordClass } from "../../contract/grammar";
import { listBareForms } from "./conjugation/conjugate";
import { SUPPLETIVE_NOUN_FEMININES } from "./feminine-rules";
import { feminize, pluralize } from "./nominal-inflection";

export type AnalyzedForm = { form: string; analysis: FormAnalysis };

/** Returns the same object for equal arguments, so analyses compare by identity and share memory. */
export const getAnalysis = memoize(
  (reason: FormAnalysis["reason"], cell: FormAnalysis["verbCell"] = null): FormAnalysis => ({
    reason,
    verbCell: cell && { mood: cell.mood, tense: cell.tense, person: cell.person },
  }),
  (reason, cell) => (cell ? `${reason} ${cell.mood} ${cell.tense} ${cell.person}` : reason),
);

function listVerbForms(lemma: string): AnalyzedForm[] {
  return listBareForms(lemma).flatMap((inflection) => {
    const { form, mood } = inflection;
    const conjugatedForm = { form, analysis: getAnalysis("conjugation", inflection) };
    if (mood !== "participle") {
      return conjugatedForm;
    }
    const forms = [
      conjugatedForm,
      { form: `${form}s`, analysis: getAnalysis("plural", inflection) },
    ];
    if (form.endsWith("o")) {
      const feminine = form.replace(/o$/, "a");
      forms.push(
        { form: feminine, analysis: getAnalysis("feminine", inflection) },
        { form: `${feminine}s`, analysis: getAnalysis("feminine-plural", inflection) },
      );
    }
    return forms;
  });
}

/** Lists `feminine` and its plurals, unless it has another root than `lemma` (homem, mulher). */
export function listFeminineForms(lemma: string, feminine: string): AnalyzedForm[] {
  if (SUPPLETIVE_NOUN_FEMININES.has(lemma) || feminine[0] !== lemma[0]) {
    return [];
  }
  return [
    { form: feminine, analysis: getAnalysis("feminine") },
    ...pluralize(feminine).map((form) => ({ form, analysis: getAnalysis("feminine-plural") })),
  ];
}

/** Lists the forms that the rules give for `lemma` in `wordClass`, one item per analysis. */
export function listRuleForms(lemma: string, wordClass: WordClass): AnalyzedForm[] {
  if (wordClass === "verbo") {
    return listVerbForms(lemma);
  }
  if (wordClass !== "substantivo" && wordClass !== "adjetivo") {
    return [];
  }
  const feminine = feminize(lemma, wordClass);
  return [
    ...pluralize(lemma).map((form) => ({ form, analysis: getAnalysis("plural") })),
    ...(feminine ? listFeminineForms(lemma, feminine) : []),
  ];
}

/** Groups the distinct analyses of `forms` by form, leaving out `lemma` itself. */
export function groupAnalyses(lemma: string, forms: AnalyzedForm[]): Map<string, FormAnalysis[]> {
  const analysesByForm = new Map<string, FormAnalysis[]>();
  for (const { form, analysis } of forms) {
    const analyses = analysesByForm.get(form) ?? [];
    if (form !== lemma && !analyses.includes(analysis)) {
      analysesByForm.set(form, analyses.concat(analysis));
    }
  }
  return analysesByForm;
}
