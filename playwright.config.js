import { defineConfig } from "@playwright/test";
import { BACKEND_INDEXES } from "./test/emulator/addresses.js";
import { getChromiumOptions } from "./test/support/chromiumOptions.js";
import { APP_URL } from "./test/support/devBuild.js";

export default defineConfig({
  testDir: "test/journeys",
  outputDir: ".cache/journeys",
  globalSetup: "./test/journeys/support/globalSetup.js",
  // Each test resets its backend, so there is one worker per backend.
  workers: BACKEND_INDEXES.length,
  fullyParallel: true,
  // The Firestore emulator can drop a write that lands while a listener is starting.
  retries: 1,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    baseURL: APP_URL,
    launchOptions: getChromiumOptions(),
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
