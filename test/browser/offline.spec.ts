import type { Page } from "@playwright/test";

import { expect, expectAccessible, storeSession, test } from "./support/fixtures";

/** Unlike setOffline, this lets the page load, as an installed app does. */
function blockApi(page: Page) {
  return page.route("/api/**", (route) => route.abort("internetdisconnected"));
}

test("acceptance check 9: offline, a viewed word is readable under a banner and voting shows a toast", async ({
  page,
  context,
  request,
  createSession,
}) => {
  const { definitions } = await (await request.get("/api/words/janela")).json();
  await storeSession(page, await createSession());
  await page.goto("/word/janela");
  await expect(page.getByRole("main")).toContainText(definitions[0].text);
  await page.getByRole("button", { name: "Voltar" }).click();
  await page.getByRole("link", { name: "Buscar" }).click();

  await context.setOffline(true);
  await page.getByRole("link", { name: /^janela/ }).click();
  await expect(page.getByRole("alert")).toContainText("Offline");
  await page.getByRole("button", { name: "Votar a favor" }).first().click();

  await expect(page.getByRole("main")).toContainText(definitions[0].text);
  await expect(page.getByText("Você está offline.")).toBeVisible();
  await expect(page.getByTestId("score").first()).toHaveText(String(definitions[0].score));
  await expectAccessible(page);
});

test("Home shows its cached words after a cold start offline", async ({ page }) => {
  const links = page.getByRole("main").getByRole("link");
  await page.goto("/");
  await expect(links).toHaveCount(23);

  await blockApi(page);
  await page.reload();

  await expect(page.getByRole("alert")).toContainText("Offline");
  await expect(links).toHaveCount(23);
});

test("a first launch offline recovers by itself when the connection returns", async ({ page }) => {
  await blockApi(page);
  await page.goto("/");
  await expect(page.getByRole("button", { name: "Tentar de novo" })).toBeVisible();
  await expectAccessible(page);

  await page.unrouteAll();

  await expect(page.getByRole("heading", { name: "Palavra do dia" })).toBeVisible();
  await expect(page.getByRole("alert")).toBeHidden();
});
