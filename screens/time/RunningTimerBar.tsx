import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TimerClock } from "./TimerClock";
import { TimerIcon } from "./TimerIcon";
import { useTimer } from "./useTimer";
import { AppText, IconButton, Touchable } from "../../components";
import { layout } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { useCompanyRecord } from "../../hooks/useRecords";
import { useTheme } from "../../hooks/useTheme";

export function RunningTimerBar({ isHidden }: { isHidden: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { runningTimer: timer, toggleBreak, stopTimer } = useTimer();
  const project = useCompanyRecord("projects", timer?.projectId);
  if (isHidden || !timer) {
    return null;
  }
  const isOnBreak = timer.breakStartedAt !== null;
  return (
    <View style={{ backgroundColor: colors.brand }}>
      <View style={[styles.content, layout.readableWidth]}>
        <Touchable
          aria-label={t("time.timer.show")}
          onPress={() => navigation.navigate("Main", { screen: "Today" })}
          style={[layout.fill, layout.row, styles.summary]}
        >
          <TimerIcon timer={timer} />
          <AppText
            variant="small"
            weight="medium"
            color="onBrand"
            numberOfLines={1}
            style={layout.fill}
          >
            {isOnBreak ? `${t("time.break")} · ${project?.name}` : project?.name}
          </AppText>
          <TimerClock timer={timer} weight="semibold" color="onBrand" />
        </Touchable>
        <IconButton
          icon={isOnBreak ? "play" : "coffee-outline"}
          label={t(isOnBreak ? "time.timer.resume" : "time.break")}
          color="onBrand"
          onPress={() => toggleBreak(timer)}
        />
        <IconButton
          icon="stop"
          label={t("time.timer.stop")}
          color="accent"
          onPress={() => stopTimer(timer)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: "row", paddingRight: spacing.xs },
  summary: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
});
