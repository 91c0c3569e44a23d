import { useLayoutEffect } from "react";
import { Platform } from "react-native";

import { i18n } from "../locales/i18n";
import { useInterfaceLanguage } from "./useInterfaceLanguage";

/** Keeps the interface language in step with the setting and the device language. */
export function useLanguageSync(): void {
  const language = useInterfaceLanguage();
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    if (Platform.OS === "web") {
      document.documentElement.lang = language;
    }
  }, [language]);
}
