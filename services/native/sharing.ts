import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { SHARING_DIRECTORY_NAME } from "./fileStorage";
import { buildSharedFileName } from "../../domain/files";
import type { SharedFile, Sharing } from "../../types/device";
import { StorageError } from "../apiErrors";

/** Stored files are named by their ref, but the receiving app shows the name. */
async function createNamedCopy({ path, name, mime }: SharedFile): Promise<File> {
  const directory = new Directory(Paths.cache, SHARING_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  // iOS ignores the `UTI` and `mimeType` options, and takes the type from the extension.
  const namedCopy = new File(directory, buildSharedFileName(name, mime));
  await new File(Paths.document, path).copy(namedCopy, { overwrite: true });
  return namedCopy;
}

export const sharing: Sharing = {
  async shareFile(file) {
    const { uri } = await createNamedCopy(file).catch((cause: unknown) => {
      throw new StorageError("copying the file for sharing failed", { cause });
    });
    // The copy stays in the cache, because an Android app may read it after the sheet has closed.
    await shareAsync(uri, { mimeType: file.mime, dialogTitle: file.name });
  },

  async shareText(message) {
    await Share.share({ message });
  },
};
