import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { type Action, EmptyState } from "../../components";
import { useAction } from "../../hooks/useAction";

interface CameraUnavailableProps {
  reason: "denied" | "failed";
  onRetry(): void;
  onImport(): void;
}

export function CameraUnavailable({
  reason,
  onRetry,
  onImport,
}: CameraUnavailableProps): ReactElement {
  const { t } = useTranslation();
  const [openSettings] = useAction(async () => Linking.openSettings());
  const remedy: Action =
    reason === "denied"
      ? { label: t("photos.camera.openSettings"), icon: "cog-outline", onPress: openSettings }
      : { label: t("common.retry"), icon: "refresh", onPress: onRetry };
  return (
    <EmptyState
      illustration="camera-off-outline"
      title={t(`photos.camera.${reason}.title`)}
      message={t(`photos.camera.${reason}.message`)}
      action={remedy}
      secondaryAction={{ label: t("photos.chooseFromLibrary"), onPress: onImport }}
    />
  );
}
