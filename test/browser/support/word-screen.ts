import type { Page } from "@playwright/test";

import { expect } from "./fixtures";

export async function expectHeadword(page: Page, lemma: string) {
  await expect(page.getByRole("heading", { level: 1 })).toHaveText(lemma);
  await expect(page.getByRole("tablist")).toBeVisible();
}

/** Matches a row or a chip by its exact lemma. */
export function getWordLink(page: Page, lemma: string) {
  return page.getByRole("link").filter({ has: page.getByText(lemma, { exact: true }) });
}
