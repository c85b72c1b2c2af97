import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import type { useStoredFile } from "../../hooks/useStoredFile";
import { useTheme } from "../../hooks/useTheme";
import { EmptyState } from "../feedback/EmptyState";
import { ErrorState } from "../feedback/StandardStates";

export function FileSpinner(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      size="large"
      color={colors.primary}
      aria-label={t("common.loading")}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Fills a viewer while its file loads, has failed to load, or is still on a colleague's phone. */
export function UnavailableFile({
  file,
  error,
  reload,
}: ReturnType<typeof useStoredFile>): ReactElement {
  const { t } = useTranslation();
  if (file === undefined) {
    return <FileSpinner />;
  }
  if (error) {
    return <ErrorState error={error} onRetry={reload} />;
  }
  return (
    <EmptyState
      illustration="cloud-clock-outline"
      title={t("documents.awaitingUpload.title")}
      message={t("documents.awaitingUpload.message")}
    />
  );
}
