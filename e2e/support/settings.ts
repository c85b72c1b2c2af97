import type { Phone } from "./phone";

/** Opens Settings from any tab, and then each of `rowTexts` in turn. */
export async function openSettings(phone: Phone, ...rowTexts: string[]): Promise<void> {
  await phone.openTab(phone.t("common.tabs.More"));
  for (const text of [phone.t("more.settings"), ...rowTexts]) {
    await phone.tapRow(text);
  }
}

/** Enables the app lock and restarts. The preview's stand-in prompts with a browser dialog. */
export async function restartLocked(phone: Phone): Promise<void> {
  phone.page.once("dialog", (dialog) => dialog.accept());
  await openSettings(phone, phone.t("appLock.title"));
  await phone.page.getByRole("switch", { name: phone.t("appLock.title"), checked: true }).waitFor();
  const prompt = phone.page.waitForEvent("dialog").then((dialog) => dialog.dismiss());
  await Promise.all([prompt, phone.restartApp()]);
}
