import AxeBuilder from "@axe-core/playwright";
import { expect, test as base, type Page } from "@playwright/test";

import type { Session } from "../../../contract/accounts";
import { createDatabase, createPool, type Database } from "../../../server/database/connection";
import { insertUser } from "../../../dev/server/insert-user";
import { createSessionStorageItem } from "../../../dev/session-storage-item";
import { DATABASE_URL } from "./environment";

export { expect };

type Fixtures = {
  database: Database;
  /** Creates an account and returns its session, without the mail step. */
  createSession: (role?: "member" | "moderator") => Promise<Session>;
  consoleGuard: void;
};

export const test = base.extend<Fixtures>({
  // Playwright reads a fixture's dependencies from this pattern, even when there are none.
  // oxlint-disable-next-line no-empty-pattern
  database: async ({}, provide) => {
    const pool = createPool(DATABASE_URL);
    await provide(createDatabase(pool));
    await pool.end();
  },

  createSession: async ({ database, request }, provide) => {
    await provide(async (role = "member") => {
      const { token } = await insertUser(database, role, new Date());
      const response = await request.get("/api/account", {
        headers: { authorization: `Bearer ${token}` },
      });
      return { token, user: await response.json() };
    });
  },

  consoleGuard: [
    async ({ context }, provide) => {
      const messages: string[] = [];
      context.on("console", (message) => messages.push(message.text()));
      context.on("weberror", (webError) => messages.push(String(webError.error().stack)));
      await provide();
      // Chromium itself logs every 4xx response and failed connection.
      expect(messages.filter((text) => !text.startsWith("Failed to load resource"))).toEqual([]);
    },
    { auto: true },
  ],
});

/** Stores `session` in the browser, so that the next page load is signed in. */
export async function storeSession(page: Page, session: Session) {
  await page.goto("/api/health");
  await page.evaluate(
    ({ name, value }) => localStorage.setItem(name, value),
    createSessionStorageItem(session),
  );
}

/** Makes current and later CSS animations end at once, so that axe never measures a partial fade. */
async function finishAnimations(page: Page) {
  await page.evaluate(async () => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync("* { animation-duration: 0s !important }");
    document.adoptedStyleSheets = [styleSheet];
    // Reanimated starts an entrance one frame after mount, and shows the element in the next.
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

export async function expectAccessible(page: Page) {
  await finishAnimations(page);
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(
    violations.map(({ id, nodes }) => ({ id, elements: nodes.map(({ html }) => html) })),
  ).toEqual([]);
}
