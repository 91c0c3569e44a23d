import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { useContentWidth } from "../../hooks/useContentWidth";
import { goBack } from "../../services/navigation";
import { IconButton } from "../button/IconButton";
import { AppText } from "../text/AppText";

// The content width that the back button and the longest title need at full size.
const FULL_TITLE_MIN_WIDTH = 320;

type ScreenHeaderProps = {
  title?: string;
  /** Takes the position of `title` on a screen whose heading scrolls with its content. */
  customTitle?: ReactNode;
  hasBackButton?: boolean;
  children?: ReactNode;
};

/** `children` are the trailing controls. */
export function ScreenHeader({
  title,
  customTitle,
  hasBackButton = false,
  children,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const isCompact = useContentWidth() < FULL_TITLE_MIN_WIDTH && hasBackButton;
  return (
    <View style={styles.header}>
      {hasBackButton && (
        <IconButton icon="back" label={t("back")} onPress={goBack} style={styles.backButton} />
      )}
      <View style={styles.title}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant={isCompact ? "cardTitle" : "screenTitle"}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
        )}
        {customTitle}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 60,
    paddingHorizontal: SPACING.margin,
    paddingTop: SPACING.medium,
    paddingBottom: SPACING.tiny,
  },
  backButton: { marginLeft: -SPACING.medium },
  title: { flex: 1 },
});
