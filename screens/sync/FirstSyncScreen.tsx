import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText, BarSurface, ErrorState, ListSkeleton, ScreenLayout } from "../../components";
import { layout } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { ConnectionError } from "../../services/apiErrors";
import { selectIsOnline } from "../../store/connectionSlice";
import { synchronizeRecords } from "../../store/thunks/syncThunks";

/** Shown after signing in, until the first page of the company feed has arrived. */
export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const topBar = (
    <BarSurface>
      <AppText variant="title" style={[styles.title, layout.readableWidth]}>
        {t("common.tabs.Projects")}
      </AppText>
    </BarSurface>
  );
  return (
    <ScreenLayout topBar={topBar}>
      {isOnline ? (
        <ListSkeleton />
      ) : (
        <ErrorState
          error={new ConnectionError()}
          onRetry={() => void dispatch(synchronizeRecords())}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.lg, paddingVertical: 11 },
});
