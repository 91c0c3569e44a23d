import type { Page } from "@playwright/test";

import { createWidgetContent } from "../../widgets/content";
import { buildWidgetTimelines, getCurrentContent } from "../../widgets/timeline";
import { expect, expectAccessible, test } from "./support/fixtures";

/** The web app has the same routes as the verbete: scheme. */
async function openDeepLink(page: Page, url: string) {
  await page.goto(new URL(url).pathname);
}

test("acceptance check 12: the daily widget's link opens today's word", async ({ page }) => {
  const picks = await (await page.request.get("/api/picks")).json();
  const now = new Date();
  const { day } = buildWidgetTimelines({ picks, language: "pt", now });

  await openDeepLink(page, getCurrentContent(day, now).url);

  await expect(page.getByRole("heading", { name: picks.day.lemma, exact: true })).toBeVisible();
});

test("a widget's link opens a word with accents", async ({ page }) => {
  const word = await (await page.request.get("/api/words/ação")).json();

  await openDeepLink(page, createWidgetContent("random", word, "pt").url);

  await expect(page.getByRole("heading", { name: "ação", exact: true })).toBeVisible();
});

test("Widget setup previews today's word", async ({ page }) => {
  const picks = await (await page.request.get("/api/picks")).json();
  await page.goto("/settings");

  await page.getByRole("button", { name: "Widgets" }).click();

  await expect(page.getByRole("link", { name: /^Palavra do dia/ })).toContainText(picks.day.lemma);
  await expectAccessible(page);
});

test("offline with nothing cached, the previews show the empty state", async ({ page }) => {
  await page.route("**/api/**", (route) => route.abort());

  await page.goto("/widgets");

  await expect(page.getByText("Abra o app para carregar as palavras.")).toHaveCount(2);
  await expectAccessible(page);
});
