import type { StaticScreenProps } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { type SketchContent, SketchEditor } from "./SketchEditor";
import { useGridSize } from "./useGridSize";
import { useSketchPhoto } from "./useSketchPhoto";
import { DarkAppearance, EmptyState, ScreenLayout, showToast, TopBar } from "../../components";
import { layout } from "../../constants/styles";
import { createVector, parseVector, serializeVector } from "../../domain/sketch/vector";
import { useRecordEditor } from "../../hooks/useRecordEditor";
import { useIsProjectWritable, useProjectRecord, useProjectRecords } from "../../hooks/useRecords";
import { useAppDispatch } from "../../hooks/useStore";
import { useTheme } from "../../hooks/useTheme";
import { saveSketch } from "../../store/thunks/sketchThunks";
import type { ProjectRecordEditorParams } from "../../types/navigation";

type SketchEditorParams = ProjectRecordEditorParams & {
  /** Starts a new sketch on one of the project's photos. */
  photoId?: string;
  /** Starts a new sketch on a temporary file from the photo library. */
  importedPhotoUri?: string;
};

const PROBLEM_ICONS = { unreadable: "update", photoMissing: "image-off-outline" } as const;

interface PendingScreenProps {
  title: string;
  state: "loading" | keyof typeof PROBLEM_ICONS;
}

function PendingScreen({ title, state }: PendingScreenProps): ReactElement {
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <ScreenLayout topBar={<TopBar title={title} />}>
      {state === "loading" ? (
        <ActivityIndicator
          aria-label={t("common.loading")}
          color={colors.primary}
          style={layout.fill}
        />
      ) : (
        <EmptyState
          illustration={PROBLEM_ICONS[state]}
          title={t(`sketches.${state}.title`)}
          message={t(`sketches.${state}.message`)}
        />
      )}
    </ScreenLayout>
  );
}

/** Reads its records once, so that a change made elsewhere cannot take a drawing away. */
function SketchLoader(params: SketchEditorParams): ReactElement {
  const { projectId, photoId, importedPhotoUri } = params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const editor = useRecordEditor("sketches", params);
  const { initialRecord } = editor;
  const sketchCount = useProjectRecords("sketches", projectId).length;
  const [isWritable] = useState(useIsProjectWritable(projectId));
  const [sourcePhoto] = useState(useProjectRecord("photos", projectId, photoId));
  const [storedVector] = useState(() => initialRecord && parseVector(initialRecord.vectorJson));
  const baseFileRef = initialRecord?.baseFileRef ?? sourcePhoto?.fileRef ?? null;
  const photo = useSketchPhoto(projectId, baseFileRef, importedPhotoUri);
  const gridSize = useGridSize();
  const name = initialRecord?.name || t("sketches.defaultName", { number: sketchCount + 1 });

  async function saveContent({ vector, details }: SketchContent, pngUri: string): Promise<void> {
    const sketch = { ...details, id: editor.recordId, projectId, baseFileRef };
    const drawing = { vectorJson: serializeVector(vector), pngUri, importedPhotoUri };
    // A sketch that was deleted elsewhere while it was open is created again.
    const savedRecord = editor.isDeletedElsewhere ? undefined : editor.savedRecord;
    await dispatch(saveSketch({ ...sketch, ...drawing }, { ...editor, savedRecord }));
    // The photo viewer, to which the editor may return, does not show sketches.
    if (sourcePhoto) {
      showToast(t("sketches.saved", { name: details.name }));
    }
  }

  if (storedVector === null) {
    return <PendingScreen title={name} state="unreadable" />;
  }
  if (photo.status === "loading") {
    return <PendingScreen title={name} state="loading" />;
  }
  if (photo.status === "unavailable" && !storedVector) {
    return <PendingScreen title={name} state="photoMissing" />;
  }
  return (
    <SketchEditor
      projectId={projectId}
      initialContent={{
        vector: storedVector ?? createVector(photo.size ?? gridSize),
        details: { name, nodeId: (initialRecord ?? sourcePhoto)?.nodeId ?? null },
      }}
      photo={photo}
      isReadOnly={!isWritable}
      onSave={saveContent}
    />
  );
}

export function SketchEditorScreen({ route }: StaticScreenProps<SketchEditorParams>): ReactElement {
  return (
    <DarkAppearance>
      <SketchLoader {...route.params} />
    </DarkAppearance>
  );
}
