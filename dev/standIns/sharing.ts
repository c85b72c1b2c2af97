import { readBlob } from "./fileStorage";
import { buildSharedFileName } from "../../domain/files";
import type { SharedFile, Sharing } from "../../types/device";

async function downloadFile({ path, name, mime }: SharedFile): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(await readBlob(path));
  link.download = buildSharedFileName(name, mime);
  link.click();
}

/** Sharing or opening a file downloads it, and sharing a text copies it. */
export const sharing: Sharing = {
  shareFile: downloadFile,
  openFile: downloadFile,
  shareText: (text) => navigator.clipboard.writeText(text),
};
