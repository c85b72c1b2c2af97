import { useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { NewNodeSheet } from "./NewNodeSheet";
import { DuplicateNodeSheet, MoveNodeSheet, RenameNodeSheet } from "./NodeSheets";
import { useDeleteNode } from "./useDeleteNode";
import { ActionSheet, type MenuAction, showToast } from "../../components";
import { MAX_STRUCTURE_DEPTH, MAX_STRUCTURE_NODES } from "../../constants/limits";
import { canHaveChildren, findTreeNode, type TreeNode } from "../../domain/structure";
import { useProjectRecords } from "../../hooks/useRecords";

type SheetName = "actions" | "addChild" | "rename" | "move" | "duplicate";

/** The actions on one node. Render `menuSheet` outside the list, whose rows are recycled. */
export function useNodeMenu(
  projectId: string,
  { onAddChild }: { onAddChild(parentId: string): void },
): { openMenu(nodeId: string): void; menuSheet: ReactNode } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteNode = useDeleteNode();
  const nodes = useProjectRecords("structureNodes", projectId);
  const [openSheet, setOpenSheet] = useState<{ name: SheetName; nodeId: string } | null>(null);
  const selectedNode = findTreeNode(nodes, openSheet?.nodeId);
  const closeSheet = (): void => setOpenSheet(null);

  function startAddingChild(node: TreeNode): void {
    if (canHaveChildren(node)) {
      onAddChild(node.id);
      setOpenSheet({ name: "addChild", nodeId: node.id });
    } else {
      showToast(t("errors.codes.structure_too_deep", { limit: MAX_STRUCTURE_DEPTH }), {
        isError: true,
      });
    }
  }

  function startDuplicating(node: TreeNode): void {
    if (nodes.length + node.descendantCount < MAX_STRUCTURE_NODES) {
      setOpenSheet({ name: "duplicate", nodeId: node.id });
    } else {
      showToast(t("structure.nodeLimit", { limit: MAX_STRUCTURE_NODES }), { isError: true });
    }
  }

  function listActions(node: TreeNode): MenuAction[] {
    const nodeId = node.id;
    return [
      {
        label: t("structure.measure"),
        icon: "ruler",
        onPress: () => navigation.navigate("MeasurementEditor", { projectId, nodeId }),
      },
      { label: t("structure.addInside"), icon: "plus", onPress: () => startAddingChild(node) },
      {
        label: t("common.rename"),
        icon: "pencil-outline",
        onPress: () => setOpenSheet({ name: "rename", nodeId }),
      },
      {
        label: t("structure.move"),
        icon: "file-tree-outline",
        onPress: () => setOpenSheet({ name: "move", nodeId }),
      },
      {
        label: t("structure.duplicate"),
        description: t("structure.duplicateHint"),
        icon: "content-copy",
        onPress: () => startDuplicating(node),
      },
      {
        label: t("common.delete"),
        icon: "trash-can-outline",
        isDestructive: true,
        onPress: () => deleteNode(node),
      },
    ];
  }

  function renderSheet(name: SheetName, node: TreeNode): ReactElement {
    switch (name) {
      case "actions":
        return <ActionSheet title={node.path} actions={listActions(node)} onClose={closeSheet} />;
      case "addChild":
        return <NewNodeSheet projectId={projectId} parent={node} onClose={closeSheet} />;
      case "rename":
        return <RenameNodeSheet node={node} onClose={closeSheet} />;
      case "move":
        return <MoveNodeSheet node={node} onClose={closeSheet} />;
      case "duplicate":
        return <DuplicateNodeSheet node={node} onClose={closeSheet} />;
    }
  }

  return {
    openMenu: (nodeId) => setOpenSheet({ name: "actions", nodeId }),
    menuSheet: openSheet && selectedNode && renderSheet(openSheet.name, selectedNode),
  };
}
