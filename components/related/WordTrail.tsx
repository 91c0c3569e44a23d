import { router } from "expo-router";
import { Fragment, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { CARD_GAP, MIN_TOUCH_SIZE, SPACING } from "../../constants/layout";
import { useWordTrail } from "../../hooks/useWordTrail";
import { TextButton } from "../button/TextButton";
import { Icon } from "../icon/Icon";
import { AppText, PORTUGUESE_LANGUAGE_PROPS } from "../text/AppText";

type WordTrailProps = { currentLemma: string; isFirstRender: boolean };

/** The first render only reserves the height, so that its cost does not grow with the trail. */
export function WordTrail({ currentLemma, isFirstRender }: WordTrailProps) {
  const { t } = useTranslation("word");
  const previousLemmas = useWordTrail();
  const scrollViewRef = useRef<ScrollView>(null);
  if (previousLemmas.length === 0) {
    return null;
  }
  if (isFirstRender) {
    return <View style={styles.trail} />;
  }
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="navigation"
      aria-label={t("related.trail")}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      style={styles.trail}
      contentContainerStyle={styles.steps}
    >
      {previousLemmas.map((lemma, index) => (
        <Fragment key={index}>
          <TextButton
            {...PORTUGUESE_LANGUAGE_PROPS}
            role="link"
            variant="gloss"
            color="muted"
            label={lemma}
            onPress={() => router.dismiss(previousLemmas.length - index)}
            style={styles.step}
          />
          <Icon name="chevronRight" size={14} color="muted" />
        </Fragment>
      ))}
      <AppText isPortuguese variant="gloss" font="semibold" style={styles.step}>
        {currentLemma}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  trail: {
    flexGrow: 0,
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: -SPACING.margin,
    marginVertical: -CARD_GAP,
  },
  steps: { alignItems: "center", paddingHorizontal: SPACING.margin },
  step: { alignItems: "center", paddingHorizontal: SPACING.tiny, outlineOffset: -2 },
});
