import { getDocumentAsync } from "expo-document-picker";

import { runExternalActivity } from "./externalActivity";
import { OPAQUE_MIME } from "../domain/files";

interface PickedFile {
  /** A temporary file. */
  uri: string;
  name: string;
  mime: string;
}

/** Resolves to an empty list when the user cancels. */
export async function pickFiles(): Promise<PickedFile[]> {
  const { assets } = await runExternalActivity(() =>
    getDocumentAsync({ multiple: true, base64: false }),
  );
  return (assets ?? []).map(({ uri, name, mimeType }) => ({
    uri,
    name,
    mime: mimeType || OPAQUE_MIME,
  }));
}
