import { Directory, File, Paths } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

import { SHARING_DIRECTORY_NAME } from "./fileStorage";
import { buildSharedFileName } from "../../domain/files";
import type { SharedFile, Sharing } from "../../types/device";
import { StorageError } from "../apiErrors";

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/**
 * Stored files are named by their ref, but the receiving app shows the name. The copy stays in the
 * cache, because an Android app may read it after the share sheet has closed.
 */
async function createNamedCopy({ path, name, mime }: SharedFile): Promise<File> {
  try {
    const directory = new Directory(Paths.cache, SHARING_DIRECTORY_NAME);
    directory.create({ idempotent: true });
    // iOS ignores the `UTI` and `mimeType` options, and takes the type from the extension.
    const namedCopy = new File(directory, buildSharedFileName(name, mime));
    await new File(Paths.document, path).copy(namedCopy, { overwrite: true });
    return namedCopy;
  } catch (cause) {
    throw new StorageError("copying the file for sharing failed", { cause });
  }
}

function openShareSheet(namedCopy: File, { name, mime }: SharedFile): Promise<void> {
  return shareAsync(namedCopy.uri, { mimeType: mime, dialogTitle: name });
}

export const sharing: Sharing = {
  shareFile: async (file) => openShareSheet(await createNamedCopy(file), file),

  async openFile(file) {
    const namedCopy = await createNamedCopy(file);
    // The share sheet lists the apps that open a file on iOS, but not on Android.
    if (Platform.OS === "ios") {
      return openShareSheet(namedCopy, file);
    }
    // This rejects when no installed app views the type.
    await startActivityAsync("android.intent.action.VIEW", {
      data: namedCopy.contentUri,
      type: file.mime,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    }).catch(() => openShareSheet(namedCopy, file));
  },

  async shareText(message) {
    await Share.share({ message });
  },
};
