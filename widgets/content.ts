import { APP_SCHEME } from "../constants/links";
import type { Language } from "../contract/accounts";
import type { WordSummary } from "../contract/word-summary";
import { abbreviateClass } from "../locales/abbreviate-class";
import { i18n } from "../locales/i18n";
import type { WidgetKind } from "./kinds";

/** iOS stores this in a property list, so no field may hold null or undefined. */
export type WidgetContent = {
  kind: WidgetKind;
  title: string;
  /** Absent in the empty state. */
  word?: { id: string; lemma: string; classAbbreviation: string };
  /** The word's gloss, or the empty state's message. */
  body: string;
  /** The deep link that a tap opens. */
  url: string;
  accessibilityLabel: string;
};

export function createWidgetContent(
  kind: WidgetKind,
  word: WordSummary | undefined,
  language: Language,
): WidgetContent {
  const t = i18n.getFixedT(language, "widgets");
  const title = t(`${kind}.title`);
  if (!word) {
    const body = t("empty");
    return { kind, title, body, url: `${APP_SCHEME}:///`, accessibilityLabel: `${title}. ${body}` };
  }
  const classAbbreviation = abbreviateClass(i18n.getFixedT(language, "grammar"), word);
  return {
    kind,
    title,
    word: { id: word.id, lemma: word.lemma, classAbbreviation },
    body: word.gloss,
    url: `${APP_SCHEME}:///word/${encodeURIComponent(word.id)}`,
    accessibilityLabel: `${title}: ${word.lemma}. ${word.gloss}`,
  };
}
