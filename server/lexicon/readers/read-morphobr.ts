import type { FormAnalysis, Gender } from "../../../contract/grammar";
import { applyBrazilianAccents } from "../../portuguese/brazilian-accents";
import { parseFields, readLines } from "./read-lines";

/** `reason` is null when `form` is the lemma itself. */
export type NominalForm = [
  form: string,
  lemma: string,
  wordClass: "substantivo" | "adjetivo",
  gender: Gender,
  reason: FormAnalysis["reason"] | null,
];

const REASONS_BY_DEGREE = [
  ["DIM", "diminutive"],
  ["AUG", "augmentative"],
  ["SUPER", "superlative"],
] as const;

function getGender(features: string[]): Gender {
  if (features.includes("F")) {
    return "feminine";
  }
  return features.includes("M") ? "masculine" : "common";
}

function getReason(features: string[], isLemma: boolean): FormAnalysis["reason"] | null {
  if (isLemma) {
    return null;
  }
  const degree = REASONS_BY_DEGREE.find(([feature]) => features.includes(feature));
  return degree?.[1] ?? (features.includes("PL") ? "plural" : "feminine");
}

export async function* readMorphobr(filePath: string): AsyncGenerator<NominalForm> {
  for await (const line of readLines(filePath)) {
    const [form = "", lemma = "", category, featureList = ""] = parseFields(
      applyBrazilianAccents(line),
      /^(.+)\t([^+]+)\+([NA])(.*)$/,
    );
    const features = featureList.split("+");
    const wordClass = category === "N" ? "substantivo" : "adjetivo";
    const gender = getGender(features);
    const reason = getReason(features, form === lemma);
    const isSpellingVariant = reason === "feminine" && gender !== "feminine";
    if (!isSpellingVariant) {
      yield [form, lemma, wordClass, gender, reason];
    }
  }
}
