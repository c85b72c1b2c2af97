import { expect, type Locator } from "@playwright/test";

import type { Phone } from "./phone";
import { buildFloorPlan } from "../../dev/seed/demoDocuments";

/** Taps the control that opens a picker, and picks `files` in it. */
export async function pickFiles(phone: Phone, control: Locator, files: File[]): Promise<void> {
  const payloads = await Promise.all(
    files.map(async (file) => ({
      name: file.name,
      mimeType: file.type,
      buffer: Buffer.from(await file.arrayBuffer()),
    })),
  );
  const [chooser] = await Promise.all([phone.page.waitForEvent("filechooser"), control.click()]);
  await chooser.setFiles(payloads);
}

/** Starts from the Documents tab of an owner or an office member. */
export async function uploadDocuments(phone: Phone, files: File[]): Promise<void> {
  await phone.tapButton(phone.t("documents.upload"));
  await pickFiles(phone, phone.getRow(phone.t("documents.audience.everyone")), files);
}

/** Starts from the open camera. */
export async function takePhotos(phone: Phone, photoCount: number): Promise<void> {
  await phone.page.waitForFunction(() => document.querySelector("video")?.readyState === 4);
  for (let count = 1; count <= photoCount; count += 1) {
    await phone.tapButton(phone.t("photos.take"));
    await expect(phone.getText(phone.t("photos.camera.saved", { count }))).toBeVisible();
  }
}

/** Returns the pages that the PDF viewer has rendered. Each contains its text. */
export function getRenderedPages(phone: Phone): Locator {
  return phone.page.frameLocator("iframe").locator("canvas");
}

/** Returns a PDF whose encryption dictionary rejects the empty password. */
export async function buildProtectedPdf(): Promise<File> {
  const hash = `<${"ab".repeat(32)}>`;
  const encryption = `/Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${hash} /U ${hash} >>`;
  const source = Buffer.from(await buildFloorPlan().arrayBuffer()).toString("latin1");
  const content = source.replace("/Root", `${encryption} /ID [${hash} ${hash}] /Root`);
  return new File([Buffer.from(content, "latin1")], "Vertrag.pdf", { type: "application/pdf" });
}
