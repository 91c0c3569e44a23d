import type { Page } from "@playwright/test";

import { expect, expectAccessible, test } from "./support/fixtures";
import { expectHeadword, getWordLink } from "./support/word-screen";

function getTrail(page: Page) {
  return page.getByRole("navigation", { name: "Caminho percorrido" });
}

async function walkTrail(page: Page) {
  await page.goto("/word/céu?tab=related");
  for (const lemma of ["nuvem", "chuva"]) {
    await getWordLink(page, lemma).click();
    await expectHeadword(page, lemma);
  }
}

test("the trail shows the path and jumps back to a step", async ({ page }) => {
  await walkTrail(page);
  await expect(getTrail(page).getByRole("link")).toHaveText(["céu", "nuvem"]);
  await expectAccessible(page);

  await getTrail(page).getByRole("link", { name: "céu" }).click();

  await expectHeadword(page, "céu");
  await expect(getTrail(page)).toHaveCount(0);
});

test("the browser's Back retraces the trail", async ({ page }) => {
  await walkTrail(page);

  await page.goBack();

  await expectHeadword(page, "nuvem");
  await expect(getTrail(page).getByRole("link")).toHaveText(["céu"]);
});

test("Back restores the tab and the scroll position", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto("/word/chuva");
  await page.getByRole("tab", { name: "Relacionadas" }).click();
  // The hint mounts together with the last group.
  await expect(page.getByText("Toque e segure uma palavra")).toBeAttached();
  const lastChip = page.getByRole("tabpanel").getByRole("link").last();
  await lastChip.scrollIntoViewIfNeeded();
  const expectedTop = (await page.getByRole("tabpanel").boundingBox())!.y;
  await lastChip.click();
  await expect(getTrail(page)).toBeVisible();

  await page.getByRole("button", { name: "Voltar" }).click();

  await expect(getTrail(page)).toHaveCount(0);
  await expect(page.getByRole("tab", { selected: true })).toHaveText("Relacionadas");
  expect((await page.getByRole("tabpanel").boundingBox())!.y).toBe(expectedTop);
});

test("hovering over a chip opens a peek whose heart saves the word", async ({ page }) => {
  await page.goto("/word/céu?tab=related");
  await getWordLink(page, "nuvem").hover();
  const peek = page.getByRole("dialog", { name: "nuvem" });
  await expect(peek).toContainText("substantivo feminino");
  await expectAccessible(page);

  await peek.getByRole("button", { name: "Adicionar “nuvem” às favoritas" }).click();

  await expect(peek.getByRole("button", { name: "Remover “nuvem” das favoritas" })).toBeVisible();
});

test("keyboard focus opens the peek and Escape closes it", async ({ page }) => {
  await page.goto("/word/céu?tab=related");
  await getWordLink(page, "nuvem").focus();
  await expect(page.getByRole("dialog", { name: "nuvem" })).toBeVisible();

  await page.keyboard.press("Escape");

  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a long press peeks without leaving", async ({ page }) => {
  await page.goto("/word/céu?tab=related");

  await getWordLink(page, "nuvem").click({ delay: 1000 });

  await expect(page.getByRole("button", { name: "Abrir verbete" })).toBeVisible();
  await expect(page).toHaveURL("/word/céu?tab=related");
  await expectAccessible(page);
});
