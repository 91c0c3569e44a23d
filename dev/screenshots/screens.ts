import type { Page } from "@playwright/test";

export type OpenScreen = (page: Page) => Promise<unknown>;

async function openSuggestions(page: Page) {
  await page.goto("/search");
  await page.getByRole("searchbox").fill("fomos");
  await page.getByRole("main").getByRole("link").first().waitFor();
}

async function openReverseResults(page: Page) {
  await page.goto("/search");
  await page.getByRole("radio", { name: "Pelo sentido" }).click();
  await page.getByRole("textbox").fill("carinho feito no cabelo");
  await page.getByRole("main").getByRole("link").first().waitFor();
}

/** The screens in each picture, from left to right. */
export const SCREENS_BY_THEME: Record<"light" | "dark", OpenScreen[]> = {
  light: [
    (page) => page.goto("/"),
    openSuggestions,
    (page) => page.goto("/word/perrengue"),
    (page) => page.goto("/word/chuva?tab=related"),
  ],
  dark: [
    openReverseResults,
    (page) => page.goto("/word/cantar?tab=inflection"),
    (page) => page.goto("/word/saudade?tab=rhymes"),
    (page) => page.goto("/moderation"),
  ],
};
