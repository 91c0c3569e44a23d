import { Stack } from "expo-router";
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router/react-navigation";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, useColorScheme, View } from "react-native";

import { MAX_CONTENT_WIDTH } from "../../constants/layout";
import { useColors } from "../../hooks/useColors";
import { useInitialHistoryEntry } from "../../hooks/useInitialHistoryEntry";
import { useReminderTaps } from "../../hooks/useReminderTaps";
import { ToastHost } from "../feedback/ToastHost";
import { CrashScreen } from "../screen/CrashScreen";

export function AppStack() {
  const colors = useColors();
  const baseTheme = useColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  useInitialHistoryEntry();
  useReminderTaps();
  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      <View style={[styles.page, { backgroundColor: colors.page }]}>
        <View style={styles.column}>
          <Stack
            unstable_screenErrorBoundary={CrashScreen}
            screenOptions={{ headerShown: false }}
          />
          <ToastHost />
        </View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: "center" },
  column: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH },
});
