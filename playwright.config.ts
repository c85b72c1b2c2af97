import { tmpdir } from "node:os";
import path from "node:path";

import { defineConfig } from "@playwright/test";

import { findChromium, getSiblingDatabaseUrl } from "./dev/scripts/environment";
import { SERVER_PYTHON } from "./dev/scripts/paths";
import { API_URL, PORTS, PREVIEW_URL } from "./e2e/support/addresses";

const STARTUP_TIMEOUT_MS = 600_000;
const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };
const TABLET = { width: 1024, height: 768 };
const DATABASE_NAME = `lotwerk_e2e_${PORTS.api}`;

/** The storage from which `dev/index.tsx` reads the text size. */
const LARGE_TEXT_STORAGE = {
  cookies: [],
  origins: [{ origin: PREVIEW_URL, localStorage: [{ name: "preview.fontScale", value: "1.3" }] }],
};

const SCREENSHOT_VARIANTS = {
  "en-light": { locale: "en-GB", colorScheme: "light", viewport: PHONE },
  "de-dark-small": { locale: "de-DE", colorScheme: "dark", viewport: SMALL_PHONE },
  "de-light": { locale: "de-DE", colorScheme: "light", viewport: PHONE },
  "de-large-text": {
    locale: "de-DE",
    colorScheme: "light",
    viewport: SMALL_PHONE,
    storageState: LARGE_TEXT_STORAGE,
  },
  "en-dark-tablet": { locale: "en-GB", colorScheme: "dark", viewport: TABLET },
} as const;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: "100%",
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE,
    locale: "en-GB",
    timezoneId: "Europe/Berlin",
    // A page that was restarted offline no longer counts as local, and must ask to reach the API.
    permissions: ["local-network-access", "camera"],
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(), args: ["--use-fake-device-for-media-stream"] },
  },
  projects: [
    { name: "flows", testDir: "e2e/flows" },
    { name: "simulation", testDir: "e2e/simulation" },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([name, use]) => ({
      name,
      testDir: "e2e/screenshots",
      use,
    })),
  ],
  webServer: [
    {
      command: `"${SERVER_PYTHON}" dev/prepare_database.py --reset && "${SERVER_PYTHON}" dev/api_server.py --host 127.0.0.1 --port ${PORTS.api} --file-directory "${path.join(tmpdir(), DATABASE_NAME)}"`,
      env: { DATABASE_URL: getSiblingDatabaseUrl(DATABASE_NAME) },
      url: `${API_URL}/health`,
      timeout: STARTUP_TIMEOUT_MS,
    },
    { command: "tsx e2e/support/servePreview.ts", url: PREVIEW_URL, timeout: STARTUP_TIMEOUT_MS },
  ],
});
