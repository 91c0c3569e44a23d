import { useNavigation } from "expo-router";
import type { ReactNode } from "react";
import { KeyboardAvoidingView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useColors } from "../../hooks/useColors";
import { useDocumentTitle } from "../../hooks/useDocumentTitle";
import { OfflineBanner } from "./OfflineBanner";

/** The root of every route: page colour, top inset, keyboard avoidance and the offline banner. */
export function Screen({
  documentTitle,
  children,
}: {
  documentTitle?: string;
  children: ReactNode;
}) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  useDocumentTitle(documentTitle);
  return (
    // Android draws edge to edge, so like iOS it does not resize the window for the keyboard.
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      // Discards the second touch of a double tap, which would open the next screen twice.
      onStartShouldSetResponderCapture={() => !navigation.isFocused()}
      style={{ flex: 1, paddingTop: insets.top, backgroundColor: colors.page }}
    >
      <OfflineBanner />
      {children}
    </KeyboardAvoidingView>
  );
}
