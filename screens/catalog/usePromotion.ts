import { getDefaultFormula } from "../../domain/catalog";
import { useCompanyRecord, useProjectRecords } from "../../hooks/useRecords";
import { useAppDispatch } from "../../hooks/useStore";
import { updateRecord } from "../../store/thunks/writeThunks";
import type { CatalogItem, Measurement, Usage } from "../../types/records";

/** The measurement or usage whose free item becomes a catalogue item. */
export interface PromotionSource {
  collection: "measurements" | "usages";
  projectId: string;
  recordId: string;
}

interface Promotion {
  /** What the free item already tells about the new catalogue item. */
  itemFields: Partial<CatalogItem>;
  /** Links the source, and the project's other free items of the same name and unit. */
  linkRecords(item: Pick<CatalogItem, "id" | "unit">): Promise<void>;
}

function toItemFields(record: Measurement | Usage): Partial<CatalogItem> {
  const fields = { name: record.freeName ?? "", unit: record.unit };
  return "formula" in record
    ? { ...fields, formula: record.formula, deductionThreshold: record.deductionThreshold }
    : {
        ...fields,
        formula: getDefaultFormula(record.unit),
        kind: record.kind,
        unitPrice: record.unitPrice,
      };
}

export function usePromotion(source: PromotionSource | undefined): Promotion | undefined {
  const { collection = "measurements", projectId = "", recordId } = source ?? {};
  const dispatch = useAppDispatch();
  const project = useCompanyRecord("projects", projectId);
  const records = useProjectRecords(collection, projectId);
  const sourceRecord = records.find(({ id }) => id === recordId);
  if (!sourceRecord) {
    return undefined;
  }
  const matchingRecords = records.filter(
    ({ itemId, freeName, unit }) =>
      itemId === null && freeName === sourceRecord.freeName && unit === sourceRecord.unit,
  );
  const [firstTrade = "", ...otherTrades] = project?.trades ?? [];
  return {
    itemFields: {
      ...toItemFields(sourceRecord),
      trade: otherTrades.length === 0 ? firstTrade : "",
    },
    async linkRecords(item) {
      // A price per another unit must not apply to the recorded quantities.
      for (const record of matchingRecords.filter(({ unit }) => unit === item.unit)) {
        await dispatch(updateRecord(collection, record, { itemId: item.id }, { freeName: null }));
      }
    },
  };
}
