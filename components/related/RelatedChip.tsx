import compact from "lodash/compact";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { WordSummary } from "../../contract/word-summary";
import { useIsRecentWord } from "../../hooks/useRecentWords";
import { useWordNavigation } from "../../hooks/useWordNavigation";
import { playSelectionHaptic } from "../../services/haptics";
import { Chip } from "../field/Chip";
import { Icon } from "../icon/Icon";
import { AppText, PORTUGUESE_LANGUAGE_PROPS } from "../text/AppText";
import { PeekPopover } from "./PeekPopover";
import { PeekSheet } from "./PeekSheet";

export function RelatedChip({ word }: { word: WordSummary }) {
  const { t } = useTranslation(["word", "grammar"]);
  const { getLinkProps } = useWordNavigation();
  const isSeen = useIsRecentWord(word.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const linkProps = getLinkProps(word, "related");
  const slangLabel = word.isSlang && t("grammar:labels.slang");

  function openSheet() {
    playSelectionHaptic();
    setIsSheetOpen(true);
  }

  function openEntry() {
    setIsSheetOpen(false);
    linkProps.onPress();
  }

  return (
    <>
      <PeekPopover word={word}>
        <Chip
          {...linkProps}
          {...PORTUGUESE_LANGUAGE_PROPS}
          label={word.lemma}
          aria-label={compact([word.lemma, slangLabel, isSeen && t("related.seen")]).join(", ")}
          accessibilityActions={[{ name: "longpress", label: t("related.peek") }]}
          onAccessibilityAction={openSheet}
          onLongPress={openSheet}
        >
          {word.isSlang && (
            <AppText variant="note" font="italic" color="accent">
              {slangLabel}
            </AppText>
          )}
          {isSeen && <Icon name="check" size={14} color="muted" />}
        </Chip>
      </PeekPopover>
      {isSheetOpen && (
        <PeekSheet word={word} onOpenEntry={openEntry} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
