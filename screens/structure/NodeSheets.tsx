/** The sheets that the menu of a node opens. */
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { toNodeOption } from "./nodeOptions";
import {
  SelectionSheet,
  type SheetOption,
  showErrorToast,
  TextPromptSheet,
} from "../../components";
import { getNextOrder, listMoveTargets, type TreeNode } from "../../domain/structure";
import { buildDuplicateWrite } from "../../domain/structureWrites";
import { useProjectRecords } from "../../hooks/useRecords";
import { useAppDispatch } from "../../hooks/useStore";
import { enqueueWrite, updateRecord } from "../../store/thunks/writeThunks";

const TOP_LEVEL_VALUE = "topLevel";

interface NodeSheetProps {
  node: TreeNode;
  onClose(): void;
}

export function RenameNodeSheet({ node, onClose }: NodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <TextPromptSheet
      title={t("common.rename")}
      label={t("common.name")}
      initialText={node.label}
      onSave={(label) => dispatch(updateRecord("structureNodes", node, { label }))}
      onClose={onClose}
    />
  );
}

export function DuplicateNodeSheet({ node, onClose }: NodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const nodes = useProjectRecords("structureNodes", node.projectId);
  return (
    <TextPromptSheet
      title={t("structure.duplicate")}
      label={t("structure.copyName")}
      initialText={t("structure.copyLabel", { label: node.label })}
      onSave={(label) => dispatch(enqueueWrite(buildDuplicateWrite(nodes, node, label)))}
      onClose={onClose}
    />
  );
}

export function MoveNodeSheet({ node, onClose }: NodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const nodes = useProjectRecords("structureNodes", node.projectId);
  const options: SheetOption[] = [
    { value: TOP_LEVEL_VALUE, label: t("structure.topLevel"), icon: "file-tree-outline" },
    ...listMoveTargets(nodes, node).map(toNodeOption),
  ];

  function moveNode(value: string): void {
    const parentId = value === TOP_LEVEL_VALUE ? null : value;
    if (parentId !== node.parentId) {
      const fields = { parentId, order: getNextOrder(nodes, parentId) };
      dispatch(updateRecord("structureNodes", node, fields)).catch(showErrorToast);
    }
  }

  return (
    <SelectionSheet
      title={t("structure.move")}
      options={options}
      selectedValues={[node.parentId ?? TOP_LEVEL_VALUE]}
      onSelect={moveNode}
      onClose={onClose}
    />
  );
}
