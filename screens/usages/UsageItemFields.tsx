import { type ReactElement, useMemo, useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FreeItemFields } from "./FreeItemFields";
import type { UsageInput } from "./usageSchema";
import { PickerField } from "../../components";
import { listRecentItemIds, USAGE_KINDS } from "../../domain/usages";
import { useFormatter } from "../../hooks/useFormatter";
import { useCompanyRecord, useCompanyRecords } from "../../hooks/useRecords";
import { useAppSelector } from "../../hooks/useStore";
import { createCrossProjectSelector } from "../../store/selectors/recordSelectors";
import { selectMemberId } from "../../store/selectors/sessionSelectors";
import type { ProjectProps } from "../../types/navigation";
import type { CatalogItem } from "../../types/records";
import { CatalogItemSheet } from "../catalog/CatalogItemSheet";

const AS_USER_INPUT = { shouldDirty: true };

const selectSiteAndOwnUsages = createCrossProjectSelector(
  "usages",
  (usage, projectId: string, memberId: string) =>
    usage.projectId === projectId || usage.memberId === memberId,
);

function useRecentItemIds(projectId: string): string[] {
  const usages = useAppSelector((state) =>
    selectSiteAndOwnUsages(state, projectId, selectMemberId(state)),
  );
  return useMemo(() => listRecentItemIds(usages), [usages]);
}

/** Chooses a catalogue item or describes a free one. A new usage starts with the open catalogue. */
export function UsageItemFields({
  projectId,
  isNew,
}: ProjectProps & { isNew: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatPriceInput } = useFormatter();
  const { control, setValue } = useFormContext<UsageInput>();
  const itemId = useWatch({ control, name: "itemId" });
  const selectedItem = useCompanyRecord("catalogItems", itemId);
  const recentItemIds = useRecentItemIds(projectId);
  const hasCatalogItems = useCompanyRecords("catalogItems").some(
    (item) => item.active && item.kind !== "service",
  );
  const [isSheetOpen, setIsSheetOpen] = useState(isNew && hasCatalogItems);

  function selectItem(item: CatalogItem): void {
    setValue("itemId", item.id, AS_USER_INPUT);
    setValue("kind", item.kind === "machine" ? "machine" : "material");
    setValue("unit", item.unit);
    setValue("unitPrice", formatPriceInput(item.unitPrice));
    setValue("freeName", "");
    setValue("hours", "");
  }

  function selectFreeItem(name: string): void {
    if (itemId !== null) {
      setValue("itemId", null, AS_USER_INPUT);
      setValue("unitPrice", "");
    }
    if (name !== "") {
      setValue("freeName", name, AS_USER_INPUT);
    }
  }

  return (
    <>
      {(hasCatalogItems || itemId !== null) && (
        <PickerField
          label={t("usages.item")}
          text={itemId === null ? t("usages.freeItem") : (selectedItem?.name ?? "")}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {itemId === null && <FreeItemFields projectId={projectId} />}
      {isSheetOpen && (
        <CatalogItemSheet
          title={t("usages.title")}
          kinds={USAGE_KINDS}
          recentItemIds={recentItemIds}
          onSelect={selectItem}
          onSelectFreeItem={selectFreeItem}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
