import { FLAG_COUNT_THRESHOLD } from "../../contract/limits";
import {
  flagAsSpam,
  getCard,
  listDefinitions,
  publishDefinition,
  submitDefinition,
  castUpvote,
} from "./support/contributions";
import { expect, expectAccessible, storeSession, test } from "./support/fixtures";
import { requestCode } from "./support/sign-in";

const VOTE_UP = { name: "Votar a favor" };

test("acceptance check 3: a vote raises the score and a second press removes it", async ({
  page,
  createSession,
}) => {
  const definition = (await listDefinitions("bicicleta"))[0]!;
  for (let voteCount = 0; voteCount < 3; voteCount++) {
    await castUpvote(await createSession(), definition);
  }
  await storeSession(page, await createSession());
  await page.goto("/word/bicicleta");
  const card = getCard(page, definition.text);

  await card.getByRole("button", VOTE_UP).click();
  await expect(card.getByTestId("score")).toHaveText("4");
  await expectAccessible(page);
  await card.getByRole("button", VOTE_UP).click();

  await expect(card.getByTestId("score")).toHaveText("3");
  await expect.poll(async () => (await listDefinitions("bicicleta"))[0]!.score).toBe(3);
});

test("acceptance check 4: the vote controls of an own definition are disabled", async ({
  page,
  createSession,
}) => {
  const author = await createSession();
  const definition = await submitDefinition(author, "abelha", "Pessoa que trabalha sem parar.");
  await publishDefinition(await createSession("moderator"), definition);
  await storeSession(page, author);

  await page.goto("/word/abelha");

  const card = getCard(page, definition.text);
  await expect(card.getByRole("button", VOTE_UP)).toBeDisabled();
  await expect(card.getByRole("button", { name: "Votar contra" })).toBeDisabled();
  await expectAccessible(page);
});

test("acceptance check 7: the fifth flag hides a definition", async ({
  page,
  createSession,
  database,
}) => {
  const definition = (await listDefinitions("treta"))[1]!;
  for (let flagCount = 1; flagCount < FLAG_COUNT_THRESHOLD; flagCount++) {
    await flagAsSpam(await createSession(), definition);
  }
  await storeSession(page, await createSession());
  await page.goto("/word/treta");

  await getCard(page, definition.text).getByRole("button", { name: "Denunciar definição" }).click();
  await page.getByRole("radio", { name: "Está errada" }).click();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Enviar denúncia" }).click();

  await expect(page.getByText("A definição fica oculta até ser avaliada.")).toBeVisible();
  await expect(getCard(page, definition.text)).toHaveCount(0);
  const statusQuery = database
    .selectFrom("definitions")
    .select("status")
    .where("id", "=", definition.id);
  expect(await statusQuery.execute()).toEqual([{ status: "hidden" }]);
});

test("a reader's vote is submitted after sign-in", async ({ page }) => {
  const definition = (await listDefinitions("molho"))[0]!;
  await page.goto("/word/molhos");
  const card = getCard(page, definition.text);

  await card.getByRole("button", VOTE_UP).click();
  const code = await requestCode(page, "first-vote@verbete.example");
  await page.getByRole("textbox", { name: "Código" }).fill(code);
  await page.getByRole("button", { name: "Agora não" }).click();

  await expect(card.getByRole("button", { ...VOTE_UP, pressed: true })).toBeVisible();
  await expect.poll(async () => (await listDefinitions("molho"))[0]!.score).toBe(1);
});

test("a definition that gets the highest score moves to the top", async ({
  page,
  createSession,
}) => {
  const definition = (await listDefinitions("sede"))[1]!;
  await storeSession(page, await createSession());
  await page.goto("/word/sede");

  await getCard(page, definition.text).getByRole("button", VOTE_UP).click();

  await expect(page.getByRole("article").first()).toContainText(definition.text);
  await expect(page.getByRole("article").first()).toContainText("Mais votada");
});
