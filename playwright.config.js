import { defineConfig } from "@playwright/test";
import { APP_URL, getChromiumOptions } from "./test/support/devBuild.js";

export default defineConfig({
  testDir: "test/journeys",
  outputDir: ".cache/journeys",
  globalSetup: "./test/journeys/support/globalSetup.js",
  // Each test resets the one emulated project.
  workers: 1,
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
