/** The tree of buildings, floors and rooms of a project. */
import { weakMapMemoize } from "@reduxjs/toolkit";

import { MAX_STRUCTURE_DEPTH } from "../constants/limits";
import type { StructureNode } from "../types/records";
import { groupBy, sortBy } from "../utils/collections";

export type NodeKind = StructureNode["kind"];

export const NODE_KINDS = ["building", "floor", "room", "other"] as const satisfies NodeKind[];

export interface TreeNode extends StructureNode {
  /** 0 at the top level. */
  depth: number;
  /** "First floor › Bathroom". A project's only building is left out of the paths below it. */
  path: string;
  /** In tree order, the descendants directly follow their node. */
  descendantCount: number;
}

/** Returns the nodes in display order, each before its descendants. Cached per array. */
export const buildTree = weakMapMemoize((nodes: readonly StructureNode[]): readonly TreeNode[] => {
  const nodeIds = new Set<string | null>(nodes.map(({ id }) => id));
  // Two phones may assign the same order offline; the id then decides alike on both.
  const sortedNodes = sortBy(
    sortBy(nodes, ({ id }) => id),
    ({ order }) => order,
  );
  // A queued node whose parent was deleted elsewhere shows at the top level.
  const childrenByParent = groupBy(sortedNodes, ({ parentId }) =>
    nodeIds.has(parentId) ? parentId : null,
  );
  const roots = childrenByParent.get(null) ?? [];
  const buildings = roots.filter(({ kind }) => kind === "building");

  function flattenNode(node: StructureNode, depth: number, pathPrefix: string): TreeNode[] {
    const path = pathPrefix + node.label;
    const isOnlyBuilding = buildings.length === 1 && buildings[0] === node;
    const descendants = (childrenByParent.get(node.id) ?? []).flatMap((child) =>
      flattenNode(child, depth + 1, isOnlyBuilding ? "" : `${path} › `),
    );
    return [{ ...node, depth, path, descendantCount: descendants.length }, ...descendants];
  }
  return roots.flatMap((root) => flattenNode(root, 0, ""));
});

const indexTree = weakMapMemoize(
  (nodes: readonly StructureNode[]) => new Map(buildTree(nodes).map((node) => [node.id, node])),
);

export function findTreeNode(
  nodes: readonly StructureNode[],
  nodeId: string | null | undefined,
): TreeNode | undefined {
  return indexTree(nodes).get(nodeId ?? "");
}

/** Returns "First floor › Bathroom", or an empty string when there is no such node. */
export function getNodePath(
  nodes: readonly StructureNode[],
  nodeId: string | null | undefined,
): string {
  return findTreeNode(nodes, nodeId)?.path ?? "";
}

/** Returns the node and its descendants, in tree order. */
export function listSubtree(nodes: readonly StructureNode[], rootId: string): TreeNode[] {
  const tree = buildTree(nodes);
  const rootIndex = tree.findIndex(({ id }) => id === rootId);
  const root = tree[rootIndex];
  return root ? tree.slice(rootIndex, rootIndex + root.descendantCount + 1) : [];
}

export function findOnlyRoom(nodes: readonly StructureNode[]): StructureNode | undefined {
  const rooms = nodes.filter(({ kind }) => kind === "room");
  return rooms.length === 1 ? rooms[0] : undefined;
}

export function countRooms(nodes: readonly StructureNode[], parentId: string): number {
  return listSubtree(nodes, parentId).filter(({ id, kind }) => id !== parentId && kind === "room")
    .length;
}

export function omitCollapsedDescendants(
  tree: readonly TreeNode[],
  collapsedIds: readonly string[],
): TreeNode[] {
  let nextVisibleIndex = 0;
  return tree.filter((node, index) => {
    const isVisible = index >= nextVisibleIndex;
    if (isVisible && collapsedIds.includes(node.id)) {
      nextVisibleIndex = index + node.descendantCount + 1;
    }
    return isVisible;
  });
}

export function canHaveChildren(node: TreeNode, addedLevelCount = 1): boolean {
  return node.depth + addedLevelCount < MAX_STRUCTURE_DEPTH;
}

/** Returns the parents under which `node` makes no cycle and stays within the depth limit. */
export function listMoveTargets(nodes: readonly StructureNode[], node: TreeNode): TreeNode[] {
  const subtree = listSubtree(nodes, node.id);
  const movedNodes = new Set(subtree);
  const levelCount = new Set(subtree.map(({ depth }) => depth)).size;
  return buildTree(nodes).filter(
    (target) => !movedNodes.has(target) && canHaveChildren(target, levelCount),
  );
}

/** Returns the order that puts a node after the present children of `parentId`. */
export function getNextOrder(nodes: readonly StructureNode[], parentId: string | null): number {
  return nodes
    .filter((node) => node.parentId === parentId)
    .reduce((nextOrder, { order }) => Math.max(nextOrder, order + 1), 0);
}

/** Returns where a new node most likely belongs: a room on the last floor, a floor in a building. */
export function suggestParentId(nodes: readonly StructureNode[], kind: NodeKind): string | null {
  const findLastId = (parentKind: NodeKind): string | undefined =>
    buildTree(nodes)
      .filter((node) => node.kind === parentKind && canHaveChildren(node))
      .pop()?.id;
  if (kind === "room") {
    return findLastId("floor") ?? findLastId("building") ?? null;
  }
  return kind === "floor" ? (findLastId("building") ?? null) : null;
}
