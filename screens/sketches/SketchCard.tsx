import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SketchPicture } from "./SketchPicture";
import { useViewport } from "./useViewport";
import { Card, IconButton, ListRow, Touchable } from "../../components";
import { toLocalDate } from "../../domain/calendar";
import { parseVector, type SketchVector } from "../../domain/sketch/vector";
import { focusViewport } from "../../domain/sketch/viewport";
import { getNodePath } from "../../domain/structure";
import { useFormatter } from "../../hooks/useFormatter";
import { useProjectRecords } from "../../hooks/useRecords";
import { useStoredImageUri } from "../../hooks/useStoredImageUri";
import { useTheme } from "../../hooks/useTheme";
import type { Sketch } from "../../types/records";

/** Drawn from the vector, so that a colleague sees it before the PNG has been uploaded. */
function Preview({ vector, photoUri }: { vector: SketchVector; photoUri?: string }): ReactElement {
  const { colors } = useTheme();
  const { viewport, handleLayout } = useViewport(vector.sheet);
  return (
    <View
      aria-hidden
      onLayout={handleLayout}
      style={[
        styles.preview,
        { backgroundColor: colors.surfaceVariant, borderColor: colors.outline },
      ]}
    >
      {viewport && (
        <SketchPicture
          shapes={vector.shapes}
          viewport={focusViewport(vector, viewport.frame)}
          photoUri={photoUri}
        />
      )}
    </View>
  );
}

interface PhotoPreviewProps {
  vector: SketchVector;
  scopeId: string;
  fileRef: string;
}

function PhotoPreview({ vector, ...file }: PhotoPreviewProps): ReactElement {
  const photoUri = useStoredImageUri({ ...file, variant: "thumbnail" });
  return <Preview vector={vector} photoUri={photoUri ?? undefined} />;
}

interface SketchCardProps {
  sketch: Sketch;
  onOpen(): void;
  onShowActions(): void;
}

export function SketchCard({ sketch, onOpen, onShowActions }: SketchCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, timeZone } = useFormatter();
  const { projectId, name, baseFileRef, vectorJson } = sketch;
  const nodes = useProjectRecords("structureNodes", projectId);
  const vector = useMemo(() => parseVector(vectorJson), [vectorJson]);
  const date = formatDate(toLocalDate(sketch.updatedAt, timeZone), "dayMonth");
  return (
    <Card style={styles.card}>
      {vector && (
        <Touchable aria-label={t("sketches.open", { name })} onPress={onOpen}>
          {baseFileRef ? (
            <PhotoPreview vector={vector} scopeId={projectId} fileRef={baseFileRef} />
          ) : (
            <Preview vector={vector} />
          )}
        </Touchable>
      )}
      <ListRow
        title={name}
        subtitle={[getNodePath(nodes, sketch.nodeId), date].filter(Boolean).join(" · ")}
        onPress={onOpen}
        accessory={
          <IconButton
            icon="dots-vertical"
            label={t("sketches.actions", { name })}
            color="textSecondary"
            onPress={onShowActions}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: "hidden" },
  preview: { width: "100%", aspectRatio: 4 / 3, borderBottomWidth: 1, overflow: "hidden" },
});
