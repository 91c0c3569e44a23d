import partition from "lodash/partition";
import sortBy from "lodash/sortBy";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { Easing, LinearTransition } from "react-native-reanimated";

import { CARD_GAP } from "../../constants/layout";
import type { Definition } from "../../contract/definitions";
import type { WordEntry } from "../../contract/words";
import { useDeferredRanking } from "../../hooks/useDeferredRanking";
import { TextButton } from "../button/TextButton";
import { DefinitionCard } from "./DefinitionCard";

const COLLAPSED_DEFINITION_COUNT = 5;
const FIRST_RENDER_CARD_COUNT = 2;
const REORDER_TRANSITION = LinearTransition.duration(400).easing(Easing.bezier(0.4, 0, 0.2, 1));

/** A definition that is not yet in `orderedIds` goes last. */
function sortByIds(definitions: Definition[], orderedIds: string[]): Definition[] {
  const indexById = new Map(orderedIds.map((id, index) => [id, index]));
  return sortBy(definitions, ({ id }) => indexById.get(id) ?? Infinity);
}

type DefinitionListProps = { entry: WordEntry; isFirstRender: boolean };

export function DefinitionList({ entry, isFirstRender }: DefinitionListProps) {
  const { t } = useTranslation("word");
  const [isExpanded, setIsExpanded] = useState(false);
  const { orderedIds, leaderId } = useDeferredRanking(entry.definitions);
  const [pending, published] = partition(
    sortByIds(entry.definitions, orderedIds),
    ({ status }) => status === "pending",
  );
  const visible = isExpanded ? published : published.slice(0, COLLAPSED_DEFINITION_COUNT);
  const remainingCount = published.length - visible.length;
  const cardCount = isFirstRender ? FIRST_RENDER_CARD_COUNT : Infinity;
  return (
    <View style={styles.list}>
      {[...visible, ...pending].slice(0, cardCount).map((definition) => (
        <Animated.View key={definition.id} layout={REORDER_TRANSITION}>
          <DefinitionCard
            definition={definition}
            exampleForms={entry.exampleForms}
            hasClassBadge={entry.classes.length > 1}
            isLeader={definition.id === leaderId}
          />
        </Animated.View>
      ))}
      {remainingCount > 0 && !isFirstRender && (
        <TextButton
          label={t("definitions.showMore", { count: remainingCount })}
          onPress={() => setIsExpanded(true)}
          style={styles.showMore}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: CARD_GAP },
  showMore: { alignSelf: "center", marginVertical: -6 },
});
