/** Writes to a project's structure that change several records at once. */
import { v4 as createUuid } from "uuid";

import { buildCreateChange, buildDeleteChange, buildUpdateChange } from "./replication/changes";
import { buildCompoundWrite } from "./replication/compoundWrite";
import { getNextOrder, listSubtree } from "./structure";
import { COLLECTION_PATHS } from "../constants/collections";
import type { RecordOf, Schemas, StructureNode } from "../types/records";
import type { WriteDraft } from "../types/replication";

const PATH = COLLECTION_PATHS.structureNodes;

type NodeCollectionName =
  "structureNodes" | "measurements" | "surveyEntries" | "photos" | "sketches";
/** Nodes, and the records that refer to nodes. */
export type NodeRecords = { [C in NodeCollectionName]: readonly RecordOf<C>[] };

export function buildReorderWrite(
  projectId: string,
  siblings: readonly StructureNode[],
): WriteDraft {
  const body: Schemas["StructureNodeOrder"] = { projectId, nodeIds: siblings.map(({ id }) => id) };
  return buildCompoundWrite(
    { method: "POST", path: `${PATH}/reorder`, body },
    siblings.map((node, order) => buildUpdateChange("structureNodes", node, { order })),
  );
}

/** Copies `root` with its descendants, and puts the copy after the last of its siblings. */
export function buildDuplicateWrite(
  nodes: readonly StructureNode[],
  root: StructureNode,
  rootLabel: string,
): WriteDraft {
  const { projectId } = root;
  const rootFields = { label: rootLabel, order: getNextOrder(nodes, root.parentId) };
  const copyIds = new Map<string | null, string>();
  const copies = listSubtree(nodes, root.id).map(({ id, parentId, label, kind, order }) => {
    const copy = {
      id: createUuid(),
      parentId: copyIds.get(parentId) ?? parentId,
      label,
      kind,
      order,
    };
    copyIds.set(id, copy.id);
    return id === root.id ? { ...copy, ...rootFields } : copy;
  });
  const body: Schemas["StructureNodeBatch"] = { projectId, nodes: copies };
  return buildCompoundWrite(
    { method: "POST", path: `${PATH}/batch`, body },
    copies.map((copy) => buildCreateChange("structureNodes", { ...copy, projectId })),
  );
}

/** Returns the node, its descendants and the records that refer to any of them. */
export function filterSubtreeRecords(records: NodeRecords, rootId: string): NodeRecords {
  const structureNodes = listSubtree(records.structureNodes, rootId);
  const nodeIds = new Set<string | null>(structureNodes.map(({ id }) => id));
  const isInSubtree = ({ nodeId }: { nodeId: string | null }): boolean => nodeIds.has(nodeId);
  return {
    structureNodes,
    measurements: records.measurements.filter(isInSubtree),
    surveyEntries: records.surveyEntries.filter(isInSubtree),
    photos: records.photos.filter(isInSubtree),
    sketches: records.sketches.filter(isInSubtree),
  };
}

export function buildSubtreeDeleteWrite(records: NodeRecords, rootId: string): WriteDraft {
  const subtree = filterSubtreeRecords(records, rootId);
  return buildCompoundWrite({ method: "DELETE", path: `${PATH}/${rootId}` }, [
    ...subtree.structureNodes.map((node) => buildDeleteChange("structureNodes", node)),
    ...subtree.measurements.map((measurement) => buildDeleteChange("measurements", measurement)),
    ...subtree.surveyEntries.map((entry) => buildDeleteChange("surveyEntries", entry)),
    ...subtree.photos.map((photo) => buildUpdateChange("photos", photo, { nodeId: null })),
    ...subtree.sketches.map((sketch) => buildUpdateChange("sketches", sketch, { nodeId: null })),
  ]);
}
