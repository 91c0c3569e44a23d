import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import type { Language, Locale } from "../contract/accounts";
import * as en from "./en/namespaces";
import * as pt from "./pt/namespaces";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof pt;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { pt, en } satisfies Record<Language, typeof pt>,
  lng: "pt",
  defaultNS: "common",
  initAsync: false,
  // React renders interpolated values as text.
  interpolation: { escapeValue: false },
});

export function resolveLanguage(locale: Locale, deviceLanguageCode: string | null): Language {
  if (locale !== "auto") {
    return locale;
  }
  return deviceLanguageCode === "pt" ? "pt" : "en";
}

export function getInterfaceLanguage(): Language {
  return i18n.language === "pt" ? "pt" : "en";
}
