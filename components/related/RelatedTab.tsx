import groupBy from "lodash/groupBy";
import { useTranslation } from "react-i18next";

import { RELATED_KINDS, type WordEntry } from "../../contract/words";
import { Button } from "../button/Button";
import { Footnote } from "../card/Footnote";
import { EmptyState } from "../feedback/EmptyState";
import { RelatedGroup } from "./RelatedGroup";
import { WordTrail } from "./WordTrail";

type RelatedTabProps = { entry: WordEntry; onOpenDefinitions: () => void };

export function RelatedTab({ entry, onOpenDefinitions }: RelatedTabProps) {
  const { t } = useTranslation("word", { keyPrefix: "related" });
  const wordsByKind = groupBy(entry.related, "kind");
  return (
    <>
      <WordTrail currentLemma={entry.lemma} />
      {RELATED_KINDS.map((kind) => {
        const words = wordsByKind[kind];
        return words && <RelatedGroup key={kind} title={t(`kinds.${kind}`)} words={words} />;
      })}
      {entry.related.length > 0 ? (
        <Footnote text={t("peekHint")} />
      ) : (
        <EmptyState icon="related" title={t("emptyTitle")} message={t("emptyMessage")}>
          <Button label={t("openDefinitions")} onPress={onOpenDefinitions} />
        </EmptyState>
      )}
    </>
  );
}
