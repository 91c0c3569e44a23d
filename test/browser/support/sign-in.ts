import type { Page } from "@playwright/test";

import { expect } from "./fixtures";

/** Requests a code on the open sign-in screen and returns it. */
export async function requestCode(page: Page, email: string): Promise<string> {
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByRole("button", { name: "Enviar código" }).click();
  await expect(page.getByRole("heading", { name: "Confira seu e-mail" })).toBeVisible();
  const response = await page.request.get("/dev/mailbox", { params: { to: email } });
  const [mail] = await response.json();
  return mail.code;
}
