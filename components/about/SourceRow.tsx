import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { OPEN_SOURCES, type OpenSourceName } from "../../contract/sources";
import { AppText } from "../text/AppText";
import { SourceLinks } from "./SourceLinks";

export function SourceRow({ name }: { name: OpenSourceName }) {
  const { t } = useTranslation("about");
  const source = OPEN_SOURCES[name];
  return (
    <View style={styles.row}>
      <SourceLinks source={source} variant="rowTitle" />
      <AppText variant="gloss">{t(`sources.uses.${name}`)}</AppText>
      {source.credit !== source.title && (
        <AppText variant="note" color="muted">
          {source.credit}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.tiny, paddingBottom: SPACING.medium },
});
