import { type StaticScreenProps, useFocusEffect, useIsFocused } from "@react-navigation/native";
import { CameraView } from "expo-camera";
import { type ReactElement, useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CameraControls } from "./CameraControls";
import { CameraUnavailable } from "./CameraUnavailable";
import { LastShotCard } from "./LastShotCard";
import { useCameraAccess } from "./useCameraAccess";
import { useLibraryImport } from "./useLibraryImport";
import { BottomBar, DarkAppearance, IconButton, ScreenLayout, TopBar } from "../../components";
import { layout } from "../../constants/styles";
import { useAction } from "../../hooks/useAction";
import { useCompanyRecord } from "../../hooks/useRecords";
import { useAppDispatch } from "../../hooks/useStore";
import { addPhoto } from "../../store/thunks/photoThunks";
import { NodeField } from "../structure/NodeField";

type CameraParams = { projectId: string; nodeId?: string };

export function CameraScreen({ route }: StaticScreenProps<CameraParams>): ReactElement {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const project = useCompanyRecord("projects", projectId);
  const access = useCameraAccess();
  const cameraRef = useRef<CameraView>(null);
  const [cameraState, setCameraState] = useState<"starting" | "ready" | "failed">("starting");
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [nodeId, setNodeId] = useState(route.params.nodeId ?? null);
  const [photoIds, setPhotoIds] = useState<string[]>([]);
  // The camera stops while another screen covers this one.
  useFocusEffect(useCallback(() => (): void => setCameraState("starting"), []));

  const target = { projectId, nodeId };
  const recordShot = (photoId: string): void => setPhotoIds((ids) => [photoId, ...ids]);
  const [importPhotos, isImporting] = useLibraryImport(target, recordShot);
  const [takePhoto, isSaving] = useAction(async () => {
    const picture = await cameraRef.current?.takePictureAsync();
    if (picture) {
      recordShot(await dispatch(addPhoto(picture.uri, target)));
    }
  });

  const isUnavailable = access === "denied" || cameraState === "failed";
  const torchButton = !isUnavailable && (
    <IconButton
      icon={isTorchOn ? "flashlight" : "flashlight-off"}
      color={isTorchOn ? "accent" : "text"}
      label={t(isTorchOn ? "photos.camera.torchOff" : "photos.camera.torchOn")}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  const topBar = (
    <TopBar title={t("photos.camera.title")} subtitle={project?.name} actions={torchButton} />
  );

  if (isUnavailable) {
    return (
      <ScreenLayout topBar={topBar}>
        <CameraUnavailable
          reason={access === "denied" ? "denied" : "failed"}
          onRetry={() => setCameraState("starting")}
          onImport={importPhotos}
        />
        <LastShotCard projectId={projectId} photoIds={photoIds} />
      </ScreenLayout>
    );
  }
  return (
    <DarkAppearance>
      <ScreenLayout topBar={topBar}>
        <View style={layout.fill}>
          {access === "granted" && isFocused && (
            <CameraView
              ref={cameraRef}
              // On Android, this shows the whole picture instead of cropping the preview.
              ratio="4:3"
              enableTorch={isTorchOn}
              responsiveOrientationWhenOrientationLocked
              onCameraReady={() => setCameraState("ready")}
              onMountError={() => setCameraState("failed")}
              style={layout.fill}
            />
          )}
          <LastShotCard projectId={projectId} photoIds={photoIds} />
        </View>
        <BottomBar>
          <NodeField isOptional projectId={projectId} value={nodeId} onChange={setNodeId} />
          <CameraControls
            isReady={cameraState === "ready"}
            isBusy={isSaving || isImporting}
            onShutter={takePhoto}
            onImport={importPhotos}
          />
        </BottomBar>
      </ScreenLayout>
    </DarkAppearance>
  );
}
