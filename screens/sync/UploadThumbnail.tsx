import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { IconTile, StoredImage } from "../../components";
import { radii } from "../../constants/theme";
import type { QueuedUpload } from "../../types/replication";

export function UploadThumbnail({ upload }: { upload: QueuedUpload }): ReactElement {
  const { scopeId, fileRef, mime, error } = upload;
  return mime.startsWith("image/") ? (
    <StoredImage scopeId={scopeId} fileRef={fileRef} uploadState="pending" style={styles.image} />
  ) : (
    <IconTile icon="file-upload-outline" tone={error ? "error" : "primary"} />
  );
}

const styles = StyleSheet.create({
  image: { width: 40, height: 40, borderRadius: radii.tile },
});
