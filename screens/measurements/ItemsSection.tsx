import { type ReactElement, useMemo, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DraftItemSheet } from "./DraftItemSheet";
import type { DraftProps, MeasurementInput } from "./measurementForm";
import { Button, ListRow, PickerField, RowGroup, SectionHeader } from "../../components";
import { formatFormula } from "../../domain/formula";
import {
  createFreeDraftItem,
  type DraftItem,
  previewQuantity,
  toCatalogDraftItem,
  upsertDraftItem,
} from "../../domain/measurementDrafts";
import { getItemName, listRecentItemIds } from "../../domain/measurements";
import { useFormatter } from "../../hooks/useFormatter";
import { useCompanyTable, useProjectRecords } from "../../hooks/useRecords";
import type { ProjectProps } from "../../types/navigation";
import { CatalogItemSheet } from "../catalog/CatalogItemSheet";
import { getItemIcon } from "../catalog/itemIcons";

/** `replacedItem` is undefined while an item is being added. */
type OpenSheet = { replacedItem?: DraftItem } & (
  { name: "catalog" } | { name: "item"; item: DraftItem }
);

function DraftItemRow({
  draft,
  item,
  onPress,
}: DraftProps & { item: DraftItem; onPress(): void }): ReactElement {
  const { formatInput, formatQuantity } = useFormatter();
  const catalogItems = useCompanyTable("catalogItems");
  const formula = formatFormula(item.formula, formatInput);
  const quantity = draft.items.length > 1 && previewQuantity(draft, item);
  return (
    <ListRow
      title={getItemName(item, catalogItems)}
      subtitle={
        typeof quantity === "string"
          ? `${formula} = ${formatQuantity(quantity, item.unit)}`
          : formula
      }
      icon={getItemIcon(catalogItems[item.itemId ?? ""])}
      onPress={onPress}
    />
  );
}

export function ItemsSection({ projectId, draft }: ProjectProps & DraftProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<MeasurementInput, "items">({ name: "items" });
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const measurements = useProjectRecords("measurements", projectId);
  const recentItemIds = useMemo(() => listRecentItemIds(measurements), [measurements]);
  const items = field.value;
  const replacedItem = openSheet?.replacedItem;
  const isGroup = draft.mode === "group";
  const title = t(isGroup ? "measurements.items" : "measurements.item");

  const closeSheet = (): void => setOpenSheet(null);
  const openCatalog = (item?: DraftItem): void =>
    setOpenSheet({ name: "catalog", replacedItem: item });
  const saveItem = (item: DraftItem): void =>
    field.onChange(upsertDraftItem(items, item, replacedItem));

  function removeItem(): void {
    field.onChange(items.filter(({ key }) => key !== replacedItem?.key));
    closeSheet();
  }

  const headerAction = isGroup
    ? { label: t("measurements.addItem"), onPress: () => openCatalog() }
    : { label: t("common.change"), onPress: () => openCatalog(items[0]) };
  return (
    <>
      {items.length > 0 ? (
        <SectionHeader title={title} action={headerAction} />
      ) : (
        <PickerField
          label={title}
          text=""
          error={fieldState.error?.message}
          onPress={openCatalog}
        />
      )}
      <RowGroup>
        {items.map((item) => (
          <DraftItemRow
            key={item.key}
            draft={draft}
            item={item}
            onPress={() => setOpenSheet({ name: "item", item, replacedItem: item })}
          />
        ))}
      </RowGroup>
      {openSheet?.name === "catalog" && (
        <CatalogItemSheet
          recentItemIds={recentItemIds}
          onSelect={(item) => saveItem(toCatalogDraftItem(item))}
          onSelectFreeItem={(name) =>
            setOpenSheet({ name: "item", item: createFreeDraftItem(name), replacedItem })
          }
          onClose={closeSheet}
        />
      )}
      {openSheet?.name === "item" && (
        <DraftItemSheet
          projectId={projectId}
          item={openSheet.item}
          footer={
            isGroup &&
            replacedItem && (
              <Button variant="destructive" label={t("common.remove")} onPress={removeItem} />
            )
          }
          onSave={saveItem}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
