import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { RowGroup } from "../card/RowGroup";
import { AppText } from "../text/AppText";

export function TextSections({ sections }: { sections: { heading: string; body: string }[] }) {
  return (
    <RowGroup>
      {sections.map(({ heading, body }) => (
        <View key={heading} style={styles.section}>
          <AppText role="heading" aria-level={2} variant="rowTitle">
            {heading}
          </AppText>
          <AppText>{body}</AppText>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.tiny, paddingVertical: SPACING.large },
});
