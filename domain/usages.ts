import { getReservationName, getResourceKind } from "./planning/assignments";
import { buildUpdateWrite } from "./replication/changes";
import type { Assignment, Usage } from "../types/records";
import type { WriteDraft } from "../types/replication";
import { groupBy, pickChangedFields, sortBy } from "../utils/collections";

export const USAGE_KINDS = ["material", "machine"] as const satisfies readonly Usage["kind"][];

const MAX_RECENT_ITEM_COUNT = 8;

export type UsageFields = Omit<Usage, "id" | "revision" | "projectId" | "memberId">;

/** The quantity of such a usage is its hours, so they are entered only once. */
export function isHourlyMachine({ kind, unit }: Pick<Usage, "kind" | "unit">): boolean {
  return kind === "machine" && unit === "h";
}

/** Mirrors `align_hours` of the server. */
export function deriveHours(usage: Pick<Usage, "kind" | "unit" | "qty" | "hours">): number | null {
  if (usage.kind === "material") {
    return null;
  }
  return isHourlyMachine(usage) ? Number(usage.qty) : usage.hours;
}

/** Returns the ids of the catalogue items that were used last, the latest first. */
export function listRecentItemIds(usages: readonly Usage[]): string[] {
  const latestFirst = sortBy(usages, (usage) => -Date.parse(usage.date));
  const itemIds = new Set(latestFirst.flatMap((usage) => usage.itemId ?? []));
  return [...itemIds].slice(0, MAX_RECENT_ITEM_COUNT);
}

/** Returns the free and reserved names of `kind` on a site, each once and the latest first. */
export function listNameSuggestions(
  kind: Usage["kind"],
  usages: readonly Usage[],
  assignments: readonly Assignment[],
): { name: string; unit: Assignment["unit"] }[] {
  const logged = usages
    .filter((usage) => usage.kind === kind)
    .flatMap(({ freeName, unit, date }) => (freeName ? { name: freeName, unit, date } : []));
  const reserved = assignments
    .filter((assignment) => getResourceKind(assignment) === kind)
    .map((assignment) => ({ ...assignment, name: getReservationName(assignment) }));
  const latestFirst = sortBy([...logged, ...reserved], ({ date }) => -Date.parse(date));
  return [...groupBy(latestFirst, ({ name }) => name)]
    .slice(0, MAX_RECENT_ITEM_COUNT)
    .map(([name, [latest]]) => ({ name, unit: latest?.unit ?? null }));
}

export function buildUsageUpdate(usage: Usage, fields: UsageFields): WriteDraft {
  const changes = pickChangedFields(usage, fields);
  // After a change of item or unit the server replaces the price, unless the request has one.
  if (("itemId" in changes || "unit" in changes) && fields.unitPrice !== null) {
    changes.unitPrice = fields.unitPrice;
  }
  return buildUpdateWrite("usages", usage, changes);
}
