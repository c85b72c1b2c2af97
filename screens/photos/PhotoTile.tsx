import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { usePhotoLabel } from "./usePhotoLabel";
import { Icon, StatusChip, StoredImage, Touchable, UploadStatusChip } from "../../components";
import { layout } from "../../constants/styles";
import { radii, spacing, TOUCH_TARGET_SIZE } from "../../constants/theme";
import { useAction } from "../../hooks/useAction";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { useTheme } from "../../hooks/useTheme";
import { selectUploadStatus } from "../../store/selectors/fileSelectors";
import { retryUpload } from "../../store/thunks/uploadThunks";
import type { Photo } from "../../types/records";

interface PhotoTileProps {
  photo: Photo;
  /** Undefined unless the user is selecting photos. */
  isSelected: boolean | undefined;
  onPress(): void;
  onLongPress?(): void;
}

function CornerMark({
  photo,
  isSelected,
}: Pick<PhotoTileProps, "photo" | "isSelected">): ReactElement | null {
  const { colors } = useTheme();
  const markStyle = [
    styles.mark,
    { backgroundColor: isSelected ? colors.primary : colors.backdrop },
  ];
  if (isSelected !== undefined) {
    return (
      <View style={[markStyle, styles.checkbox, { borderColor: colors.onBrand }]}>
        {isSelected && <Icon name="check-bold" size={15} color="onPrimary" />}
      </View>
    );
  }
  return photo.note === "" ? null : (
    <View style={markStyle}>
      <Icon name="text" size={15} color="onBrand" />
    </View>
  );
}

/** A square thumbnail, as wide as its parent. */
export function PhotoTile({
  photo,
  isSelected,
  onPress,
  onLongPress,
}: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getPhotoLabel = usePhotoLabel();
  const status = useAppSelector((state) => selectUploadStatus(state, photo));
  const [retryPhoto] = useAction(() => dispatch(retryUpload(photo.fileRef)));
  const isUnsent = status === "pending" || status === "uploading";
  const statusSuffix = isUnsent ? `, ${t("documents.uploadStatus.pending")}` : "";

  return (
    <View>
      <Touchable
        role={isSelected === undefined ? "button" : "checkbox"}
        aria-checked={isSelected}
        aria-label={getPhotoLabel(photo) + statusSuffix}
        onPress={onPress}
        onLongPress={onLongPress}
      >
        <StoredImage
          scopeId={photo.projectId}
          fileRef={photo.fileRef}
          uploadState={photo.uploadState}
          variant="thumbnail"
          style={styles.image}
        />
        <CornerMark photo={photo} isSelected={isSelected} />
        {isUnsent && (
          <View style={styles.badge}>
            <UploadStatusChip owner={photo} />
          </View>
        )}
      </Touchable>
      {status === "failed" && (
        <Touchable aria-label={t("photos.retryUpload")} onPress={retryPhoto} style={styles.badge}>
          <StatusChip tone="error" icon="refresh" label={t("photos.retry")} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 1, borderRadius: radii.tile },
  badge: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    height: TOUCH_TARGET_SIZE,
    padding: spacing.xs,
    alignItems: "flex-start",
    justifyContent: "flex-end",
  },
  mark: {
    ...layout.centered,
    position: "absolute",
    top: 6,
    right: 6,
    width: 26,
    height: 26,
    borderRadius: radii.full,
  },
  checkbox: { borderWidth: 2 },
});
