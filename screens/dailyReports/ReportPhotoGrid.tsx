import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { StoredImage, Touchable } from "../../components";
import { radii, spacing } from "../../constants/theme";
import { useAction } from "../../hooks/useAction";
import { useAppDispatch } from "../../hooks/useStore";
import { loadFile } from "../../store/thunks/fileThunks";
import type { ProjectProps } from "../../types/navigation";
import type { Schemas } from "../../types/records";
import { usePhotoLabel } from "../photos/usePhotoLabel";

interface ReportPhotoGridProps extends ProjectProps {
  photos: readonly Schemas["ReportPhoto"][];
}

/** Shows the report's own files, because the photos that they came from may have been deleted. */
export function ReportPhotoGrid({ projectId, photos }: ReportPhotoGridProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const getPhotoLabel = usePhotoLabel();

  const [openPhoto] = useAction(async (photo: Schemas["ReportPhoto"]) => {
    const { path } = await dispatch(loadFile({ scopeId: projectId, fileRef: photo.fileRef }));
    navigation.navigate("FileViewer", {
      title: getPhotoLabel(photo),
      path,
      name: `${t("photos.photo")}.jpg`,
      mime: "image/jpeg",
    });
  });

  return (
    <View style={styles.grid}>
      {photos.map((photo) => (
        <Touchable
          key={photo.fileRef}
          aria-label={getPhotoLabel(photo)}
          onPress={() => openPhoto(photo)}
          style={styles.cell}
        >
          <StoredImage
            scopeId={projectId}
            fileRef={photo.fileRef}
            variant="thumbnail"
            style={styles.image}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { width: "25%", padding: spacing.xs },
  image: { width: "100%", aspectRatio: 1, borderRadius: radii.tile },
});
