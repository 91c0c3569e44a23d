import { insertWord } from "../server/insert-word";
import { expect, expectAccessible, test } from "./support/fixtures";
import { expectHeadword, getWordLink } from "./support/word-screen";

test("acceptance check 8: cantar shows cantamos in the present indicative", async ({ page }) => {
  await page.goto("/word/cantar");

  await page.getByRole("tab", { name: "Conjugação" }).click();

  await expect(page.getByRole("radio", { name: "Indicativo" })).toBeChecked();
  await expect(page.getByRole("group", { name: "presente", exact: true })).toContainText(
    "nóscantamos",
  );
  await expectAccessible(page);
});

test("acceptance check 8: a noun has no Inflection tab", async ({ page }) => {
  await page.goto("/word/chuva");

  await expectHeadword(page, "chuva");
  await expect(page.getByRole("tab", { name: "Conjugação" })).toHaveCount(0);
});

for (const tab of ["definitions", "related", "synonyms", "antonyms", "rhymes"]) {
  test(`the ${tab} tab is accessible`, async ({ page }) => {
    await page.goto(`/word/amor?tab=${tab}`);

    await expectHeadword(page, "amor");
    await expect(page.getByRole("progressbar")).toHaveCount(0);
    await expectAccessible(page);
  });
}

for (const wordId of ["e/ou", "olho d'água", "100%", "c#"]) {
  test(`the id ${wordId} survives a tab change and a reload`, async ({ page, database }) => {
    await insertWord(database, wordId, ["Um sentido de teste."]);
    await page.goto(`/word/${encodeURIComponent(wordId)}`);
    await page.getByRole("tab", { name: "Relacionadas" }).click();

    await page.reload();

    await expectHeadword(page, wordId);
    await expect(page.getByRole("tab", { selected: true })).toHaveText("Relacionadas");
  });
}

test("a word inside a definition opens its lemma", async ({ page }) => {
  await page.goto("/word/chuva");

  await page.getByRole("article").first().getByText("nuvens", { exact: true }).click();

  await expectHeadword(page, "nuvem");
});

test("a definition adds no tab stop before its vote buttons", async ({ page }) => {
  await page.goto("/word/chuva");

  await page.getByRole("tab").last().press("Tab");

  await expect(page.getByRole("button", { name: "Votar a favor" }).first()).toBeFocused();
});

test("sharing copies the link", async ({ page, context, baseURL }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.goto("/word/ação");

  await page.getByRole("button", { name: "Compartilhar" }).click();

  await expect(page.getByText("Link copiado.")).toBeVisible();
  const copiedText = await page.evaluate(() => navigator.clipboard.readText());
  expect(copiedText).toBe(`${baseURL}/word/a%C3%A7%C3%A3o`);
});

test("the Rhymes tab keeps keyboard focus", async ({ page }) => {
  await page.goto("/word/amor");

  await page.getByRole("tab", { name: "Rimas" }).press("Enter");

  await expect(page.getByRole("link").first()).toBeVisible();
  await expect(page.getByRole("tab", { name: "Rimas" })).toBeFocused();
});

test("Back returns to the same row of a long rhyme list", async ({ page }) => {
  const response = await page.request.get("/api/words/cantar/rhymes");
  const { lemma } = (await response.json()).words.at(-1);
  await page.goto("/word/cantar?tab=rhymes");
  await page.getByRole("link").first().hover();
  await page.mouse.wheel(0, 10_000);
  await getWordLink(page, lemma).click();
  await expectHeadword(page, lemma);

  await page.goBack();

  await expect(getWordLink(page, lemma)).toBeInViewport();
  await expect(page.getByRole("tablist")).toBeInViewport();
});

test("a desktop shows the last tab of a verb without scrolling", async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });

  await page.goto("/word/cantar");

  await expect(page.getByRole("tab", { name: "Conjugação" })).toBeInViewport({ ratio: 1 });
});
