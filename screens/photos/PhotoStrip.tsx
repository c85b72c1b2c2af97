import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";

import { usePhotoLabel } from "./usePhotoLabel";
import { StoredImage, Touchable } from "../../components";
import { radii, spacing } from "../../constants/theme";
import type { Photo } from "../../types/records";

interface PhotoStripProps {
  photos: readonly Photo[];
  /** The side of a thumbnail. */
  size?: number;
}

/** A row of thumbnails. A tap opens the viewer, which pages through these photos only. */
export function PhotoStrip({ photos, size = 76 }: PhotoStripProps): ReactElement {
  const navigation = useNavigation();
  const getPhotoLabel = usePhotoLabel();

  function renderPhoto({ item: photo }: { item: Photo }): ReactElement {
    const { id: photoId, projectId } = photo;
    return (
      <Touchable
        aria-label={getPhotoLabel(photo)}
        onPress={() => {
          const photoIds = photos.map(({ id }) => id);
          navigation.navigate("PhotoViewer", { projectId, photoId, photoIds });
        }}
      >
        <StoredImage
          scopeId={projectId}
          fileRef={photo.fileRef}
          uploadState={photo.uploadState}
          variant="thumbnail"
          style={{ width: size, height: size, borderRadius: radii.tile }}
        />
      </Touchable>
    );
  }

  return (
    <FlatList
      horizontal
      data={photos}
      renderItem={renderPhoto}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  content: { gap: spacing.sm },
});
