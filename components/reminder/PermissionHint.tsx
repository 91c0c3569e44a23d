import { useTranslation } from "react-i18next";
import { Linking, Platform, StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { TextButton } from "../button/TextButton";
import { AppText } from "../text/AppText";

export function PermissionHint() {
  const { t } = useTranslation("reminder");
  return (
    <View style={styles.hint}>
      <AppText role="alert" accessibilityLiveRegion="polite" variant="gloss" color="muted">
        {t("permissionHint")}
      </AppText>
      {Platform.OS !== "web" && (
        <TextButton label={t("openSystemSettings")} onPress={() => void Linking.openSettings()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { paddingVertical: SPACING.medium },
});
