import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { SketchCard } from "./SketchCard";
import { useNewSketch } from "./useNewSketch";
import { useSketchMenu } from "./useSketchMenu";
import {
  type Action,
  EmptyState,
  FloatingButton,
  GridCells,
  RecordList,
  UploadFailureNotice,
} from "../../components";
import { spacing } from "../../constants/theme";
import { useIsProjectWritable, useProjectRecords } from "../../hooks/useRecords";
import type { ProjectProps } from "../../types/navigation";
import type { Sketch } from "../../types/records";
import { sortBy } from "../../utils/collections";
import { splitIntoRows } from "../../utils/grid";

const MAX_COLUMN_WIDTH = 520;

export function SketchesTab({ projectId }: ProjectProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWritable = useIsProjectWritable(projectId);
  const sketches = useProjectRecords("sketches", projectId);
  const columnCount = Math.ceil(useWindowDimensions().width / MAX_COLUMN_WIDTH);
  const rows = useMemo(() => {
    const newestFirst = sortBy(sketches, (sketch) => -Date.parse(sketch.updatedAt));
    return splitIntoRows(newestFirst, columnCount);
  }, [sketches, columnCount]);
  const { startSketch, backgroundSheets } = useNewSketch(projectId);
  const { openMenu, menuSheets } = useSketchMenu(projectId);
  const createAction: Action = { label: t("sketches.new"), icon: "draw", onPress: startSketch };
  const pngOwners = sketches.map(({ pngRef, uploadState }) => ({ fileRef: pngRef, uploadState }));

  function renderCard(sketch: Sketch): ReactElement {
    return (
      <SketchCard
        sketch={sketch}
        onOpen={() => navigation.navigate("SketchEditor", { projectId, recordId: sketch.id })}
        onShowActions={() => openMenu(sketch)}
      />
    );
  }

  return (
    <>
      <UploadFailureNotice isStrip owners={pngOwners} />
      {sketches.length === 0 ? (
        <EmptyState
          illustration="floor-plan"
          title={t("sketches.empty.title")}
          message={t("sketches.empty.message")}
          action={isWritable && createAction}
        />
      ) : (
        <RecordList
          isFullWidth
          variant="cards"
          items={rows}
          renderItem={({ items }) => (
            <GridCells
              items={items}
              columnCount={columnCount}
              renderItem={renderCard}
              style={styles.row}
            />
          )}
        />
      )}
      {isWritable && sketches.length > 0 && <FloatingButton {...createAction} />}
      {backgroundSheets}
      {menuSheets}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md },
});
