/** The survey of a building's existing condition: its rooms, its progress and its writes. */
import { v5 as createNameBasedUuid } from "uuid";

import { roundMoney, sumDecimals } from "./money";
import { buildCreateWrite, buildUpdateChange, buildUpdateWrite } from "./replication/changes";
import { buildTree, type TreeNode } from "./structure";
import { type Condition, CONDITIONS } from "../constants/conditions";
import type { Photo, StructureNode, SurveyEntry } from "../types/records";
import type { WriteDraft } from "../types/replication";
import { pickChangedFields, sortBy } from "../utils/collections";

const ENTRY_ID_NAMESPACE = "5d1f6f0e-8c0b-4a57-9a53-6f1f3c2b7e41";

export interface SurveyItem extends TreeNode {
  entry: SurveyEntry | undefined;
}

export interface SurveySummary {
  itemCount: number;
  assessedCount: number;
  /** Only the conditions that occur, from the best to the worst. */
  conditionCounts: { condition: Condition; count: number }[];
  /** Null when no entry has an estimate, as is always the case for a worker. */
  estimateTotal: string | null;
}

type Assessment = Pick<SurveyEntry, "condition" | "notes" | "photoIds" | "estimate">;

/** Whether each photo belongs to an entry. A photo without a choice does if it shows the room. */
type PhotoChoices = Record<string, boolean>;

/** Returns what a survey covers, in tree order. A floor or building counts once it is assessed. */
export function listSurveyItems(
  nodes: readonly StructureNode[],
  entries: readonly SurveyEntry[],
): SurveyItem[] {
  const entriesByNodeId = new Map(entries.map((entry) => [entry.nodeId, entry]));
  return buildTree(nodes)
    .map((node) => ({ ...node, entry: entriesByNodeId.get(node.id) }))
    .filter(
      ({ kind, descendantCount, entry }) => kind === "room" || descendantCount === 0 || entry,
    );
}

export function summarizeSurvey(items: readonly SurveyItem[]): SurveySummary {
  const entries = items.flatMap(({ entry }) => entry ?? []);
  const estimates = entries.flatMap(({ estimate }) => estimate ?? []);
  return {
    itemCount: items.length,
    assessedCount: entries.length,
    conditionCounts: CONDITIONS.map((condition) => ({
      condition,
      count: entries.filter((entry) => entry.condition === condition).length,
    })).filter(({ count }) => count > 0),
    estimateTotal: estimates.length > 0 ? roundMoney(sumDecimals(estimates)) : null,
  };
}

/** Returns the first unassessed item after the current one, continuing from the start. */
export function findNextItem(
  items: readonly SurveyItem[],
  currentNodeId?: string,
): SurveyItem | undefined {
  const followingItems = items.slice(items.findIndex(({ id }) => id === currentNodeId) + 1);
  return [...followingItems, ...items].find(({ id, entry }) => !entry && id !== currentNodeId);
}

function sortPhotos(photos: readonly Photo[]): Photo[] {
  return sortBy(photos, (photo) => Date.parse(photo.takenAt));
}

/** Leaves out the photos that have been deleted since. */
export function listEntryPhotos(photos: readonly Photo[], entry: SurveyEntry): Photo[] {
  return sortPhotos(photos.filter((photo) => entry.photoIds.includes(photo.id)));
}

export function getPhotoChoices(photos: readonly Photo[], entry: SurveyEntry): PhotoChoices {
  const roomPhotos = photos.filter((photo) => photo.nodeId === entry.nodeId);
  const photoIds = [...roomPhotos.map((photo) => photo.id), ...entry.photoIds];
  return Object.fromEntries(photoIds.map((id) => [id, entry.photoIds.includes(id)]));
}

/** Returns the photos to offer for a node, and the ids of the chosen ones among them. */
export function resolvePhotoChoices(
  photos: readonly Photo[],
  nodeId: string,
  choices: PhotoChoices,
): { offeredPhotos: Photo[]; photoIds: string[] } {
  const offeredPhotos = sortPhotos(
    photos.filter((photo) => photo.nodeId === nodeId || photo.id in choices),
  );
  const photoIds = offeredPhotos.map(({ id }) => id).filter((id) => choices[id] ?? true);
  return { offeredPhotos, photoIds };
}

/**
 * Every phone derives the same id from the node. The server merges two entries that were created
 * offline, and the later edits of both phones then reach that one entry.
 */
export function buildEntryCreation(
  fields: Assessment & Pick<SurveyEntry, "projectId" | "nodeId">,
): WriteDraft {
  const id = createNameBasedUuid(fields.nodeId, ENTRY_ID_NAMESPACE);
  return buildCreateWrite("surveyEntries", { ...fields, id });
}

/** `base` is what the user saw. The server keeps the note lines and photos that it lacks. */
export function buildEntryUpdate(
  entry: SurveyEntry,
  assessment: Assessment,
  { notes, photoIds }: Pick<SurveyEntry, "notes" | "photoIds">,
): WriteDraft {
  const fields = pickChangedFields(entry, assessment);
  const body = { ...fields, base: { notes, photoIds } };
  return {
    request: buildUpdateWrite("surveyEntries", entry, body).request,
    changes: [buildUpdateChange("surveyEntries", entry, fields)],
  };
}
