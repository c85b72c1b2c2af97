import { randomUUID } from "node:crypto";

import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { API_URL } from "./addresses";
import { expect, test as flowTest } from "./fixtures";
import { seedDemoCompany } from "../../dev/seed";
import type { DemoCompany } from "../../dev/seed/demoCompany";

/** The rules that carry over to a phone: every control has a name, and text is legible. */
const ACCESSIBILITY_RULES = [
  "aria-command-name",
  "aria-input-field-name",
  "aria-progressbar-name",
  "aria-toggle-field-name",
  "button-name",
  "color-contrast",
  "image-alt",
  "label",
  "role-img-alt",
  "select-name",
];

/** Resolves once the page has not changed for a moment, or after a limit if it keeps animating. */
function waitUntilSettled(page: Page): Promise<void> {
  return page.evaluate(
    ({ idleMs, timeoutMs }) =>
      new Promise<void>((resolve) => {
        let idleTimer = setTimeout(resolve, idleMs);
        const observer = new MutationObserver(() => {
          clearTimeout(idleTimer);
          idleTimer = setTimeout(resolve, idleMs);
        });
        observer.observe(document.body, { subtree: true, childList: true, attributes: true });
        setTimeout(() => {
          observer.disconnect();
          resolve();
        }, timeoutMs);
      }),
    { idleMs: 350, timeoutMs: 3_000 },
  );
}

export const test = flowTest.extend<
  {
    /** Saves `screenshots/<variant>/<name>.png` and checks the screen's accessibility. */
    captureScreen: (name: string) => Promise<void>;
  },
  {
    /** Shared by the tests of a worker, which therefore must not change it on the server. */
    demo: DemoCompany;
  }
>({
  demo: [
    async ({}, provide) => provide(await seedDemoCompany(API_URL, randomUUID().slice(0, 4))),
    { scope: "worker", timeout: 300_000 },
  ],

  captureScreen: async ({ page }, provide, testInfo) => {
    await provide(async (name) => {
      await waitUntilSettled(page);
      await page.screenshot({ path: `screenshots/${testInfo.project.name}/${name}.png` });
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ iframes: false })
        .withRules(ACCESSIBILITY_RULES)
        .analyze();
      const findings = violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.any[0]?.message} ${node.html.slice(-120)}`),
      );
      expect.soft(findings, `accessibility of ${name}`).toEqual([]);
    });
  },
});

export { expect };
