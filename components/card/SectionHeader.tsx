import { StyleSheet, View } from "react-native";

import { CARD_GAP, MIN_TOUCH_SIZE, SPACING } from "../../constants/layout";
import { TextButton } from "../button/TextButton";
import { AppText } from "../text/AppText";

type SectionHeaderProps = { title: string; action?: { label: string; onPress: () => void } };

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <AppText role="heading" aria-level={2} variant="section" color="muted" style={styles.title}>
        {title}
      </AppText>
      {action && <TextButton variant="gloss" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.medium,
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -CARD_GAP,
    paddingHorizontal: SPACING.tiny,
  },
  title: { flex: 1 },
});
