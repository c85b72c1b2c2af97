import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ImportFile } from "./useImportFlow";
import { EnumField, ListRow, PickerField, RowGroup, TextPromptSheet } from "../../components";
import { useFormatter } from "../../hooks/useFormatter";
import type { ImportOptions, ImportReport } from "../../types/imports";

interface ImportSourceProps {
  file: ImportFile;
  report: ImportReport;
  onPickFile(): void;
  onChange(options: ImportOptions): void;
}

/** The file of a preview, with its worksheet or its supplier. */
export function ImportSource({
  file,
  report,
  onPickFile,
  onChange,
}: ImportSourceProps): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatter();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="file-outline"
          title={file.name}
          subtitle={formatFileSize(file.sizeBytes)}
          onPress={onPickFile}
        />
      </RowGroup>
      {report.sheetNames.length > 1 && (
        <EnumField
          label={t("imports.sheet")}
          options={report.sheetNames.map((name) => ({ value: name, label: name }))}
          value={report.sheetName ?? ""}
          onChange={(sheetName) => onChange({ sheetName })}
        />
      )}
      {report.supplierName !== null && (
        <PickerField
          label={t("imports.supplier")}
          hint={t("imports.supplierHint")}
          text={report.supplierName}
          icon="pencil-outline"
          onPress={() => setIsPromptOpen(true)}
        />
      )}
      {isPromptOpen && (
        <TextPromptSheet
          title={t("imports.supplier")}
          label={t("common.name")}
          initialText={report.supplierName ?? ""}
          onSave={(supplierName) => onChange({ supplierName })}
          onClose={() => setIsPromptOpen(false)}
        />
      )}
    </>
  );
}
