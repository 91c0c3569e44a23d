import { useTranslation } from "react-i18next";

import type { WordSummary } from "../../contract/word-summary";
import { Button } from "../button/Button";
import { Sheet } from "../sheet/Sheet";
import { PeekContent } from "./PeekContent";

type PeekSheetProps = { word: WordSummary; onOpenEntry: () => void; onClose: () => void };

export function PeekSheet({ word, onOpenEntry, onClose }: PeekSheetProps) {
  const { t } = useTranslation("word");
  return (
    <Sheet title={word.lemma} onClose={onClose}>
      <PeekContent word={word} />
      <Button label={t("related.openEntry")} onPress={onOpenEntry} />
    </Sheet>
  );
}
