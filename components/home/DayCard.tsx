import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CARD_PADDING, SPACING } from "../../constants/layout";
import type { PickedWord } from "../../contract/picks";
import { useContentWidth } from "../../hooks/useContentWidth";
import { FavouriteButton } from "../favourites/FavouriteButton";
import { AppText } from "../text/AppText";
import { Headword } from "../text/Headword";
import { SyllableTiles } from "../tile/SyllableTiles";
import { PickCard } from "./PickCard";

export function DayCard({ word }: { word: PickedWord }) {
  const { t } = useTranslation("home");
  const textWidth = useContentWidth() - 2 * CARD_PADDING;
  return (
    <View>
      <PickCard title={t("wordOfTheDay")} wordId={word.id}>
        <Headword lemma={word.lemma} availableWidth={textWidth} />
        <View style={styles.details}>
          <SyllableTiles syllables={word.syllables} />
          <AppText isPortuguese variant="definition">
            {word.gloss}
          </AppText>
        </View>
      </PickCard>
      <View style={styles.favouriteButton}>
        <FavouriteButton word={word} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { marginTop: SPACING.tiny, gap: SPACING.medium },
  favouriteButton: { position: "absolute", top: SPACING.tiny, right: SPACING.small },
});
