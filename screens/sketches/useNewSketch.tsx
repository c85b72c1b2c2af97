import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet } from "../../components";
import { useAction } from "../../hooks/useAction";
import { useProjectRecords } from "../../hooks/useRecords";
import { pickLibraryImage } from "../../services/imagePreparation";
import { PhotoPickerSheet } from "../photos/PhotoPickerSheet";

interface NewSketch {
  /** Asks for the background, then opens the editor. */
  startSketch(): void;
  backgroundSheets: ReactElement;
}

export function useNewSketch(projectId: string): NewSketch {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPhotos = useProjectRecords("photos", projectId).length > 0;
  const [openSheet, setOpenSheet] = useState<"background" | "photo">();
  const closeSheet = (): void => setOpenSheet(undefined);

  const [importPhoto] = useAction(async () => {
    const image = await pickLibraryImage();
    if (image) {
      navigation.navigate("SketchEditor", { projectId, importedPhotoUri: image.uri });
    }
  });

  const backgroundSheets = (
    <>
      {openSheet === "background" && (
        <ActionSheet
          title={t("sketches.new")}
          actions={[
            {
              label: t("sketches.backgrounds.grid"),
              icon: "grid",
              onPress: () => navigation.navigate("SketchEditor", { projectId }),
            },
            hasPhotos && {
              label: t("sketches.backgrounds.projectPhoto"),
              icon: "image-outline",
              onPress: () => setOpenSheet("photo"),
            },
            {
              label: t("sketches.backgrounds.libraryPhoto"),
              icon: "image-multiple-outline",
              onPress: importPhoto,
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === "photo" && (
        <PhotoPickerSheet
          projectId={projectId}
          title={t("sketches.choosePhoto")}
          onSelect={(photo) => {
            closeSheet();
            navigation.navigate("SketchEditor", { projectId, photoId: photo.id });
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
  return { startSketch: () => setOpenSheet("background"), backgroundSheets };
}
