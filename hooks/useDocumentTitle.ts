import { useNavigation } from "expo-router";
import { useEffect } from "react";
import { Platform } from "react-native";

/** Sets the browser tab's title while the calling screen is focused. */
export function useDocumentTitle(title: string | undefined): void {
  const navigation = useNavigation();
  useEffect(() => {
    function applyTitle() {
      if (Platform.OS === "web" && navigation.isFocused()) {
        document.title = title ? `${title} · Verbete` : "Verbete";
      }
    }
    applyTitle();
    return navigation.addListener("focus", applyTitle);
  }, [navigation, title]);
}
