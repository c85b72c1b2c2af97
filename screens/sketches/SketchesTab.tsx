import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { SketchCard } from "./SketchCard";
import { useNewSketch } from "./useNewSketch";
import { useSketchMenu } from "./useSketchMenu";
import { type Action, EmptyState, FloatingButton, RecordList } from "../../components";
import { useIsProjectWritable, useProjectRecords } from "../../hooks/useRecords";
import type { ProjectProps } from "../../types/navigation";
import { sortBy } from "../../utils/collections";

export function SketchesTab({ projectId }: ProjectProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWritable = useIsProjectWritable(projectId);
  const sketches = useProjectRecords("sketches", projectId);
  const sortedSketches = useMemo(
    () => sortBy(sketches, (sketch) => -Date.parse(sketch.updatedAt)),
    [sketches],
  );
  const { startSketch, backgroundSheets } = useNewSketch(projectId);
  const { openMenu, menuSheets } = useSketchMenu(projectId);
  const createAction: Action = { label: t("sketches.new"), icon: "draw", onPress: startSketch };

  return (
    <>
      {sketches.length === 0 ? (
        <EmptyState
          illustration="floor-plan"
          title={t("sketches.empty.title")}
          message={t("sketches.empty.message")}
          action={isWritable && createAction}
        />
      ) : (
        <RecordList
          variant="cards"
          items={sortedSketches}
          renderItem={(sketch) => (
            <SketchCard
              sketch={sketch}
              onOpen={() => navigation.navigate("SketchEditor", { projectId, recordId: sketch.id })}
              onShowActions={() => openMenu(sketch)}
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
