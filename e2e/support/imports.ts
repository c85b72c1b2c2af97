import type { Phone } from "./phone";

export const PRICE_LIST =
  "V;050;A;20270104;EUR;Baustoffe Nord;\nA;N;K-25;Flexkleber;25 kg;Sack;2;1;2850;";

export async function chooseImportFile(phone: Phone, name: string, content: string): Promise<void> {
  const fileChooser = phone.page.waitForEvent("filechooser");
  await phone.tapButton(phone.t("imports.chooseFile"));
  await (
    await fileChooser
  ).setFiles({ name, mimeType: "text/plain", buffer: Buffer.from(content) });
}

export async function openSupplierArticles(phone: Phone): Promise<void> {
  await phone.openTab(phone.t("common.tabs.More"));
  await phone.tapRow(phone.t("more.catalog"));
  await phone.chooseMenuAction(phone.t("imports.articles.title"));
}
