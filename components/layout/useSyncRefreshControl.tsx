import type { ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useAction } from "../../hooks/useAction";
import { useAppDispatch } from "../../hooks/useStore";
import { useTheme } from "../../hooks/useTheme";
import { synchronizeRecords } from "../../store/thunks/syncThunks";

export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const [refreshRecords, isRefreshing] = useAction(() => dispatch(synchronizeRecords()));
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshRecords}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
