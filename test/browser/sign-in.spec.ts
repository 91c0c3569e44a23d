import { devices, type Page } from "@playwright/test";

import { expect, expectAccessible, test } from "./support/fixtures";
import { requestCode } from "./support/sign-in";

/** Follows the link in the mail to `email`, in a new tab. */
async function openMailLink(page: Page, email: string): Promise<Page> {
  const linkPage = await page.context().newPage();
  await linkPage.goto("/dev/mailbox");
  await linkPage.getByRole("row", { name: email }).getByRole("link").click();
  await expect(linkPage.getByRole("heading", { name: "Falta só confirmar" })).toBeVisible();
  return linkPage;
}

test("a new member signs in by code and chooses a name", async ({ page }) => {
  await page.goto("/settings");
  await page.getByRole("button", { name: "Entrar" }).click();
  await expectAccessible(page);

  const code = await requestCode(page, "By-Code@Verbete.example");
  await expectAccessible(page);
  await page.getByRole("textbox", { name: "Código" }).fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await page.getByRole("textbox", { name: "Nome público" }).fill("Leitora curiosa");
  await expectAccessible(page);
  await page.getByRole("button", { name: "Salvar o nome" }).click();

  await expect(page).toHaveURL("/settings");
  await page.reload();
  await expect(page.getByText("Leitora curiosa")).toBeVisible();
  await expect(page.getByText("by-code@verbete.example")).toBeVisible();
});

test("a wrong code shows the server's refusal on the form", async ({ page }) => {
  await page.goto("/sign-in");
  const code = await requestCode(page, "wrong-code@verbete.example");

  await page.getByRole("textbox", { name: "Código" }).fill(code === "000000" ? "111111" : "000000");

  await expect(page.getByRole("alert")).toHaveText(/Código incorreto ou vencido/);
  await expectAccessible(page);
});

test("the mail's link signs in on confirmation, however often it was opened", async ({ page }) => {
  const email = "by+link@verbete.example";
  await page.goto("/sign-in");
  await requestCode(page, email);
  const linkPage = await openMailLink(page, email);
  await linkPage.reload();
  await expect(linkPage.getByText(email)).toBeVisible();
  await expectAccessible(linkPage);

  await linkPage.getByRole("button", { name: "Confirmar e entrar" }).click();
  await linkPage.getByRole("button", { name: "Agora não" }).click();

  await expect(linkPage).toHaveURL("/");
  await linkPage.getByRole("link", { name: "Ajustes" }).click();
  await expect(linkPage.getByText(email)).toBeVisible();
});

test("the tab that requested the link resumes its pending action", async ({ page }) => {
  const email = "two-tabs@verbete.example";
  await page.goto("/word/janela");
  await page.getByRole("button", { name: "Adicionar definição" }).click();
  await requestCode(page, email);

  const linkPage = await openMailLink(page, email);
  await linkPage.getByRole("button", { name: "Confirmar e entrar" }).click();
  await page.getByRole("button", { name: "Agora não" }).click();

  await expect(page).toHaveURL("/definition?wordId=janela");
});

test.describe("in a phone's browser", () => {
  test.use({ userAgent: devices["Pixel 7"].userAgent });

  test("the link offers to continue in the app", async ({ page }) => {
    const fragment = "#email=phone%2Bapp%40verbete.example&code=123456";

    await page.goto(`/sign-in${fragment}`);

    await expect(page.getByRole("link", { name: "Continuar no aplicativo" })).toHaveAttribute(
      "href",
      `verbete://sign-in${fragment}`,
    );
  });
});
