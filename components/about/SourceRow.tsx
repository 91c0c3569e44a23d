import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { OPEN_SOURCES, type OpenSourceName } from "../../contract/sources";
import { Touchable } from "../button/Touchable";
import { Badge } from "../card/Badge";
import { Icon } from "../icon/Icon";
import { AppText } from "../text/AppText";

export function SourceRow({ name }: { name: OpenSourceName }) {
  const { t } = useTranslation("about");
  const { title, credit, url, licence } = OPEN_SOURCES[name];
  return (
    <View style={styles.row}>
      <View style={styles.links}>
        <Touchable role="link" onPress={() => void Linking.openURL(url)} style={styles.titleLink}>
          <AppText variant="rowTitle" style={styles.title}>
            {title}
          </AppText>
          <Icon name="externalLink" size={14} color="muted" />
        </Touchable>
        <Touchable
          role="link"
          aria-label={t("sources.licenceLabel", { title, licence: licence.name })}
          onPress={() => void Linking.openURL(licence.url)}
        >
          <Badge label={licence.name} color="accent" />
        </Touchable>
      </View>
      <AppText variant="gloss">{t(`sources.uses.${name}`)}</AppText>
      {credit !== title && (
        <AppText variant="note" color="muted">
          {credit}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.tiny, paddingBottom: SPACING.medium },
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.small,
  },
  titleLink: { flexDirection: "row", alignItems: "center", flexShrink: 1, gap: SPACING.tiny },
  title: { flexShrink: 1 },
});
