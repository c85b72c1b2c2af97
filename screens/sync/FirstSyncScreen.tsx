import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  AppText,
  BarSurface,
  BottomBar,
  Button,
  ErrorState,
  ListSkeleton,
  ScreenLayout,
} from "../../components";
import { layout } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { ConnectionError } from "../../services/apiErrors";
import { selectIsOnline } from "../../store/connectionSlice";
import { synchronizeRecords } from "../../store/thunks/syncThunks";
import { useSignOut } from "../account/useSignOut";

/** Shown after signing in, until the first page of the company feed has arrived. */
export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const email = useAppSelector((state) => state.session.account?.email);
  const requestSignOut = useSignOut();
  const topBar = (
    <BarSurface>
      <AppText variant="title" style={[styles.title, layout.readableWidth]}>
        {t("common.tabs.Projects")}
      </AppText>
    </BarSurface>
  );
  return (
    <ScreenLayout topBar={topBar}>
      <View style={styles.content}>
        {isOnline ? (
          <ListSkeleton />
        ) : (
          <ErrorState
            error={new ConnectionError()}
            onRetry={() => void dispatch(synchronizeRecords())}
          />
        )}
      </View>
      <BottomBar>
        <View style={layout.row}>
          <View style={layout.fill}>
            <AppText variant="caption" color="textSecondary">
              {t("sync.signedInAs")}
            </AppText>
            <AppText variant="small" weight="medium">
              {email}
            </AppText>
          </View>
          <Button variant="tonal" label={t("account.signOut.action")} onPress={requestSignOut} />
        </View>
      </BottomBar>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, overflow: "hidden" },
  title: { paddingHorizontal: spacing.lg, paddingVertical: 11 },
});
