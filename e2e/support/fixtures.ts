import { type Browser, expect, type Page, test as baseTest } from "@playwright/test";

import { PRINT_URL } from "./addresses";
import { signUpOwner } from "./factories";
import { Phone } from "./phone";
import { loadTranslations, type Translate } from "./translations";
import { printPdf } from "../../dev/scripts/printPdf";
import type { ApiUser } from "../../dev/seed/apiUser";

/**
 * Chromium itself logs refused and offline requests, which many tests cause on purpose. The
 * browser build of react-native-view-shot says that it returns a data URI in place of a file.
 */
const BROWSER_LOG_PATTERN =
  /^(Failed to load resource|WebSocket connection to|Tmpfile is not implemented for web)/;

interface Fixtures {
  t: Translate;
  /** The owner of a new, empty company. */
  owner: ApiUser;
  phone: Phone;
  /** Creates another device, with its own storage and network. */
  createPhone: () => Promise<Phone>;
  secondPhone: Phone;
  /** The app's console warnings and uncaught errors. A test fails unless it ends up empty. */
  consoleProblems: string[];
}

async function preparePage(page: Page, browser: Browser, consoleProblems: string[]): Promise<void> {
  page.on("pageerror", (error) => consoleProblems.push(error.stack ?? error.message));
  page.on("console", (message) => {
    if (
      ["warning", "error"].includes(message.type()) &&
      !BROWSER_LOG_PATTERN.test(message.text())
    ) {
      consoleProblems.push(message.text());
    }
  });
  // A route answers even while the page is offline, as printing does on a phone.
  await page.route(`${PRINT_URL}/`, async (route) =>
    route.fulfill({
      contentType: "application/pdf",
      body: await printPdf(browser, route.request().postData() ?? ""),
    }),
  );
}

export const test = baseTest.extend<Fixtures>({
  t: async ({ locale }, provide) => provide(await loadTranslations(locale)),

  owner: async ({}, provide) => provide(await signUpOwner()),

  consoleProblems: async ({}, provide) => {
    const consoleProblems: string[] = [];
    await provide(consoleProblems);
    expect(consoleProblems).toEqual([]);
  },

  phone: async ({ page, browser, t, consoleProblems }, provide) => {
    await preparePage(page, browser, consoleProblems);
    await provide(new Phone(page, t));
    await page.unrouteAll({ behavior: "ignoreErrors" });
  },

  createPhone: async ({ browser, t, consoleProblems }, provide) => {
    const pages: Page[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      const page = await context.newPage();
      pages.push(page);
      await preparePage(page, browser, consoleProblems);
      return new Phone(page, t);
    });
    for (const page of pages) {
      await page.unrouteAll({ behavior: "ignoreErrors" });
      await page.context().close();
    }
  },

  secondPhone: async ({ createPhone }, provide) => provide(await createPhone()),
});

export { expect };
