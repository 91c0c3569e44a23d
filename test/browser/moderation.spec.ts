import { flagAsSpam, getCard, publishDefinition, submitDefinition } from "./support/contributions";
import { expect, expectAccessible, storeSession, test } from "./support/fixtures";

test("a new word is published under its corrected spelling", async ({ page, createSession }) => {
  const text = "Soneca tirada logo depois do almoço de domingo.";
  await submitDefinition(await createSession(), "cochilasso", text);
  await storeSession(page, await createSession("moderator"));
  await page.goto("/settings");
  await page.getByRole("button", { name: "Moderação" }).click();
  await expect(getCard(page, text)).toContainText("palavra nova");
  await expectAccessible(page);

  await getCard(page, text).getByRole("button", { name: "Corrigir a grafia" }).click();
  await page.getByRole("textbox", { name: "Grafia correta" }).fill("cochilaço");
  await expectAccessible(page);
  await page.getByRole("button", { name: "Usar esta grafia" }).click();
  await getCard(page, text).getByRole("button", { name: "Publicar" }).click();

  await expect(page.getByText("Definição de “cochilaço” publicada.")).toBeVisible();
  await page.goto("/word/cochilaço");
  await expect(getCard(page, text)).toBeVisible();
});

test("a flagged definition shows its reasons and can be hidden", async ({
  page,
  createSession,
}) => {
  const text = "Compre a sua na nossa loja.";
  const [author, moderator] = [await createSession(), await createSession("moderator")];
  const definition = await submitDefinition(author, "toalha", text);
  await publishDefinition(moderator, definition);
  await flagAsSpam(await createSession(), definition);
  await storeSession(page, moderator);
  await page.goto("/moderation");

  await page.getByRole("radio", { name: "Denunciadas" }).click();
  await expect(getCard(page, text)).toContainText("É spam · 1");
  await expectAccessible(page);
  await getCard(page, text).getByRole("button", { name: "Ocultar" }).click();

  await expect(getCard(page, text)).toHaveCount(0);
  await storeSession(page, author);
  await page.goto("/contributions");
  await expect(getCard(page, text)).toContainText("oculta");
});

test("a decision that another moderator made first is refused", async ({ page, createSession }) => {
  const text = "Pessoa que come muito e com gosto.";
  const definition = await submitDefinition(await createSession(), "garfo", text);
  await storeSession(page, await createSession("moderator"));
  await page.goto("/moderation");
  await expect(getCard(page, text)).toBeVisible();
  await publishDefinition(await createSession("moderator"), definition);

  await getCard(page, text).getByRole("button", { name: "Rejeitar" }).click();

  await expect(page.getByText(/foi editada ou já foi avaliada/)).toBeVisible();
  await expect(getCard(page, text)).toHaveCount(0);
});
