import { useLocales } from "expo-localization";
import { useLayoutEffect } from "react";
import { Platform } from "react-native";

import { i18n, resolveLanguage } from "../locales/i18n";
import { useSettingsStore } from "../stores/settings-store";

/** Keeps the interface language in step with the setting and the device language. */
export function useLanguageSync(): void {
  const locale = useSettingsStore((state) => state.locale);
  const [deviceLocale] = useLocales();
  const language = resolveLanguage(locale, deviceLocale.languageCode);
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    if (Platform.OS === "web") {
      document.documentElement.lang = language;
    }
  }, [language]);
}
