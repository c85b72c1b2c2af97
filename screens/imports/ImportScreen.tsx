import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ColumnList } from "./ColumnList";
import { ImportCounts } from "./ImportCounts";
import { ImportProgress } from "./ImportProgress";
import { ImportSource } from "./ImportSource";
import { ImportStart } from "./ImportStart";
import { ReportList } from "./ReportList";
import { type ImportFile, useImportFlow } from "./useImportFlow";
import { BottomBar, Button, ListRow, RowGroup, ScreenLayout, TopBar } from "../../components";
import { useFormatter } from "../../hooks/useFormatter";
import type { ImportOptions, ImportReport, ImportTarget } from "../../types/imports";

interface ReportProps {
  file: ImportFile;
  report: ImportReport;
}

interface ImportPreviewProps extends ReportProps {
  target: ImportTarget;
  onPickFile(): void;
  onChange(options: ImportOptions): void;
  onConfirm(): void;
}

function ImportPreview({ target, onConfirm, ...sourceProps }: ImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { file, report, onChange } = sourceProps;
  const count = report.createdCount + report.updatedCount + report.deletedCount;
  return (
    <>
      <ReportList report={report}>
        <ImportSource {...sourceProps} />
        <ImportCounts report={report} />
        {target !== "supplierArticles" && report.columns.length > 0 && (
          <ColumnList
            target={target}
            columns={report.columns}
            onChange={(index, field) =>
              onChange({
                ...file.options,
                columnFields: { ...file.options.columnFields, [index]: field },
              })
            }
          />
        )}
      </ReportList>
      <BottomBar>
        <Button
          label={
            count > 0
              ? t("imports.confirm", { count, number: formatNumber(count) })
              : t("imports.nothingToImport")
          }
          isDisabled={count === 0}
          onPress={onConfirm}
        />
      </BottomBar>
    </>
  );
}

function ImportResult({ file, report }: ReportProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ReportList report={report}>
        <RowGroup>
          <ListRow icon="check" tone="success" title={t("imports.finished")} subtitle={file.name} />
        </RowGroup>
        <ImportCounts report={report} />
      </ReportList>
      <BottomBar>
        <Button label={t("common.done")} onPress={() => navigation.goBack()} />
      </BottomBar>
    </>
  );
}

export function ImportScreen({ route }: StaticScreenProps<{ target: ImportTarget }>): ReactElement {
  const { target } = route.params;
  const { t } = useTranslation();
  const { step, pickFile, previewFile, importFile } = useImportFlow(target);
  const subtitle = step.name === "preview" ? t("imports.previewHint") : undefined;
  return (
    <ScreenLayout topBar={<TopBar title={t(`imports.titles.${target}`)} subtitle={subtitle} />}>
      {step.name === "start" && (
        <ImportStart target={target} error={step.error} onPickFile={pickFile} />
      )}
      {step.name === "sending" && <ImportProgress {...step} />}
      {step.name === "preview" && (
        <ImportPreview
          {...step}
          target={target}
          onPickFile={pickFile}
          onChange={(options) => previewFile({ ...step.file, options })}
          onConfirm={() => importFile(step.file)}
        />
      )}
      {step.name === "result" && <ImportResult {...step} />}
    </ScreenLayout>
  );
}
