import type { Page } from "@playwright/test";

import { getCard, submitDefinition } from "./support/contributions";
import { expect, expectAccessible, storeSession, test } from "./support/fixtures";

async function writeDefinition(page: Page, wordId: string, text: string) {
  await page.goto(`/word/${wordId}`);
  await page.getByRole("button", { name: "Adicionar definição" }).click();
  await page.getByRole("textbox", { name: "Definição" }).fill(text);
}

test("acceptance check 5: a submission is pending, and hidden from others until published", async ({
  page,
  createSession,
}) => {
  const text = "Pessoa que fala mal dos outros pelas costas.";
  await storeSession(page, await createSession());
  await writeDefinition(page, "tesoura", text);
  await page.getByRole("button", { name: "Enviar" }).click();
  await expect(page.getByText(/Definição enviada/)).toBeVisible();
  await expect(page).toHaveURL("/word/tesoura");
  await page.goto("/settings");
  await page.getByRole("button", { name: "Minhas contribuições" }).click();
  await expect(getCard(page, text)).toContainText("pendente");
  await expectAccessible(page);

  const secondAccount = await createSession();
  await storeSession(page, secondAccount);
  const entryResponse = page.waitForResponse("/api/words/tesoura");
  await page.goto("/word/tesoura");
  expect(await (await entryResponse).text()).not.toContain(text);
  await expect(page.getByRole("button", { name: "Adicionar definição" })).toBeVisible();
  await expect(page.getByText(text)).toHaveCount(0);

  await storeSession(page, await createSession("moderator"));
  await page.goto("/moderation");
  await getCard(page, text).getByRole("button", { name: "Publicar" }).click();
  await expect(getCard(page, text)).toHaveCount(0);

  await storeSession(page, secondAccount);
  await page.goto("/word/tesoura");
  await expect(page.getByText(text)).toBeVisible();
});

test("acceptance check 6: a 5-character definition is blocked with a length message", async ({
  page,
  createSession,
}) => {
  await storeSession(page, await createSession());
  await writeDefinition(page, "vassoura", "varre");

  await page.getByRole("button", { name: "Enviar" }).click();

  await expect(page.getByRole("alert")).toHaveText(
    "A definição precisa ter de 10 a 1000 caracteres.",
  );
  await expect(page).toHaveURL("/definition?wordId=vassoura");
  await expectAccessible(page);
});

test("the browser's back button asks before discarding text", async ({ page, createSession }) => {
  await storeSession(page, await createSession());
  await writeDefinition(page, "vassoura", "Um rascunho");

  // page.goBack would wait for the navigation that the form cancels.
  await page.evaluate(() => history.back());
  await expect(page.getByRole("dialog")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Continuar escrevendo" }).click();
  await expect(page.getByRole("textbox", { name: "Definição" })).toHaveValue("Um rascunho");

  await page.getByRole("button", { name: "Voltar" }).click();
  await page.getByRole("button", { name: "Descartar" }).click();
  await expect(page.getByRole("button", { name: "Adicionar definição" })).toBeVisible();
  await expect(page).toHaveURL("/word/vassoura");
});

test("a member edits a proposed word's pending definition", async ({ page, createSession }) => {
  const author = await createSession();
  await submitDefinition(author, "sofazar", "Passar o dia no sofá.");
  await storeSession(page, author);
  await page.goto("/contributions");

  await page.getByRole("button", { name: "Editar" }).click();
  await page.getByRole("textbox", { name: "Definição" }).fill("Passar o domingo no sofá.");
  await page.getByRole("button", { name: "Salvar" }).click();

  await expect(getCard(page, "Passar o domingo no sofá.")).toBeVisible();
});

test("a member deletes a definition after confirming", async ({ page, createSession }) => {
  const author = await createSession();
  await submitDefinition(author, "tapete", "Gramado em ótimo estado.");
  await storeSession(page, author);
  await page.goto("/contributions");

  await page.getByRole("button", { name: "Excluir" }).click();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Excluir a definição" }).click();

  await expect(page.getByRole("heading", { name: "Nenhuma definição ainda" })).toBeVisible();
  await expectAccessible(page);
});
