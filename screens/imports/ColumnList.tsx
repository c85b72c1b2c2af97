import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, RowGroup, SectionHeader, SelectionSheet, StatusChip } from "../../components";
import type { ImportField, ImportReport } from "../../types/imports";

/** Outlook exports about 90 columns, most of them empty. */
const MAX_COLUMN_COUNT_WITH_EMPTY_ONES = 12;
const IGNORED = "";

interface ColumnListProps {
  target: "contacts" | "catalogItems";
  columns: ImportReport["columns"];
  onChange(columnIndex: number, field: ImportField | null): void;
}

export function ColumnList({ target, columns, onChange }: ColumnListProps): ReactElement {
  const { t } = useTranslation();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const fieldLabels: Record<string, string> = {
    [IGNORED]: t("imports.ignoredColumn"),
    ...t(`imports.fields.${target}`, { returnObjects: true }),
  };
  const shownColumns = columns
    .map((column, index) => ({
      ...column,
      index,
      header: column.header || t("imports.column", { number: index + 1 }),
    }))
    .filter(({ example }) => example !== "" || columns.length <= MAX_COLUMN_COUNT_WITH_EMPTY_ONES);
  const editedColumn = shownColumns.find(({ index }) => index === editedIndex);

  return (
    <>
      <SectionHeader title={t("imports.columns")} />
      <RowGroup>
        {shownColumns.map(({ index, header, example, field }) => (
          <ListRow
            key={index}
            title={header}
            subtitle={example}
            aside={
              <StatusChip
                label={fieldLabels[field ?? IGNORED] ?? ""}
                tone={field ? "primary" : "neutral"}
                icon="pencil-outline"
              />
            }
            onPress={() => setEditedIndex(index)}
          />
        ))}
      </RowGroup>
      {editedColumn && (
        <SelectionSheet
          title={editedColumn.header}
          options={Object.entries(fieldLabels).map(([value, label]) => ({ value, label }))}
          selectedValues={[editedColumn.field ?? IGNORED]}
          onSelect={(value) =>
            onChange(editedColumn.index, value === IGNORED ? null : (value as ImportField))
          }
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
