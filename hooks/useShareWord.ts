import { useTranslation } from "react-i18next";

import type { WordSummary } from "../contract/word-summary";
import { shareLink } from "../services/share";
import { showToast } from "../stores/toast-store";
import { useServices } from "./useServices";

export function useShareWord() {
  const { t } = useTranslation("word");
  const { webUrl } = useServices();
  return async function shareWord({ id, lemma, gloss }: WordSummary) {
    const url = `${webUrl}/word/${encodeURIComponent(id)}`;
    try {
      const outcome = await shareLink({ text: `${lemma}: ${gloss}`, url });
      if (outcome === "copied") {
        showToast(t("linkCopied"));
      }
    } catch {
      showToast(t("shareFailed"));
    }
  };
}
