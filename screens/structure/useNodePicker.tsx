import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { NewNodeSheet } from "./NewNodeSheet";
import { toNodeOption } from "./nodeOptions";
import { SelectionSheet } from "../../components";
import { buildTree } from "../../domain/structure";
import { useProjectRecords } from "../../hooks/useRecords";
import type { ProjectProps } from "../../types/navigation";

interface NodePickerOptions extends ProjectProps {
  title: string;
  selectedValues: readonly string[];
  isMultiple?: boolean;
  onSelect(nodeId: string): void;
}

/** Chooses nodes of a project. A missing room can be added in place, and is then selected. */
export function useNodePicker({ projectId, ...sheetProps }: NodePickerOptions): {
  openPicker(): void;
  /** Render this beside the control that opens the picker. */
  pickerSheet: ReactNode;
} {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<"selection" | "newNode" | null>(null);
  const nodes = useProjectRecords("structureNodes", projectId);
  const options = useMemo(() => buildTree(nodes).map(toNodeOption), [nodes]);
  const closeSheet = (): void => setOpenSheet(null);

  const pickerSheet = (
    <>
      {openSheet === "selection" && (
        <SelectionSheet
          {...sheetProps}
          options={options}
          createAction={{ label: t("structure.add.room"), onPress: () => setOpenSheet("newNode") }}
          onClose={closeSheet}
        />
      )}
      {openSheet === "newNode" && (
        <NewNodeSheet projectId={projectId} onCreated={sheetProps.onSelect} onClose={closeSheet} />
      )}
    </>
  );
  return {
    pickerSheet,
    openPicker: () => setOpenSheet(nodes.length > 0 ? "selection" : "newNode"),
  };
}
