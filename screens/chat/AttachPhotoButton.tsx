import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { ActionSheet, IconButton, useConfirm } from "../../components";
import { useAction } from "../../hooks/useAction";
import { captureImage, pickLibraryImage } from "../../services/imagePreparation";
import type { ChatPhoto } from "../../store/thunks/chatOutboxThunks";

interface AttachPhotoButtonProps {
  isDisabled: boolean;
  onAttach(photo: ChatPhoto): void;
}

export function AttachPhotoButton({ isDisabled, onAttach }: AttachPhotoButtonProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function explainDeniedCamera(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("photos.camera.denied.title"),
      message: t("chat.cameraDenied"),
      confirmLabel: t("photos.camera.openSettings"),
    });
    if (isConfirmed) {
      await Linking.openSettings();
    }
  }

  const [attachPhoto] = useAction(async (getImage: typeof captureImage) => {
    const image = await getImage();
    if (image === "denied") {
      await explainDeniedCamera();
    } else if (image) {
      onAttach({ uri: image.uri, mime: image.mime, name: `${t("chat.photo")}.jpg` });
    }
  });

  return (
    <>
      <IconButton
        icon="camera-outline"
        color="primary"
        label={t("chat.attachPhoto")}
        isDisabled={isDisabled}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ActionSheet
          title={t("chat.attachPhoto")}
          actions={[
            {
              label: t("chat.takePhoto"),
              icon: "camera-outline",
              onPress: () => attachPhoto(captureImage),
            },
            {
              label: t("chat.choosePhoto"),
              icon: "image-outline",
              onPress: () => attachPhoto(pickLibraryImage),
            },
          ]}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
