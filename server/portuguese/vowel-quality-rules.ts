import type { WordClass } from "../../contract/grammar";
import { buildWordPattern } from "./word-list";

export type VowelQuality = "open" | "closed";

type VowelQualityRule = {
  ending?: RegExp;
  word?: RegExp;
  wordClass?: WordClass;
  quality: VowelQuality;
};

export const VOWEL_QUALITY_RULES: VowelQualityRule[] = [
  {
    ending: buildWordPattern("er or ora oso ez eza esa e[iu].* o[iu].* oa edo"),
    quality: "closed",
  },
];
