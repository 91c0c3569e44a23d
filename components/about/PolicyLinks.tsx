import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { TextButton } from "../button/TextButton";
import { AppText } from "../text/AppText";

export function PolicyLinks({ note, pages }: { note: string; pages: ("rules" | "privacy")[] }) {
  const { t } = useTranslation("about");
  return (
    <View style={styles.container}>
      <AppText variant="note" color="muted">
        {note}
      </AppText>
      <View style={styles.links}>
        {pages.map((page) => (
          <TextButton
            key={page}
            role="link"
            variant="gloss"
            label={t(`${page}.title`)}
            onPress={() => router.navigate(`/about/${page}`)}
            style={styles.link}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.tiny },
  links: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.margin },
  link: { maxWidth: "100%" },
});
