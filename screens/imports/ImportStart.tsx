import { t as translate } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Notice } from "../../components";
import { useAppSelector } from "../../hooks/useStore";
import { ApiError } from "../../services/apiErrors";
import { describeError } from "../../services/errorMessages";
import { selectIsOnline } from "../../store/connectionSlice";
import type { ImportTarget } from "../../types/imports";

interface ImportStartProps {
  target: ImportTarget;
  /** Why the previous file was not imported. */
  error: unknown;
  onPickFile(): void;
}

function describeImportError(error: unknown): string {
  if (error instanceof ApiError && error.body.code === "import_unreadable") {
    const { details } = error.body;
    return translate("imports.fileProblem", { context: details.problem, replace: details });
  }
  return describeError(error);
}

export function ImportStart({ target, error, onPickFile }: ImportStartProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <>
      {error !== undefined && <Notice isStrip tone="error" message={describeImportError(error)} />}
      <EmptyState
        illustration={isOnline ? "file-import-outline" : "cloud-off-outline"}
        title={t(`imports.start.${target}.title`)}
        message={t(isOnline ? `imports.start.${target}.message` : "common.needsConnection")}
        action={
          isOnline && { label: t("imports.chooseFile"), icon: "paperclip", onPress: onPickFile }
        }
      />
    </>
  );
}
