import type { TFunction } from "i18next";

import type { WordSummary } from "../contract/word-summary";

export function abbreviateClass(
  t: TFunction<"grammar">,
  word: Pick<WordSummary, "class" | "gender">,
): string {
  return word.class === "substantivo" && word.gender
    ? t(`nounAbbreviations.${word.gender}`)
    : t(`classAbbreviations.${word.class}`);
}
