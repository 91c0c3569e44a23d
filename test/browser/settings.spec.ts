import { getCard, publishDefinition, submitDefinition } from "./support/contributions";
import { expect, expectAccessible, storeSession, test } from "./support/fixtures";

test.describe("on a device in English", () => {
  test.use({ locale: "en-GB" });

  test("acceptance check 10: menus are in English and definitions stay in Portuguese", async ({
    page,
  }) => {
    await page.goto("/settings");
    await expect(page.getByRole("radio", { name: "Automatic" })).toBeChecked();
    await expect(page.getByRole("navigation").getByRole("link")).toHaveText([
      /Home/,
      /Search/,
      /Favourites/,
      /Settings/,
    ]);
    await expectAccessible(page);

    const entry = await (await page.request.get("/api/words/cadeira")).json();
    await page.goto("/word/cadeira");
    await expect(page.getByRole("button", { name: "Add definition" })).toBeVisible();
    await expect(page.getByRole("article").getByText(entry.definitions[0].text)).toHaveAttribute(
      "lang",
      "pt-BR",
    );
  });
});

test("a member's language follows them to another device", async ({ page, createSession }) => {
  const session = await createSession();
  await storeSession(page, session);
  await page.goto("/settings");
  const updateResponse = page.waitForResponse(
    (response) => response.request().method() === "PATCH",
  );
  await page.getByRole("radio", { name: "English" }).click();
  await updateResponse;

  await page.evaluate(() => localStorage.clear());
  await storeSession(page, session);
  await page.goto("/settings");

  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
  await expectAccessible(page);
});

for (const title of ["Fontes e licenças", "Privacidade", "Regras da comunidade"]) {
  test(`About opens the page "${title}"`, async ({ page }) => {
    await page.goto("/settings");

    await page.getByRole("button", { name: title }).click();

    await expect(page.getByRole("heading", { name: title })).toBeVisible();
    await expectAccessible(page);
  });
}

test("signing out revokes the token and removes the account's data", async ({
  page,
  createSession,
}) => {
  const text = "Conselheiro das decisões deixadas para amanhã.";
  const session = await createSession();
  await submitDefinition(session, "travesseiro", text);
  await storeSession(page, session);
  await page.goto("/word/travesseiro");
  await page.getByRole("button", { name: /às favoritas/ }).click();
  await page.goto("/settings");

  await page.getByRole("button", { name: "Sair da conta" }).click();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Sair", exact: true }).click();

  const headers = { authorization: `Bearer ${session.token}` };
  await expect
    .poll(async () => (await page.request.get("/api/account", { headers })).status())
    .toBe(401);
  const storedData = await page.evaluate(() => JSON.stringify(localStorage));
  const accountValues = [session.token, session.user.id, session.user.email, text];
  expect(accountValues.filter((value) => storedData.includes(value))).toEqual([]);
});

test.describe("deleting an account", () => {
  const cases = [
    {
      outcome: "keeps its published definitions as a former member's",
      wordId: "panela",
      deletesPublished: false,
      expectedCards: [/ex-membro/],
    },
    {
      outcome: "deletes its published definitions on request",
      wordId: "espelho",
      deletesPublished: true,
      expectedCards: [],
    },
  ];

  for (const { outcome, wordId, deletesPublished, expectedCards } of cases) {
    test(`from Settings ${outcome}`, async ({ page, createSession }) => {
      const text = "Objeto que quase toda casa tem.";
      const author = await createSession();
      await publishDefinition(
        await createSession("moderator"),
        await submitDefinition(author, wordId, text),
      );
      await storeSession(page, author);
      await page.goto("/settings");

      await page.getByRole("button", { name: "Excluir a conta" }).click();
      await page
        .getByRole("checkbox", { name: "Excluir também as publicadas" })
        .setChecked(deletesPublished);
      await expectAccessible(page);
      await page.getByRole("button", { name: "Excluir minha conta" }).click();

      await expect(page.getByRole("button", { name: "Entrar" })).toBeVisible();
      await page.goto(`/word/${wordId}`);
      await expect(page.getByRole("article").first()).toBeVisible();
      await expect(getCard(page, text)).toHaveText(expectedCards);
    });
  }
});
