import { weakMapMemoize } from "@reduxjs/toolkit";

import { buildSearchText, createSearchMatcher } from "./search";
import type { CatalogItem, Unit } from "../types/records";
import { groupBy, sortBy } from "../utils/collections";

export type ItemKind = CatalogItem["kind"];

export const ITEM_KINDS = ["service", "material", "machine"] as const satisfies readonly ItemKind[];

export const PRESET_FORMULAS = {
  length: "l",
  perimeter: "2*(l+w)",
  lengths: "l*n",
  floor: "l*w",
  walls: "2*(l+w)*h",
  wall: "l*h",
  wallsAndCeiling: "2*(l+w)*h+l*w",
  triangle: "l*h/2",
  areas: "l*w*n",
  volume: "l*w*h",
  volumes: "l*w*h*n",
  count: "n",
  perArea: "l*w*n",
} as const;

type PresetName = keyof typeof PRESET_FORMULAS;

/** The first preset of a unit is its default. */
export const PRESETS_BY_UNIT: Record<Unit, readonly [PresetName, ...PresetName[]]> = {
  m: ["length", "perimeter", "lengths"],
  m2: ["floor", "walls", "wall", "wallsAndCeiling", "triangle", "areas"],
  m3: ["volume", "volumes"],
  pc: ["count", "perArea"],
  h: ["count", "perArea"],
  kg: ["count", "perArea"],
  l: ["count", "perArea"],
};

export function getDefaultFormula(unit: Unit): string {
  return PRESET_FORMULAS[PRESETS_BY_UNIT[unit][0]];
}

export function isCodeTaken(
  items: readonly CatalogItem[],
  { id, code }: Pick<CatalogItem, "id" | "code">,
): boolean {
  return code !== "" && items.some((item) => item.code === code && item.id !== id);
}

// Cached per record, so that a change to one item does not index the whole catalogue again.
const getSearchText = weakMapMemoize((item: CatalogItem) =>
  buildSearchText([item.name, item.code]),
);

/** Sorts by kind, then by name. Comparing search texts is much cheaper than using a collator. */
export function sortCatalog(items: readonly CatalogItem[]): CatalogItem[] {
  const itemsByKind = groupBy(sortBy(items, getSearchText), ({ kind }) => kind);
  return ITEM_KINDS.flatMap((kind) => itemsByKind.get(kind) ?? []);
}

export function searchCatalog(
  items: readonly CatalogItem[],
  query: string,
): readonly CatalogItem[] {
  if (query === "") {
    return items;
  }
  const isMatch = createSearchMatcher(query);
  return items.filter((item) => isMatch(getSearchText(item)));
}
