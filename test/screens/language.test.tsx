import { screen } from "expo-router/testing-library";

import { useSettingsStore } from "../../stores/settings-store";
import { device } from "../app/device";
import { renderApp } from "../app/render-app";

test.each([
  ["auto", "pt", "Página não encontrada"],
  ["auto", "en", "Page not found"],
  ["auto", "es", "Page not found"],
  ["pt", "en", "Página não encontrada"],
  ["en", "pt", "Page not found"],
] as const)(
  "with the setting %s on a device in %s, the title is %s",
  async (locale, languageCode, title) => {
    device.languageCode = languageCode;
    useSettingsStore.setState({ locale });

    await renderApp("/unknown");

    expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
  },
);
