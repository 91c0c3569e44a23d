import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from "../../constants/layout";
import { useColors } from "../../hooks/useColors";
import { IconButton } from "../button/IconButton";
import { AppText } from "../text/AppText";

type SheetProps = { title: string; onClose: () => void; children: ReactNode };

/** A modal bottom sheet. It is open while it is mounted and its screen is focused. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // A widget or a reminder can open another screen, which a native modal would cover.
  const isScreenFocused = useIsFocused();
  const margins = {
    marginTop: insets.top + SPACING.medium,
    marginBottom: insets.bottom + SPACING.medium,
  };
  return (
    <Modal
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, { backgroundColor: colors.backdrop }]}
      >
        <Animated.View
          entering={FadeInDown.duration(180)}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, margins, { backgroundColor: colors.card }]}
        >
          <View style={styles.header}>
            <AppText
              role="heading"
              aria-level={2}
              variant="cardTitle"
              maxFontSizeMultiplier={1.4}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton icon="close" color="muted" label={t("close")} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </Animated.View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    justifyContent: "flex-end",
    alignItems: "center",
    paddingHorizontal: SPACING.medium,
  },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    borderRadius: RADIUS.card + SPACING.small,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    padding: SPACING.small,
    paddingLeft: SPACING.margin,
  },
  title: { flex: 1 },
  content: {
    gap: SPACING.medium,
    paddingHorizontal: SPACING.margin,
    paddingBottom: SPACING.margin,
  },
});
