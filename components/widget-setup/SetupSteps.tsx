import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { RowGroup } from "../card/RowGroup";
import { AppText } from "../text/AppText";

const STEPS = ["hold", Platform.OS === "ios" ? "findOnIos" : "find", "drag"] as const;

export function SetupSteps() {
  const { t } = useTranslation("widgets");
  return (
    <RowGroup>
      {STEPS.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <AppText variant="rowTitle" color="accent">
            {index + 1}
          </AppText>
          <AppText style={styles.text}>{t(`steps.${step}`)}</AppText>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: "row",
    alignItems: "baseline",
    gap: SPACING.medium,
    paddingVertical: SPACING.medium,
  },
  text: { flex: 1 },
});
