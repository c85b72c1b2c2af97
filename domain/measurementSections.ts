/** Arranges a project's measurements by room or by item, for the tab and the measurement sheet. */
import { getItemName, sumQuantities } from "./measurements";
import { buildTree } from "./structure";
import type { CatalogItem, Measurement, RecordTable, StructureNode, Unit } from "../types/records";
import { groupBy, sortBy, sortByName } from "../utils/collections";

export interface NamedMeasurement extends Measurement {
  itemName: string;
  itemCode: string;
  nodePath: string;
}

interface MeasurementSection {
  key: string;
  title: string;
  measurements: NamedMeasurement[];
}

export interface ItemSection extends MeasurementSection {
  code: string;
  unit: Unit;
  totalQuantity: string;
}

/** Items are in the order of their codes, then of their names; their rooms are in tree order. */
export function buildItemSections(
  measurements: readonly Measurement[],
  nodes: readonly StructureNode[],
  catalogItems: RecordTable<CatalogItem>,
): ItemSection[] {
  const measurementsByNode = groupBy(
    sortBy(measurements, ({ createdAt }) => createdAt),
    ({ nodeId }) => nodeId,
  );
  const namedMeasurements = buildTree(nodes).flatMap((node) =>
    (measurementsByNode.get(node.id) ?? []).map((measurement) => ({
      ...measurement,
      itemName: getItemName(measurement, catalogItems),
      itemCode: catalogItems[measurement.itemId ?? ""]?.code ?? "",
      nodePath: node.path,
    })),
  );
  const groups = groupBy(
    namedMeasurements,
    ({ itemId, freeName, unit }) => `${unit}:${itemId ?? freeName}`,
  );
  const sections = [...groups].flatMap(([key, group]) => {
    const [first] = group;
    return first
      ? {
          key,
          title: first.itemName,
          code: first.itemCode,
          unit: first.unit,
          totalQuantity: sumQuantities(group),
          measurements: group,
        }
      : [];
  });
  return sortBy(
    sortByName(sections, ({ code, title }) => `${code} ${title}`),
    ({ code }) => Number(code === ""),
  );
}

/** Rooms are in tree order, and their items in the order of `itemSections`. */
export function buildRoomSections(
  itemSections: readonly ItemSection[],
  nodes: readonly StructureNode[],
): MeasurementSection[] {
  const groups = groupBy(
    itemSections.flatMap((section) => section.measurements),
    ({ nodeId }) => nodeId,
  );
  return buildTree(nodes).flatMap(({ id, path }) => {
    const measurements = groups.get(id);
    return measurements ? { key: id, title: path, measurements } : [];
  });
}
