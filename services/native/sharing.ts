import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import type { Sharing } from "../../types/device";

export const sharing: Sharing = {
  async shareFile({ path, name, mime }) {
    // The receiving app sees the file's name, and stored files are named by their ref.
    const namedCopy = new File(Paths.cache, name.replace(/[\\/:*?"<>|%#]/g, "_"));
    await new File(Paths.document, path).copy(namedCopy, { overwrite: true });
    await shareAsync(namedCopy.uri, { mimeType: mime, dialogTitle: name });
  },

  async shareText(message) {
    await Share.share({ message });
  },
};
