import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CARD_PADDING, RADIUS, SPACING } from "../../constants/layout";
import { useColors } from "../../hooks/useColors";
import { playSelectionHaptic } from "../../services/haptics";
import { openWord } from "../../services/navigation";
import { removeFavouriteWithUndo } from "../../stores/favourite-actions";
import type { FavouriteRecord } from "../../stores/favourite-records";
import { IconButton } from "../button/IconButton";
import { WordRow } from "../word-list/WordRow";
import { SwipeToRemove } from "./SwipeToRemove";

type FavouriteRowProps = { favourite: FavouriteRecord; height: number; isEditing: boolean };

export function FavouriteRow({ favourite, height, isEditing }: FavouriteRowProps) {
  const { t } = useTranslation("favourites");
  const colors = useColors();
  const { word } = favourite;

  function removeFavourite() {
    playSelectionHaptic();
    removeFavouriteWithUndo(favourite);
  }

  return (
    <SwipeToRemove onRemove={removeFavourite}>
      {(isSwiping) => (
        <View style={[styles.card, { height, backgroundColor: colors.card }]}>
          <WordRow
            word={word}
            // A browser ends a mouse swipe with a click.
            onPress={isSwiping ? undefined : () => openWord(word.id)}
            accessibilityActions={[{ name: "remove", label: t("remove") }]}
            onAccessibilityAction={removeFavourite}
            style={styles.word}
          />
          {isEditing && (
            <IconButton
              icon="delete"
              color="negative"
              label={t("removeWord", { lemma: word.lemma })}
              onPress={removeFavourite}
              style={styles.removeButton}
            />
          )}
        </View>
      )}
    </SwipeToRemove>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", borderRadius: RADIUS.card },
  word: { flex: 1, paddingHorizontal: CARD_PADDING, borderRadius: RADIUS.card },
  removeButton: { marginLeft: -SPACING.medium, marginRight: SPACING.small },
});
