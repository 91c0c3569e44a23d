import { chromium, type Browser, type BrowserContext } from "@playwright/test";

import type { Session } from "../../contract/accounts";
import { exitWithStartupError } from "../../server/startup-errors";
import { createApiClient } from "../../services/api-client";
import { getChromiumLaunchOptions } from "../chromium";
import { DEMO_MODERATOR } from "../server/demo-accounts";
import { readDevSettings } from "../server/dev-settings";
import { createSessionStorageItem } from "../session-storage-item";
import { SCREENS_BY_THEME, type OpenScreen } from "./screens";

const OUTPUT_DIRECTORY = "docs/screenshots";
const PHONE_VIEWPORT = { width: 390, height: 844 };
const DEVICE_SCALE_FACTOR = 2;
// Expo shows this badge whenever a file of the project changes.
const HIDDEN_REFRESH_BADGE_CSS = ".__expo_fast_refresh { display: none !important }";

const { port, appPort } = readDevSettings();
const serverUrl = `http://localhost:${port}`;
const appUrl = `http://localhost:${appPort}`;

async function assertAppIsRunning(): Promise<void> {
  try {
    await fetch(appUrl);
  } catch {
    throw new Error(
      `${appUrl} is unreachable. Start "npm run dev" with the same PORT and APP_PORT.`,
    );
  }
}

async function signInAsModerator(): Promise<Session> {
  const { email } = DEMO_MODERATOR;
  const apiClient = createApiClient(serverUrl);
  const requestContext = { token: null, language: "en" } as const;
  await apiClient.request("requestLink", { body: { email } }, requestContext);
  const mailboxResponse = await fetch(`${serverUrl}/dev/mailbox?to=${email}`);
  const [{ code }] = await mailboxResponse.json();
  return apiClient.request("verifyCode", { body: { email, code } }, requestContext);
}

function createPhoneContext(browser: Browser, colorScheme: "light" | "dark", session: Session) {
  const localStorage = [createSessionStorageItem(session)];
  return browser.newContext({
    baseURL: appUrl,
    locale: "pt-BR",
    colorScheme,
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: DEVICE_SCALE_FACTOR,
    storageState: { cookies: [], origins: [{ origin: appUrl, localStorage }] },
  });
}

async function captureScreen(context: BrowserContext, openScreen: OpenScreen): Promise<Buffer> {
  const page = await context.newPage();
  await openScreen(page);
  await page.getByRole("heading").first().waitFor();
  await page.getByRole("progressbar").first().waitFor({ state: "detached" });
  await page.waitForLoadState("networkidle");
  const image = await page.screenshot({ animations: "disabled", style: HIDDEN_REFRESH_BADGE_CSS });
  await page.close();
  return image;
}

async function writeImageRow(context: BrowserContext, images: Buffer[], outputPath: string) {
  const imageTags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString("base64")}">`,
  );
  const page = await context.newPage();
  await page.setContent(`
    <style>
      main { display: flex; gap: 24px; width: max-content; padding: 24px; background: #8c857a }
      img { width: ${PHONE_VIEWPORT.width}px; border-radius: 32px }
    </style>
    <main>${imageTags.join("")}</main>`);
  await page.getByRole("main").screenshot({ path: outputPath });
  console.log(`Wrote ${outputPath}`);
}

async function writeScreenshots(): Promise<void> {
  await assertAppIsRunning();
  const session = await signInAsModerator();
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    for (const theme of ["light", "dark"] as const) {
      const context = await createPhoneContext(browser, theme, session);
      const images = [];
      for (const openScreen of SCREENS_BY_THEME[theme]) {
        images.push(await captureScreen(context, openScreen));
      }
      await writeImageRow(context, images, `${OUTPUT_DIRECTORY}/${theme}.png`);
    }
  } finally {
    await browser.close();
  }
}

writeScreenshots().catch(exitWithStartupError);
