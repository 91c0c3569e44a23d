import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../constants/layout";
import { useColors } from "../../hooks/useColors";
import { useConnectionStore } from "../../stores/connection-store";
import { Icon } from "../icon/Icon";
import { AppText } from "../text/AppText";

export function OfflineBanner() {
  const { t } = useTranslation();
  const colors = useColors();
  const isOffline = useConnectionStore((state) => state.isOffline);
  if (!isOffline) {
    return null;
  }
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors.ink }]}
    >
      <Icon name="offline" size={16} color="page" />
      <AppText variant="note" font="semibold" color="page">
        {t("offline")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.small,
    marginTop: SPACING.small,
    marginHorizontal: SPACING.margin,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
  },
});
