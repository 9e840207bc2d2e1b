import { defineConfig } from "@playwright/test";
import which from "which";

const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

const SCREENSHOT_VARIANTS = [
  { name: "light", colorScheme: "light", viewport: PHONE_VIEWPORT },
  { name: "dark", colorScheme: "dark", viewport: PHONE_VIEWPORT },
  { name: "small", colorScheme: "light", viewport: SMALL_PHONE_VIEWPORT },
] as const;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: PHONE_VIEWPORT,
    locale: "en-US",
    timezoneId: "America/New_York",
    actionTimeout: 20_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium") },
  },
  projects: [
    { name: "e2e", testDir: "test/e2e" },
    ...SCREENSHOT_VARIANTS.map(({ name, ...options }) => ({
      name,
      testDir: "test/screenshots",
      use: { ...options, deviceScaleFactor: 2 },
    })),
  ],
});
