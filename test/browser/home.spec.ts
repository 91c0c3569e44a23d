import type { Page } from "@playwright/test";

import { expect, expectAccessible, test } from "./support/fixtures";

async function openRandomWord(page: Page): Promise<string> {
  await page.getByRole("button", { name: "Palavra aleatória" }).click();
  // Only a published definition has an enabled vote button.
  await expect(page.getByRole("button", { name: "Votar a favor" }).first()).toBeEnabled();
  return page.getByRole("heading", { level: 1 }).innerText();
}

test("acceptance check 11: two taps on Random open two different words with a definition", async ({
  page,
}) => {
  await page.goto("/");

  const firstLemma = await openRandomWord(page);
  await page.getByRole("button", { name: "Voltar" }).click();
  const secondLemma = await openRandomWord(page);

  expect(secondLemma).not.toBe(firstLemma);
});

test("Home links to the three picks and the 20 latest words", async ({ page }) => {
  await page.goto("/");

  await expect(page.getByRole("main").getByRole("link")).toHaveCount(3 + 20);
  await expectAccessible(page);
});

test("the card of the day opens the word of the day", async ({ page, request }) => {
  const { day } = await (await request.get("/api/picks")).json();
  await page.goto("/");

  await page.getByRole("main").getByRole("link").first().click();

  await expect(page.getByRole("heading", { level: 1 })).toHaveText(day.lemma);
});

test("scrolling the latest words loads the second page", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("button", { name: "Ver mais" }).click();
  await expect(page.getByRole("heading", { level: 1 })).toHaveText("Recém-chegadas");
  await expectAccessible(page);
  const response = page.waitForResponse(/\/api\/latest\?cursor=/);

  await page.mouse.wheel(0, 800);

  const [firstWord] = (await (await response).json()).words;
  await expect(page.getByRole("link").filter({ hasText: firstWord.gloss })).toBeVisible();
});
