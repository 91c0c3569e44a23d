import { defineConfig } from "@playwright/test";

import { getChromiumLaunchOptions } from "./dev/chromium";
import { BASE_URL, OUTPUT_DIRECTORY } from "./test/browser/support/environment";

export default defineConfig({
  testDir: "test/browser",
  outputDir: `${OUTPUT_DIRECTORY}/results`,
  reporter: "list",
  // All workers share one address, and so one rate limit.
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: BASE_URL,
    locale: "pt-BR",
    viewport: { width: 390, height: 844 },
    launchOptions: getChromiumLaunchOptions(),
    screenshot: "only-on-failure",
  },
  webServer: {
    command: "tsx test/browser/support/start-server.ts",
    wait: { stdout: /Listening on/ },
    timeout: 600_000,
  },
});
