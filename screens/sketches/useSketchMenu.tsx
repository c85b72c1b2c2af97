import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { SketchDetailsSheet } from "./SketchDetailsSheet";
import { ActionSheet, useConfirm } from "../../components";
import { useAction } from "../../hooks/useAction";
import { useIsProjectWritable } from "../../hooks/useRecords";
import { useAppDispatch } from "../../hooks/useStore";
import { deleteSketch, shareSketch } from "../../store/thunks/sketchThunks";
import { updateRecord } from "../../store/thunks/writeThunks";
import type { Sketch } from "../../types/records";
import { pickChangedFields } from "../../utils/collections";

interface SketchMenu {
  openMenu(sketch: Sketch): void;
  menuSheets: ReactElement;
}

export function useSketchMenu(projectId: string): SketchMenu {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const isWritable = useIsProjectWritable(projectId);
  const [menuSketch, setMenuSketch] = useState<Sketch>();
  const [renamedSketch, setRenamedSketch] = useState<Sketch>();

  const [sharePng] = useAction((sketch: Sketch) => dispatch(shareSketch(sketch)));
  const [confirmDeletion] = useAction(async (sketch: Sketch) => {
    const isConfirmed = await confirm({
      title: t("sketches.deleteTitle"),
      message: t("sketches.deleteMessage", { name: sketch.name }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteSketch(sketch));
    }
  });

  const menuSheets = (
    <>
      {menuSketch && (
        <ActionSheet
          title={menuSketch.name}
          actions={[
            {
              label: t("common.share"),
              icon: "share-variant-outline",
              onPress: () => sharePng(menuSketch),
            },
            isWritable && {
              label: t("sketches.details"),
              icon: "tag-outline",
              onPress: () => setRenamedSketch(menuSketch),
            },
            isWritable && {
              label: t("common.delete"),
              icon: "trash-can-outline",
              isDestructive: true,
              onPress: () => confirmDeletion(menuSketch),
            },
          ]}
          onClose={() => setMenuSketch(undefined)}
        />
      )}
      {renamedSketch && (
        <SketchDetailsSheet
          projectId={projectId}
          details={renamedSketch}
          onSubmit={(details) => {
            const fields = { ...details, updatedAt: new Date().toISOString() };
            const changedFields = pickChangedFields(renamedSketch, fields);
            return dispatch(updateRecord("sketches", renamedSketch, changedFields));
          }}
          onClose={() => setRenamedSketch(undefined)}
        />
      )}
    </>
  );
  return { openMenu: setMenuSketch, menuSheets };
}
