import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CanvasOverlay } from "./CanvasOverlay";
import { LabelSheet } from "./LabelSheet";
import { SketchCanvas } from "./SketchCanvas";
import { type SketchDetails, SketchDetailsSheet } from "./SketchDetailsSheet";
import { SketchToolbar } from "./SketchToolbar";
import { type Drawing, useDrawing } from "./useDrawing";
import { usePngExport } from "./usePngExport";
import type { SketchPhoto } from "./useSketchPhoto";
import { useViewport, type ViewportControl } from "./useViewport";
import {
  Button,
  IconButton,
  Notice,
  ScreenLayout,
  TopBar,
  useIsNarrowLayout,
} from "../../components";
import { radii, spacing } from "../../constants/theme";
import type { SketchVector } from "../../domain/sketch/vector";
import { isZoomedIn, toggleZoom } from "../../domain/sketch/viewport";
import { getNodePath } from "../../domain/structure";
import { useAction } from "../../hooks/useAction";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useProjectRecords } from "../../hooks/useRecords";
import { useTheme } from "../../hooks/useTheme";
import type { ProjectProps } from "../../types/navigation";

export interface SketchContent {
  vector: SketchVector;
  details: SketchDetails;
}

function HistoryButtons({ drawing }: { drawing: Drawing }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon="undo"
        label={t("common.undo")}
        isDisabled={!drawing.canUndo}
        onPress={drawing.undoChange}
      />
      <IconButton
        icon="redo"
        label={t("sketches.redo")}
        isDisabled={!drawing.canRedo}
        onPress={drawing.redoChange}
      />
    </>
  );
}

/** Floats over the canvas when the top bar needs its width for the title. */
function HistoryPanel({ drawing }: { drawing: Drawing }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.historyPanel, { backgroundColor: colors.surfaceVariant }]}>
      <HistoryButtons drawing={drawing} />
    </View>
  );
}

function ZoomButton({ viewport, updateViewport }: ViewportControl): ReactElement {
  const { t } = useTranslation();
  const isZoomed = viewport !== undefined && isZoomedIn(viewport);
  return (
    <IconButton
      icon={isZoomed ? "fit-to-screen-outline" : "magnify-plus-outline"}
      label={t(isZoomed ? "sketches.zoomOut" : "sketches.zoomIn")}
      color="textSecondary"
      onPress={() => updateViewport(toggleZoom)}
    />
  );
}

interface SketchEditorProps extends ProjectProps {
  initialContent: SketchContent;
  photo: SketchPhoto;
  isReadOnly: boolean;
  onSave(content: SketchContent, pngUri: string): Promise<void>;
}

export function SketchEditor(props: SketchEditorProps): ReactElement {
  const { projectId, photo, isReadOnly, onSave } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const nodes = useProjectRecords("structureNodes", projectId);
  const [initialContent] = useState(props.initialContent);
  const [details, setDetails] = useState(initialContent.details);
  const [isDetailsSheetOpen, setIsDetailsSheetOpen] = useState(false);
  const drawing = useDrawing(initialContent.vector, photo.status === "none" ? "black" : "red");
  const { vector } = drawing;
  const viewportControl = useViewport(vector.sheet);
  const { viewport, updateViewport, handleLayout } = viewportControl;
  const { exportView, exportPng } = usePngExport(vector, photo.uri);
  const allowLeaving = useDiscardGuard(
    vector !== initialContent.vector || details !== initialContent.details,
  );

  const [saveSketch, isSaving] = useAction(async () => {
    // The screen stays mounted while it slides away, and must not save a second time.
    if (navigation.isFocused()) {
      await exportPng((pngUri) => onSave({ vector, details }, pngUri));
      allowLeaving();
      navigation.goBack();
    }
  });

  const actions = isReadOnly ? (
    <ZoomButton {...viewportControl} />
  ) : (
    <>
      {!isNarrow && <HistoryButtons drawing={drawing} />}
      <Button variant="text" label={t("sketches.save")} isBusy={isSaving} onPress={saveSketch} />
    </>
  );
  const subtitle = getNodePath(nodes, details.nodeId);
  return (
    <ScreenLayout topBar={<TopBar title={details.name} subtitle={subtitle} actions={actions} />}>
      {isReadOnly && <Notice isStrip icon="lock-outline" message={t("projects.readOnly")} />}
      {photo.status === "unavailable" && (
        <Notice isStrip icon="image-off-outline" message={t("sketches.photoMissingNotice")} />
      )}
      <View testID="sketch-frame" onLayout={handleLayout} style={styles.frame}>
        {exportView}
        {viewport && (
          <SketchCanvas
            drawing={drawing}
            viewport={viewport}
            updateViewport={updateViewport}
            photoUri={photo.uri}
            isReadOnly={isReadOnly || isSaving}
          />
        )}
        {!isReadOnly && isNarrow && <HistoryPanel drawing={drawing} />}
        {!isReadOnly && <CanvasOverlay drawing={drawing} />}
      </View>
      {!isReadOnly && (
        <SketchToolbar
          drawing={drawing}
          leading={<ZoomButton {...viewportControl} />}
          trailing={
            <IconButton
              icon="tag-outline"
              label={t("sketches.details")}
              color="textSecondary"
              onPress={() => setIsDetailsSheetOpen(true)}
            />
          }
        />
      )}
      <LabelSheet drawing={drawing} />
      {isDetailsSheetOpen && (
        <SketchDetailsSheet
          projectId={projectId}
          details={details}
          onSubmit={setDetails}
          onClose={() => setIsDetailsSheetOpen(false)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  historyPanel: {
    position: "absolute",
    top: spacing.sm,
    right: spacing.sm,
    flexDirection: "row",
    borderRadius: radii.control,
  },
});
