import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import type { TextVariant } from "../../constants/typography";
import type { OpenSource } from "../../contract/sources";
import { Touchable } from "../button/Touchable";
import { Badge } from "../card/Badge";
import { Icon } from "../icon/Icon";
import { AppText } from "../text/AppText";

/** One line with links to a source and to its licence. */
export function SourceLinks({ source, variant }: { source: OpenSource; variant: TextVariant }) {
  const { t } = useTranslation("about");
  const { title, url, licence } = source;
  return (
    <View style={styles.links}>
      <Touchable role="link" onPress={() => void Linking.openURL(url)} style={styles.titleLink}>
        <AppText variant={variant} style={styles.title}>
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
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.small,
  },
  titleLink: { flexDirection: "row", alignItems: "center", flexShrink: 1, gap: SPACING.tiny },
  title: { flexShrink: 1 },
});
