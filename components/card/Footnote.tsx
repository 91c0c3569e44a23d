import { StyleSheet } from "react-native";

import { SPACING } from "../../constants/layout";
import { AppText } from "../text/AppText";

/** A note under a card, aligned with the section header. */
export function Footnote({ text }: { text: string }) {
  return (
    <AppText variant="note" color="muted" style={styles.footnote}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.tiny },
});
