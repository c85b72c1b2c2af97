import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { NewNodeSheet } from "./NewNodeSheet";
import { NodeRow } from "./NodeRow";
import { useNodeMenu } from "./useNodeMenu";
import {
  AppText,
  EmptyState,
  FloatingButton,
  ReorderableList,
  showErrorToast,
} from "../../components";
import {
  buildTree,
  countRooms,
  omitCollapsedDescendants,
  type TreeNode,
} from "../../domain/structure";
import { buildReorderWrite } from "../../domain/structureWrites";
import { useIsProjectWritable, useProjectRecords } from "../../hooks/useRecords";
import { useAppDispatch } from "../../hooks/useStore";
import { enqueueWrite } from "../../store/thunks/writeThunks";
import type { ProjectProps } from "../../types/navigation";
import { toggleItem } from "../../utils/collections";
import { ConditionChip } from "../survey/ConditionChip";

function getNodeDepth(node: TreeNode): number {
  return node.depth;
}

function StructureTree({ projectId }: ProjectProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isWritable = useIsProjectWritable(projectId);
  const nodes = useProjectRecords("structureNodes", projectId);
  const surveyEntries = useProjectRecords("surveyEntries", projectId);
  const [collapsedIds, setCollapsedIds] = useState<string[]>([]);
  const { openMenu, menuSheet } = useNodeMenu(projectId, {
    onAddChild: (parentId) => setCollapsedIds(collapsedIds.filter((id) => id !== parentId)),
  });
  const visibleNodes = useMemo(
    () => omitCollapsedDescendants(buildTree(nodes), collapsedIds),
    [nodes, collapsedIds],
  );
  const conditions = useMemo(
    () => new Map(surveyEntries.map(({ nodeId, condition }) => [nodeId, condition])),
    [surveyEntries],
  );

  function saveOrder(siblings: TreeNode[]): void {
    dispatch(enqueueWrite(buildReorderWrite(projectId, siblings))).catch(showErrorToast);
  }

  function renderNode(node: TreeNode, handle: ReactNode): ReactElement {
    const isCollapsed = collapsedIds.includes(node.id);
    const hiddenRoomCount = isCollapsed ? countRooms(nodes, node.id) : 0;
    const condition = conditions.get(node.id);
    return (
      <NodeRow
        node={node}
        handle={handle}
        isCollapsed={isCollapsed}
        onToggle={() => setCollapsedIds(toggleItem(collapsedIds, node.id))}
        onPress={isWritable ? (): void => openMenu(node.id) : undefined}
      >
        {hiddenRoomCount > 0 && (
          <AppText variant="small" color="textSecondary">
            {t("structure.roomCount", { count: hiddenRoomCount })}
          </AppText>
        )}
        {condition && <ConditionChip condition={condition} />}
      </NodeRow>
    );
  }

  return (
    <>
      <ReorderableList
        items={visibleNodes}
        getLabel={(node) => node.label}
        getDepth={getNodeDepth}
        renderItem={renderNode}
        onReorder={isWritable ? saveOrder : undefined}
      />
      {menuSheet}
    </>
  );
}

export function StructureTab({ projectId }: ProjectProps): ReactElement {
  const { t } = useTranslation();
  const isWritable = useIsProjectWritable(projectId);
  const hasNodes = useProjectRecords("structureNodes", projectId).length > 0;
  const [isAdding, setIsAdding] = useState(false);
  const addAction = { label: t("structure.add.room"), onPress: () => setIsAdding(true) };
  return (
    <>
      {hasNodes ? (
        <StructureTree projectId={projectId} />
      ) : (
        <EmptyState
          illustration="house"
          title={t("structure.empty.title")}
          message={t("structure.empty.message")}
          action={isWritable && { ...addAction, icon: "plus" }}
        />
      )}
      {hasNodes && isWritable && <FloatingButton {...addAction} />}
      {isAdding && <NewNodeSheet projectId={projectId} onClose={() => setIsAdding(false)} />}
    </>
  );
}
