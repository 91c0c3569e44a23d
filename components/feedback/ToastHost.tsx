import { useSegments } from "expo-router";
import { useEffect } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CARD_PADDING, RADIUS, SPACING, TAB_BAR_CLEARANCE } from "../../constants/layout";
import { useColors } from "../../hooks/useColors";
import { useIosAnnouncement } from "../../hooks/useIosAnnouncement";
import { dismissToast, useToastStore, type Toast } from "../../stores/toast-store";
import { Touchable } from "../button/Touchable";
import { AppText } from "../text/AppText";

const TOAST_DURATION_MS = 5000;

function ToastCard({ message, action }: Toast) {
  const colors = useColors();
  useIosAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  function runAction() {
    dismissToast();
    action?.onPress();
  }

  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      style={[styles.toast, { backgroundColor: colors.ink }]}
    >
      <AppText variant="gloss" color="page" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable role="button" onPress={runAction}>
          <AppText variant="gloss" font="semibold" color="page">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  const hasTabBar = useSegments()[0] === "(tabs)";
  const marginBottom =
    insets.bottom + (hasTabBar ? TAB_BAR_CLEARANCE + SPACING.tiny : SPACING.margin);
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View role="status" aria-live="polite" style={{ marginBottom }}>
        {toast && <ToastCard key={toast.id} {...toast} />}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: {
    justifyContent: "flex-end",
    paddingHorizontal: SPACING.margin,
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.medium,
    paddingHorizontal: CARD_PADDING,
    borderRadius: RADIUS.card,
  },
  message: { flex: 1, paddingVertical: SPACING.large },
});
