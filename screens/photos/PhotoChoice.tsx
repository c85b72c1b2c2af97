import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { usePhotoLabel } from "./usePhotoLabel";
import { Icon, StoredImage, Touchable } from "../../components";
import { layout } from "../../constants/styles";
import { radii } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import type { Photo } from "../../types/records";

interface PhotoChoiceProps {
  photo: Photo;
  /** Makes the thumbnail a checkbox. */
  isChecked?: boolean;
  onPress(): void;
}

/** A square thumbnail to choose, as wide as its parent. */
export function PhotoChoice({ photo, isChecked, onPress }: PhotoChoiceProps): ReactElement {
  const { colors } = useTheme();
  const getPhotoLabel = usePhotoLabel();
  const markColors = {
    backgroundColor: isChecked ? colors.primary : colors.backdrop,
    borderColor: colors.onBrand,
  };
  return (
    <Touchable
      role={isChecked === undefined ? "button" : "checkbox"}
      aria-label={getPhotoLabel(photo)}
      aria-checked={isChecked}
      onPress={onPress}
    >
      <StoredImage
        scopeId={photo.projectId}
        fileRef={photo.fileRef}
        uploadState={photo.uploadState}
        variant="thumbnail"
        style={styles.image}
      />
      {isChecked !== undefined && (
        <View style={[styles.mark, layout.centered, markColors]}>
          {isChecked && <Icon name="check" size={16} color="onPrimary" />}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  image: { width: "100%", aspectRatio: 1, borderRadius: radii.tile },
  mark: {
    position: "absolute",
    top: 6,
    right: 6,
    width: 24,
    height: 24,
    borderWidth: 2,
    borderRadius: radii.full,
  },
});
