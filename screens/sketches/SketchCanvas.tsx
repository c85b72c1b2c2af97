import { type ReactElement, useEffect, useState, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { DraftLayer } from "./DraftLayer";
import { SketchPicture } from "./SketchPicture";
import { type CanvasProps, useCanvasGesture } from "./useCanvasGesture";
import { ShapeDraft } from "../../domain/sketch/ShapeDraft";
import { upsertShape } from "../../domain/sketch/shapes";
import { useTheme } from "../../hooks/useTheme";

export function SketchCanvas(props: CanvasProps & { photoUri: string | undefined }): ReactElement {
  const { drawing, viewport, photoUri } = props;
  const { vector, tool, ink, labeledShape, selectedShape } = drawing;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [draft] = useState(() => new ShapeDraft());
  const draftShapeId = useSyncExternalStore(draft.subscribe, () => draft.getShape()?.id);
  const gesture = useCanvasGesture(draft, props);

  // A segment that waits for its second tap was started with the previous values.
  useEffect(() => draft.clearShape(), [draft, vector, tool, ink]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t("sketches.canvas", { count: vector.shapes.length })}
        collapsable={false}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
      >
        <SketchPicture
          shapes={labeledShape ? upsertShape(vector.shapes, labeledShape) : vector.shapes}
          hiddenShapeId={draftShapeId}
          viewport={viewport}
          photoUri={photoUri}
        />
        <DraftLayer draft={draft} selectedShape={selectedShape} viewport={viewport} />
      </View>
    </GestureDetector>
  );
}
