import { useLocales } from "expo-localization";

import type { Language } from "../contract/accounts";
import { resolveLanguage } from "../locales/i18n";
import { useSettingsStore } from "../stores/settings-store";

export function useInterfaceLanguage(): Language {
  const locale = useSettingsStore((state) => state.locale);
  const [deviceLocale] = useLocales();
  return resolveLanguage(locale, deviceLocale.languageCode);
}
