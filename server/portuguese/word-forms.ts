import memoize from "lodash/memoize";

import type { FormAnalysis, WordClass } from "../../contract/grammar";
import { listBareForms } from "./conjugation/conjugate";
import { SUPPLETIVE_NOUN_FEMININES } from "./feminine-rules";
import { findFeminine, listPlurals } from "./nominal-inflection";
import { buildWordPattern, parseWordMap } from "./word-list";

export type AnalyzedForm = { form: string; analysis: FormAnalysis };

const DETERMINER_FEMININES = parseWordMap(`
  algum:alguma aquele:aquela cujo:cuja esse:essa este:esta mesmo:mesma meu:minha muito:muita
  nenhum:nenhuma nosso:nossa outro:outra pouco:pouca qual:qual qualquer:qualquer quanto:quanta
  seu:sua tal:tal tanto:tanta teu:tua todo:toda um:uma vosso:vossa
`);
const ORDINAL = buildWordPattern(
  "primeiro segundo terceiro quarto quinto sexto sétimo oitavo nono décimo .+ésimo",
);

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
    ...listPlurals(feminine).map((form) => ({ form, analysis: getAnalysis("feminine-plural") })),
  ];
}

function listNominalForms(lemma: string, feminine: string | null): AnalyzedForm[] {
  return [
    ...listPlurals(lemma).map((form) => ({ form, analysis: getAnalysis("plural") })),
    ...(feminine && feminine !== lemma ? listFeminineForms(lemma, feminine) : []),
  ];
}

/** Lists the forms that the rules give for `lemma` in `wordClass`, one item per analysis. */
export function listRuleForms(lemma: string, wordClass: WordClass): AnalyzedForm[] {
  if (wordClass === "verbo") {
    return listVerbForms(lemma);
  }
  if (wordClass === "substantivo" || wordClass === "adjetivo") {
    return listNominalForms(lemma, findFeminine(lemma, wordClass));
  }
  const feminine = ORDINAL.test(lemma)
    ? findFeminine(lemma, "adjetivo")
    : DETERMINER_FEMININES.get(lemma)?.[0];
  return feminine ? listNominalForms(lemma, feminine) : [];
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
