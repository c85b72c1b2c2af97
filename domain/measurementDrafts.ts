/** What the editor shows: rooms, items and one set of dimensions, for one measurement or a group. */
import { v4 as createUuid } from "uuid";

import { getDefaultFormula } from "./catalog";
import {
  catchFormulaError,
  type Dimensions,
  FormulaError,
  listVariables,
  type Variable,
} from "./formula";
import { calculateQuantity, type Deduction, type QuantityInput } from "./measurements";
import type { CatalogItem, Measurement } from "../types/records";
import { groupBy, sortBy } from "../utils/collections";

type ItemFields = Pick<
  Measurement,
  "itemId" | "freeName" | "unit" | "formula" | "deductionThreshold"
>;

export interface DraftItem extends ItemFields {
  /** Stays the same while the item is edited, so that its measurements keep their ids. */
  key: string;
  takesDeductions: boolean;
}

interface MeasurementDraft {
  nodeIds: string[];
  items: DraftItem[];
  dims: Dimensions;
  deductions: Deduction[];
}

/** The fields of a measurement that the editor does not show. */
export type MeasurementIdentity = Pick<
  Measurement,
  "id" | "revision" | "projectId" | "groupId" | "createdBy" | "createdAt"
>;

interface DraftCell {
  nodeId: string;
  item: DraftItem;
  original: Measurement | undefined;
}

function pickItemFields({
  itemId,
  freeName,
  unit,
  formula,
  deductionThreshold,
}: ItemFields): ItemFields {
  return { itemId, freeName, unit, formula, deductionThreshold };
}

function getItemKey(item: ItemFields): string {
  return JSON.stringify(pickItemFields(item));
}

/** Windows and doors belong to walls, which are the areas that have a height. */
function toDraftItem(item: ItemFields): DraftItem {
  const takesDeductions = listVariables([item.formula]).includes("h");
  return { ...pickItemFields(item), key: getItemKey(item), takesDeductions };
}

export function toCatalogDraftItem(item: CatalogItem): DraftItem {
  return toDraftItem({ ...item, itemId: item.id, freeName: null });
}

export function createFreeDraftItem(freeName: string): DraftItem {
  const unit = "m2";
  return toDraftItem({
    itemId: null,
    freeName,
    unit,
    formula: getDefaultFormula(unit),
    deductionThreshold: null,
  });
}

/** Puts `item` in place of `replacedItem`, or appends it. An item that is present is not repeated. */
export function upsertDraftItem(
  items: DraftItem[],
  item: DraftItem,
  replacedItem?: DraftItem,
): DraftItem[] {
  if (items.some((other) => getItemKey(other) === getItemKey(item))) {
    return items;
  }
  return replacedItem
    ? items.map((other) => (other.key === replacedItem.key ? { ...item, key: other.key } : other))
    : [...items, { ...toDraftItem(item), key: createUuid() }];
}

export function toDraft(measurements: readonly Measurement[]): MeasurementDraft {
  const deductions = measurements.find(
    (measurement) => measurement.deductions.length > 0,
  )?.deductions;
  const items = measurements.map((measurement) => ({
    ...toDraftItem(measurement),
    ...(deductions && { takesDeductions: measurement.deductions.length > 0 }),
  }));
  return {
    nodeIds: [...new Set(measurements.map(({ nodeId }) => nodeId))],
    items: [...new Map(items.map((item) => [item.key, item])).values()],
    dims: measurements[0]?.dims ?? {},
    deductions: deductions ?? [],
  };
}

export function listAreaItems(items: readonly DraftItem[]): DraftItem[] {
  return items.filter(({ unit }) => unit === "m2");
}

/** Returns the areas that take the deductions. The first area does when none is marked. */
export function listDeductedKeys(items: readonly DraftItem[]): string[] {
  const areaItems = listAreaItems(items);
  const markedItems = areaItems.filter((item) => item.takesDeductions);
  return (markedItems.length > 0 ? markedItems : areaItems.slice(0, 1)).map(({ key }) => key);
}

export function toQuantityInput(
  draft: MeasurementDraft,
  item: DraftItem,
): QuantityInput & ItemFields {
  const deductions = listDeductedKeys(draft.items).includes(item.key) ? draft.deductions : [];
  return { ...pickItemFields(item), dims: draft.dims, deductions };
}

export function previewQuantity(draft: MeasurementDraft, item: DraftItem): string | FormulaError {
  return catchFormulaError(() => calculateQuantity(toQuantityInput(draft, item)));
}

/** Returns the first item whose dimensions are complete but give no valid quantity. */
export function findQuantityError(
  draft: MeasurementDraft,
): { item: DraftItem; error: FormulaError } | undefined {
  for (const item of draft.items) {
    const result = previewQuantity(draft, item);
    if (result instanceof FormulaError && result.reason !== "missing_dimension") {
      return { item, error: result };
    }
  }
  return undefined;
}

/** Pairs each room with each item, except for pairs that were detached from the group or deleted. */
export function listDraftCells(
  { nodeIds, items }: Pick<MeasurementDraft, "nodeIds" | "items">,
  originals: readonly Measurement[],
): DraftCell[] {
  const originalsByNode = groupBy(originals, ({ nodeId }) => nodeId);
  const originalKeys = new Set(originals.map(getItemKey));
  const cells = nodeIds.flatMap((nodeId) =>
    items.map((item) => {
      const original = originalsByNode.get(nodeId)?.find((other) => getItemKey(other) === item.key);
      return { nodeId, item, original };
    }),
  );
  return cells.filter(
    ({ nodeId, item, original }) =>
      original !== undefined || !originalsByNode.has(nodeId) || !originalKeys.has(item.key),
  );
}

/** Throws a `FormulaError` when a quantity is not valid. */
export function buildMeasurements(
  draft: MeasurementDraft,
  originals: readonly Measurement[],
  createIdentity: () => MeasurementIdentity,
): Measurement[] {
  return listDraftCells(draft, originals).map(({ nodeId, item, original }) => {
    const input = toQuantityInput(draft, item);
    return {
      ...(original ?? createIdentity()),
      ...input,
      nodeId,
      quantity: calculateQuantity(input),
    };
  });
}

/** Returns the lengths last measured in the rooms. A measurement that has more of `variables` wins. */
export function findLastDimensions(
  measurements: readonly Measurement[],
  nodeIds: readonly string[],
  variables: readonly Variable[],
): Dimensions {
  const lengthVariables = variables.filter((variable) => variable !== "n");
  const roomMeasurements = measurements.filter(({ nodeId }) => nodeIds.includes(nodeId));
  const candidates = sortBy(roomMeasurements, ({ createdAt }) => createdAt).map(({ dims }) =>
    Object.entries(dims).filter(([name]) => lengthVariables.some((variable) => variable === name)),
  );
  return Object.fromEntries(sortBy(candidates, (entries) => entries.length).pop() ?? []);
}
