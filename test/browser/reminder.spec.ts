import { expect, expectAccessible, test } from "./support/fixtures";

test.describe("with permission", () => {
  test.use({ permissions: ["notifications"] });

  test.beforeEach(async ({ page }) => {
    await page.goto("/settings");
    await page.getByRole("switch", { name: "Palavra do dia" }).click();
  });

  test("the reminder and its time survive a reload", async ({ page }) => {
    await page.getByLabel("Horário").fill("21:30");

    await page.reload();

    await expect(page.getByLabel("Horário")).toHaveValue("21:30");
    await expectAccessible(page);
  });

  test("an incomplete time returns to the saved one", async ({ page }) => {
    await page.getByLabel("Horário").press("Backspace");
    await page.getByLabel("Horário").blur();

    await expect(page.getByLabel("Horário")).toHaveValue("09:00");
  });
});

test("without permission, the switch stays off and the hint appears", async ({ page, context }) => {
  await context.grantPermissions([]);
  await page.goto("/settings");

  await page.getByRole("switch", { name: "Palavra do dia" }).click();

  await expect(page.getByText(/As notificações do Verbete estão bloqueadas/)).toBeVisible();
  await expect(page.getByRole("switch", { name: "Palavra do dia" })).not.toBeChecked();
  await expectAccessible(page);
});
