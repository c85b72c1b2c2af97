import type { Browser } from "@playwright/test";

/** Does in Chromium what expo-print does on a phone. */
export async function printPdf(browser: Browser, html: string): Promise<Buffer> {
  const page = await browser.newPage();
  try {
    await page.setContent(html);
    return await page.pdf({ format: "A4", printBackground: true });
  } finally {
    await page.close();
  }
}
