import type { IconName } from "../../components";
import { isTradeKey, type TradeKey } from "../../constants/trades";
import type { ItemKind } from "../../domain/catalog";
import type { CatalogItem } from "../../types/records";

export const KIND_ICONS: Record<ItemKind, IconName> = {
  service: "hammer-wrench",
  material: "package-variant-closed",
  machine: "engine-outline",
};

export const TRADE_ICONS: Record<TradeKey, IconName> = {
  painting: "format-paint",
  tiling: "view-grid-outline",
  drywall: "view-column-outline",
  flooring: "floor-plan",
  electrical: "flash-outline",
  plumbing: "pipe-wrench",
  carpentry: "hand-saw",
  roofing: "home-roof",
  masonry: "wall",
  landscaping: "tree-outline",
};

/** `item` is undefined for a free item. */
export function getItemIcon(item: CatalogItem | undefined): IconName {
  if (!item) {
    return "pencil-outline";
  }
  return item.kind === "service" && isTradeKey(item.trade)
    ? TRADE_ICONS[item.trade]
    : KIND_ICONS[item.kind];
}
