import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { CARD_PADDING, RADIUS, SPACING } from "../../constants/layout";
import { TYPOGRAPHY } from "../../constants/typography";
import { useColors } from "../../hooks/useColors";
import { openWord } from "../../services/navigation";
import { Touchable } from "../button/Touchable";
import { AppText, PORTUGUESE_LANGUAGE_PROPS } from "../text/AppText";

const MAX_TITLE_SCALE = 1.6;

type PickCardProps = { title: string; wordId: string; children: ReactNode };

/** The link covers the card. `title` is its sibling because a link is read in a single language. */
export function PickCard({ title, wordId, children }: PickCardProps) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const titleHeight = TYPOGRAPHY.section.lineHeight * Math.min(fontScale, MAX_TITLE_SCALE);
  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      <AppText
        role="heading"
        aria-level={2}
        variant="section"
        color="muted"
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <Touchable
        role="link"
        onPress={() => openWord(wordId)}
        {...PORTUGUESE_LANGUAGE_PROPS}
        style={[styles.link, { paddingTop: CARD_PADDING + titleHeight }]}
      >
        {children}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: RADIUS.card },
  title: { position: "absolute", top: CARD_PADDING, left: CARD_PADDING },
  link: {
    flexGrow: 1,
    justifyContent: "flex-start",
    paddingHorizontal: CARD_PADDING,
    paddingBottom: SPACING.large,
    borderRadius: RADIUS.card,
  },
});
