import { v4 as createUuid } from "uuid";

import { getDefaultFormula } from "./catalog";
import type { CatalogItem, Schemas } from "../types/records";
import type { WriteDraft } from "../types/replication";
import { buildCreateWrite, buildUpdateWrite } from "./replication/changes";

export type SupplierArticle = Schemas["SupplierArticleRead"];

/** Two suppliers can use one number for different articles, so the name must match too. */
export function findCopiedItem(
  article: SupplierArticle,
  items: readonly CatalogItem[],
): CatalogItem | undefined {
  return items.find(
    (item) => item.name === article.name && [article.articleNumber, ""].includes(item.code),
  );
}

/** Adds the article to the catalogue, or updates the price of its earlier copy. */
export function buildArticleCopy(
  article: SupplierArticle,
  unitPrice: string,
  items: readonly CatalogItem[],
): WriteDraft {
  const copiedItem = findCopiedItem(article, items);
  if (copiedItem) {
    return buildUpdateWrite("catalogItems", copiedItem, { unitPrice, active: true });
  }
  const isCodeTaken = items.some((item) => item.code === article.articleNumber);
  return buildCreateWrite("catalogItems", {
    id: createUuid(),
    kind: "material",
    trade: "",
    code: isCodeTaken ? "" : article.articleNumber,
    name: article.name,
    description: article.description,
    unit: article.unit,
    unitPrice,
    formula: getDefaultFormula(article.unit),
    deductionThreshold: null,
    active: true,
  });
}
