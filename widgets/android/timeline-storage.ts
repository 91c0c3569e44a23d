import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";

import { resolveLanguage } from "../../locales/i18n";
import { buildWidgetTimelines, type WidgetTimelines } from "../timeline";

// The suffix is the version of the WidgetTimelines format.
const STORAGE_KEY = "verbete.widgets.v1";

export function saveTimelines(timelines: WidgetTimelines): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(timelines));
}

/** Before the app's first launch, returns the empty state in the device's language. */
export async function loadTimelines(): Promise<WidgetTimelines> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  if (json !== null) {
    return JSON.parse(json) as WidgetTimelines;
  }
  const language = resolveLanguage("auto", getLocales()[0].languageCode);
  return buildWidgetTimelines({ language, now: new Date() });
}
