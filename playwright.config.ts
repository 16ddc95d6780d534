import { defineConfig } from "@playwright/test";

import { findChromiumPath, PHONE_VIEWPORT, TABLET_VIEWPORT } from "./e2e/support/browser";

const port = Number(process.env.E2E_PORT ?? 4173);

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: process.env.CI ? 2 : undefined,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: `http://localhost:${port}`,
    actionTimeout: 20_000,
    hasTouch: true,
    serviceWorkers: "block",
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromiumPath() }
  },
  projects: [
    { name: "phone", use: { viewport: PHONE_VIEWPORT, colorScheme: "dark" } },
    { name: "tablet", use: { viewport: TABLET_VIEWPORT, colorScheme: "light" } }
  ],
  // sirv-cli gives the variables PORT and HOST precedence over its flags.
  webServer: { command: "npm run serve:web", env: { PORT: String(port), HOST: "localhost" }, port }
});
