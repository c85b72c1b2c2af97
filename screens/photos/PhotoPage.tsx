import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { usePhotoLabel } from "./usePhotoLabel";
import { UnavailableFile, ZoomableImage } from "../../components";
import { spacing } from "../../constants/theme";
import { useStoredFile } from "../../hooks/useStoredFile";
import type { Photo } from "../../types/records";

interface PhotoPageProps {
  photo: Photo;
  pageIndex: number;
  /** The pager's position, in pages. */
  position: SharedValue<number>;
  isCurrent: boolean;
  onZoomChange(isZoomed: boolean): void;
}

/** Shows the thumbnail until the original is on the phone, and therefore also offline. */
export function PhotoPage({
  photo,
  pageIndex,
  position,
  isCurrent,
  onZoomChange,
}: PhotoPageProps): ReactElement {
  const getPhotoLabel = usePhotoLabel();
  const { width } = useWindowDimensions();
  const source = {
    scopeId: photo.projectId,
    fileRef: photo.fileRef,
    uploadState: photo.uploadState,
  };
  const thumbnail = useStoredFile({ ...source, variant: "thumbnail" });
  const uri = useStoredFile(source).file?.uri ?? thumbnail.file?.uri;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (pageIndex - position.get()) * width }],
  }));

  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, slideStyle]}>
      {uri ? (
        <ZoomableImage uri={uri} label={getPhotoLabel(photo)} onZoomChange={onZoomChange} />
      ) : (
        <View style={styles.unavailable}>
          <UnavailableFile {...thumbnail} />
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // Keeps the text clear of the pager's arrows.
  unavailable: { flex: 1, paddingHorizontal: spacing.xxl },
});
