import { readBlob } from "./fileStorage";
import { buildSharedFileName } from "../../domain/files";
import type { Sharing } from "../../types/device";

/** Sharing a file downloads it, and sharing a text copies it. */
export const sharing: Sharing = {
  async shareFile({ path, name, mime }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(await readBlob(path));
    link.download = buildSharedFileName(name, mime);
    link.click();
  },

  shareText: (text) => navigator.clipboard.writeText(text),
};
