import groupBy from "lodash/groupBy";
import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";

import { RELATED_KINDS, type WordEntry } from "../../contract/words";
import { Button } from "../button/Button";
import { Footnote } from "../card/Footnote";
import { EmptyState } from "../feedback/EmptyState";
import { RelatedGroup } from "./RelatedGroup";
import { WordTrail } from "./WordTrail";

const FIRST_RENDER_GROUP_COUNT = 2;

type RelatedTabProps = { entry: WordEntry; onOpenDefinitions: () => void };

export function RelatedTab({ entry, onOpenDefinitions }: RelatedTabProps) {
  const { t } = useTranslation("word", { keyPrefix: "related" });
  const wordsByKind = groupBy(entry.related, "kind");
  // The first render delays the screen transition, so it mounts only the top groups.
  const isFirstRender = useDeferredValue(false, true);
  const groups = RELATED_KINDS.flatMap((kind) => {
    const words = wordsByKind[kind];
    return words ? <RelatedGroup key={kind} title={t(`kinds.${kind}`)} words={words} /> : [];
  });
  return (
    <>
      <WordTrail currentLemma={entry.lemma} isFirstRender={isFirstRender} />
      {isFirstRender ? groups.slice(0, FIRST_RENDER_GROUP_COUNT) : groups}
      {groups.length > 0 && !isFirstRender && <Footnote text={t("peekHint")} />}
      {groups.length === 0 && (
        <EmptyState icon="related" title={t("emptyTitle")} message={t("emptyMessage")}>
          <Button label={t("openDefinitions")} onPress={onOpenDefinitions} />
        </EmptyState>
      )}
    </>
  );
}
