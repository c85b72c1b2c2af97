import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { ListRow } from "./ListRow";
import { useAction } from "../../hooks/useAction";
import { useAppSelector } from "../../hooks/useStore";
import { useTheme } from "../../hooks/useTheme";
import { selectIsOnline } from "../../store/connectionSlice";

type OnlineRowProps = Omit<ComponentProps<typeof ListRow>, "onPress" | "trailing"> & {
  onPress(): Promise<unknown> | void;
};

/** A row whose action needs the server. It says so while offline, and shows that it is running. */
export function OnlineRow({ onPress, ...rowProps }: OnlineRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useAppSelector(selectIsOnline);
  const [runAction, isRunning] = useAction(async () => onPress());

  if (!isOnline) {
    const { icon, title } = rowProps;
    return <ListRow icon={icon} tone="neutral" title={title} subtitle={t("common.onlineOnly")} />;
  }
  const spinner = <ActivityIndicator aria-label={t("common.loading")} color={colors.primary} />;
  return <ListRow {...rowProps} trailing={isRunning ? spinner : undefined} onPress={runAction} />;
}
