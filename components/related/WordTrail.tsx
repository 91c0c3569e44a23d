import { router } from "expo-router";
import { Fragment, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { CARD_GAP, SPACING } from "../../constants/layout";
import { useWordTrail } from "../../hooks/useWordTrail";
import { TextButton } from "../button/TextButton";
import { Icon } from "../icon/Icon";
import { AppText, PORTUGUESE_LANGUAGE_PROPS } from "../text/AppText";

export function WordTrail({ currentLemma }: { currentLemma: string }) {
  const { t } = useTranslation("word");
  const previousLemmas = useWordTrail();
  const scrollViewRef = useRef<ScrollView>(null);
  if (previousLemmas.length === 0) {
    return null;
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
  trail: { flexGrow: 0, marginHorizontal: -SPACING.margin, marginVertical: -CARD_GAP },
  steps: { alignItems: "center", paddingHorizontal: SPACING.margin },
  step: { alignItems: "center", paddingHorizontal: SPACING.tiny, outlineOffset: -2 },
});
