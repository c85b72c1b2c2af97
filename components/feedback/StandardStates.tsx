/** The empty states that every list and detail screen needs. */
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "./EmptyState";
import { ConnectionError } from "../../services/apiErrors";
import { describeError } from "../../services/errorMessages";
import { ScreenLayout } from "../layout/ScreenLayout";
import { TopBar } from "../layout/TopBar";

export function NoResults({ onReset }: { onReset(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="magnify"
      title={t("common.noResults.title")}
      message={t("common.noResults.message")}
      secondaryAction={{ label: t("common.noResults.reset"), onPress: onReset }}
    />
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const isUnreachable = error instanceof ConnectionError;
  return (
    <EmptyState
      illustration={isUnreachable ? "cloud-off-outline" : "alert-circle-outline"}
      title={t(isUnreachable ? "errors.unreachable" : "common.loadFailed")}
      message={isUnreachable ? t("common.needsConnection") : describeError(error)}
      action={{ label: t("common.retry"), icon: "refresh", onPress: onRetry }}
    />
  );
}

/** Replaces a screen whose record was deleted elsewhere, or is no longer visible. */
export function MissingRecordScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenLayout topBar={<TopBar title={title} />}>
      <EmptyState
        illustration="file-hidden"
        title={t("common.missingRecord.title")}
        message={t("common.missingRecord.message")}
        action={{ label: t("common.goBack"), onPress: () => navigation.goBack() }}
      />
    </ScreenLayout>
  );
}
