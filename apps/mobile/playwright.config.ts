import { execFileSync } from "node:child_process";

import { defineConfig, type PlaywrightTestConfig } from "@playwright/test";

const SERVER_URL = "http://127.0.0.1:8100";
const APP_PORT = 8181;
const SCREENSHOT_LOCALES = { en: "en-GB", de: "de-DE", ar: "ar-AE" };

function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"]).toString().trim();
}

/** Returns the address of a separate database on the PostgreSQL server of DATABASE_URL. */
function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? "postgres:///dramworth");
  url.pathname += "_e2e";
  return url.href;
}

const webServers: PlaywrightTestConfig["webServer"] = [
  {
    command: `poetry run python manage.py prepare_database && poetry run gunicorn config.wsgi --bind ${new URL(SERVER_URL).host}`,
    cwd: "../server",
    env: { DATABASE_URL: getDatabaseUrl(), DJANGO_SETTINGS_MODULE: "dev.settings" },
    url: `${SERVER_URL}/valuation`,
    timeout: 300_000,
  },
  {
    command: `npx expo export --platform web --clear && npx serve --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${APP_PORT} dist`,
    cwd: "dev",
    env: { EXPO_PUBLIC_API_URL: SERVER_URL, NO_UPDATE_CHECK: "1" },
    port: APP_PORT,
    timeout: 600_000,
  },
];

export default defineConfig({
  testDir: "e2e",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  // E2E_APP_URL selects an app that is already running, such as that of `npm run dev`.
  webServer: process.env.E2E_APP_URL ? undefined : webServers,
  use: {
    baseURL: process.env.E2E_APP_URL ?? `http://127.0.0.1:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-GB",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "e2e", testMatch: "*.spec.ts" },
    { name: "benchmark", testMatch: "*.benchmark.ts" },
    ...Object.entries(SCREENSHOT_LOCALES).map(([language, locale]) => ({
      name: `screenshots-${language}`,
      testMatch: "*.capture.ts",
      use: { locale, contextOptions: { reducedMotion: "reduce" as const } },
    })),
  ],
});
