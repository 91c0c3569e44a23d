import type { Page } from "@playwright/test";

import { createNumberedEntries, summarizeEntry } from "../app/fixtures";
import { expect, expectAccessible, storeSession, test } from "./support/fixtures";

const EMPTY_MESSAGE = "Nenhuma favorita ainda";

function getRows(page: Page) {
  return page.getByRole("main").getByRole("link");
}

function getRow(page: Page, lemma: string) {
  return getRows(page).filter({ has: page.getByText(lemma, { exact: true }) });
}

async function getRowTop(page: Page, lemma: string) {
  return (await getRow(page, lemma).boundingBox())!.y;
}

async function addFavourite(page: Page, lemma: string) {
  await page.goto(`/word/${lemma}`);
  await page.getByRole("button", { name: `Adicionar “${lemma}” às favoritas` }).click();
}

async function swipeRow(page: Page, lemma: string, distance: number) {
  await getRow(page, lemma).hover();
  const y = (await getRowTop(page, lemma)) + 30;
  await page.mouse.move(330, y);
  await page.mouse.down();
  await page.mouse.move(330 - distance, y, { steps: 20 });
  await page.mouse.up();
}

/** Stores the device favourites "palavra 1" (the oldest) to "palavra `count`". */
async function storeFavourites(page: Page, count: number) {
  const records = createNumberedEntries(count).map((entry, index) => {
    const addedAt = new Date(index).toISOString();
    const word = summarizeEntry(entry);
    return {
      userId: null,
      word,
      isFavourite: true,
      addedAt,
      changedAt: addedAt,
      syncState: "local",
    };
  });
  await page.goto("/api/health");
  await page.evaluate((storedRecords) => {
    for (const record of storedRecords) {
      localStorage.setItem(`verbete.favourite.v1||${record.word.id}`, JSON.stringify(record));
    }
  }, records);
}

test("acceptance check 2: a signed-out reader's favourite is listed, also after a restart", async ({
  page,
}) => {
  await page.goto("/favourites");
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
  await expectAccessible(page);

  await addFavourite(page, "saudade");
  await page.getByRole("button", { name: "Voltar" }).click();
  await page.getByRole("link", { name: "Favoritas" }).click();
  await expect(getRows(page)).toHaveText([/^saudade/]);
  await page.reload();

  await expect(getRows(page)).toHaveText([/^saudade/]);
  await expectAccessible(page);
});

test.describe("with three favourites", () => {
  test.beforeEach(async ({ page }) => {
    await storeFavourites(page, 3);
    await page.goto("/favourites");
    await expect(getRows(page)).toHaveCount(3);
  });

  test("a swipe removes a favourite", async ({ page }) => {
    await swipeRow(page, "palavra 2", 200);

    await expect(page.getByText("“palavra 2” removida")).toBeVisible();
    await expect(getRows(page)).toHaveCount(2);
    await expectAccessible(page);
  });

  test("a short swipe neither removes nor opens the word", async ({ page }) => {
    await swipeRow(page, "palavra 2", 30);

    await expect(getRows(page)).toHaveCount(3);
    await expect(page).toHaveURL("/favourites");
  });

  test("undo restores a favourite at its position", async ({ page }) => {
    const expectedTop = await getRowTop(page, "palavra 2");
    await swipeRow(page, "palavra 2", 200);

    await page.getByRole("button", { name: "Desfazer" }).click();

    await expect.poll(() => getRowTop(page, "palavra 2")).toBe(expectedTop);
  });

  test("a restored row opens its word", async ({ page }) => {
    await swipeRow(page, "palavra 2", 200);
    await page.getByRole("button", { name: "Desfazer" }).click();

    await getRow(page, "palavra 2").click();

    await expect(page).toHaveURL("/word/palavra%202");
  });

  test("edit mode removes a favourite with the keyboard", async ({ page }) => {
    await page.getByRole("button", { name: "Editar" }).press("Enter");
    await expectAccessible(page);

    await page.getByRole("button", { name: "Remover “palavra 2”" }).press("Enter");

    await expect(getRows(page)).toHaveCount(2);
  });
});

test.describe("at the end of 2,000 favourites", () => {
  test.beforeEach(async ({ page }) => {
    await storeFavourites(page, 2000);
    await page.goto("/favourites");
    await getRow(page, "palavra 2000").hover();
    await page.mouse.wheel(0, 200_000);
    await expect(getRow(page, "palavra 1")).toBeInViewport();
  });

  test("only the rows near the viewport are rendered", async ({ page }) => {
    expect(await getRows(page).count()).toBeLessThan(50);
  });

  test("Back returns to the same scroll position", async ({ page }) => {
    await getRow(page, "palavra 1").click();
    await page.getByRole("button", { name: "Voltar" }).click();

    await expect(getRow(page, "palavra 1")).toBeInViewport();
  });

  test("a filter shows its matches from the newest", async ({ page }) => {
    await page.getByRole("searchbox", { name: "Filtrar" }).fill("palavra 19");

    await expect(getRow(page, "palavra 1999")).toBeInViewport();
  });
});

test("an addition queued offline does not undo a later removal on another device", async ({
  page,
  context,
  request,
  createSession,
}) => {
  const session = await createSession();
  await storeSession(page, session);
  await page.goto("/word/saudade");
  await expect(page.getByRole("heading", { name: "saudade" })).toBeVisible();
  await context.setOffline(true);
  await page.getByRole("button", { name: "Adicionar “saudade”" }).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await request.delete("/api/favourites?wordId=saudade", {
    headers: { authorization: `Bearer ${session.token}` },
  });

  await context.setOffline(false);

  await expect(page.getByRole("button", { name: "Adicionar “saudade”" })).toBeVisible();
});

test("a device's favourites reach the account's other devices after sign-in", async ({
  page,
  browser,
  createSession,
}) => {
  const session = await createSession();
  await addFavourite(page, "saudade");
  await storeSession(page, session);
  const upload = page.waitForResponse("/api/favourites");
  await page.goto("/");
  await upload;

  const otherDevice = await browser.newPage();
  await storeSession(otherDevice, session);
  await otherDevice.goto("/favourites");

  await expect(getRows(otherDevice)).toHaveText([/^saudade/]);
  await otherDevice.close();
});
