import type { Page } from "@playwright/test";

import { expect, expectAccessible, test } from "./support/fixtures";
import { expectHeadword, getWordLink } from "./support/word-screen";

async function searchWord(page: Page, query: string) {
  await page.goto("/search");
  await page.getByRole("searchbox").pressSequentially(query);
}

async function openReverseMode(page: Page) {
  await page.goto("/search");
  await page.getByRole("radio", { name: "Pelo sentido" }).click();
}

test("acceptance check 1: typing acao suggests ação", async ({ page }) => {
  await searchWord(page, "acao");

  await expect(getWordLink(page, "ação")).toBeVisible();
  await expectAccessible(page);
});

const SEARCH_CASES = [
  { method: "a prefix", query: "sauda", lemma: "saudade" },
  { method: "a conjugated form", query: "viu", lemma: "ver" },
  { method: "a plural", query: "pães", lemma: "pão" },
  { method: "a feminine", query: "atriz", lemma: "ator" },
  { method: "a diminutive", query: "casinha", lemma: "casa" },
  { method: "a superlative", query: "lindíssima", lemma: "lindo" },
  { method: "a form with a pronoun", query: "fazê-lo", lemma: "fazer" },
  { method: "an old spelling", query: "idéia", lemma: "ideia" },
  { method: "a European spelling", query: "acção", lemma: "ação" },
  { method: "text with capitals and spaces", query: " Casa ", lemma: "casa" },
  { method: "a compound without its hyphen", query: "guardachuva", lemma: "guarda-chuva" },
  { method: "a misspelling", query: "caxorro", lemma: "cachorro" },
  { method: "a word of an expression", query: "cavalinho", lemma: "tirar o cavalinho da chuva" },
];

for (const { method, query, lemma } of SEARCH_CASES) {
  test(`${method} leads to its entry`, async ({ page }) => {
    await searchWord(page, query);

    await getWordLink(page, lemma).first().click();

    await expectHeadword(page, lemma);
  });
}

test("words that differ only by accent are both offered", async ({ page }) => {
  await searchWord(page, "vovo");

  await expect(getWordLink(page, "vovó").first()).toBeVisible();
  await expect(getWordLink(page, "vovô").first()).toBeVisible();
});

test("the chosen lemma of a form highlights that form", async ({ page }) => {
  await searchWord(page, "fomos");

  await getWordLink(page, "ser").click();
  await page.getByRole("tab", { name: "Conjugação" }).click();

  await expect(page.getByTestId("searched-form")).toHaveText("fomos*");
  await expectAccessible(page);
});

test("Enter opens a one-letter word", async ({ page }) => {
  await searchWord(page, "é");

  await page.keyboard.press("Enter");

  await expectHeadword(page, "ser");
});

test("a suggestion opens from the keyboard", async ({ page }) => {
  await searchWord(page, "saudade");

  await getWordLink(page, "saudade").press("Enter");

  await expectHeadword(page, "saudade");
});

test("the browser's Back returns to the typed query", async ({ page }) => {
  await searchWord(page, "sauda");
  await getWordLink(page, "saudade").click();
  await expectHeadword(page, "saudade");

  await page.goBack();

  await expect(page.getByRole("searchbox")).toHaveValue("sauda");
});

test("an unknown word opens the not-found screen", async ({ page }) => {
  await searchWord(page, "zzyxw");

  await page.keyboard.press("Enter");

  await expect(page.getByRole("heading", { level: 1 })).toHaveText("zzyxw");
  await expect(page.getByRole("button", { name: "Adicionar definição" })).toBeVisible();
  await expectAccessible(page);
});

test("the empty search lists a viewed word", async ({ page }) => {
  await searchWord(page, "saudade");
  await page.keyboard.press("Enter");
  await expectHeadword(page, "saudade");

  await page.goto("/search");

  await expect(getWordLink(page, "saudade")).toBeVisible();
  await expectAccessible(page);
});

for (const mode of ["Palavra", "Pelo sentido"]) {
  test(`every example of the mode ${mode} finds a word`, async ({ page }) => {
    await page.goto("/search");
    await page.getByRole("radio", { name: mode }).click();
    await expectAccessible(page);
    const results = page.getByTestId("search-results");

    for (const example of await results.getByRole("button").all()) {
      await example.click();
      await expect(results.getByRole("link").first()).toBeVisible();
      await page.getByRole("button", { name: "Apagar o texto" }).click();
    }
  });
}

test("a description leads to its word", async ({ page }) => {
  await openReverseMode(page);

  await page.getByRole("textbox").fill("inseto que produz mel");
  await expect(getWordLink(page, "abelha").first()).toBeVisible();
  await expectAccessible(page);
  await getWordLink(page, "abelha").first().click();

  await expectHeadword(page, "abelha");
});

test("the first letter narrows a reverse search", async ({ page }) => {
  await openReverseMode(page);
  await page.getByRole("textbox").fill("inseto");

  await page.getByRole("button", { name: "Primeira letra" }).click();
  await expectAccessible(page);
  await page.getByRole("radio", { name: "F", exact: true }).click();

  await expect(page.getByTestId("search-results").getByRole("link").first()).toHaveText(/^f/);
});

test("returning to the Search tab focuses its field", async ({ page }) => {
  await page.goto("/search");
  await page.getByRole("link", { name: "Ajustes" }).click();

  await page.getByRole("link", { name: "Buscar" }).click();

  await expect(page.getByRole("searchbox")).toBeFocused();
});
