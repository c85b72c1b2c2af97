import { type ComponentProps, type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TIME_KIND_ICONS } from "./icons";
import { useTimer } from "./useTimer";
import { type Action, Button } from "../../components";
import { layout } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import type { Project, TimeEntry } from "../../types/records";

const DOUBLE_TAP_INTERVAL_MS = 400;

interface TimerButtonsProps {
  project: Project;
  /** The timer that runs on `project`. */
  timer: TimeEntry | undefined;
}

function useTimerActions({ project, timer }: TimerButtonsProps): [left: Action, right: Action] {
  const { t } = useTranslation();
  const { startTimer, toggleBreak, stopTimer } = useTimer();
  const startWork = (): void => startTimer(project);

  if (!timer) {
    return [
      {
        label: t("time.kinds.travel"),
        icon: TIME_KIND_ICONS.travel,
        onPress: () => startTimer(project, "travel"),
      },
      { label: t("time.timer.start"), icon: "play", onPress: startWork },
    ];
  }
  const stop: Action = {
    label: t("time.timer.stop"),
    icon: "stop",
    onPress: () => stopTimer(timer),
  };
  const onPress = (): void => toggleBreak(timer);
  if (timer.breakStartedAt) {
    return [{ label: t("time.timer.resume"), icon: "play", onPress }, stop];
  }
  if (timer.kind === "travel") {
    return [
      { label: t("time.timer.arrived"), icon: "map-marker-check-outline", onPress: startWork },
      stop,
    ];
  }
  return [{ label: t("time.break"), icon: "coffee-outline", onPress }, stop];
}

/** Ignores the second tap of a double tap, because Start turns into Stop under the finger. */
function ToggleButton({ onPress, ...props }: ComponentProps<typeof Button>): ReactElement {
  const latestTapMs = useRef(0);

  function handlePress(): void {
    if (Math.abs(Date.now() - latestTapMs.current) > DOUBLE_TAP_INTERVAL_MS) {
      latestTapMs.current = Date.now();
      onPress();
    }
  }

  return <Button {...props} onPress={handlePress} style={layout.fill} />;
}

export function TimerButtons(props: TimerButtonsProps): ReactElement {
  const [leftAction, rightAction] = useTimerActions(props);
  // After a break or a journey, the likely next step is to work, not to stop.
  const isLeftPrimary = Boolean(props.timer?.breakStartedAt) || props.timer?.kind === "travel";
  return (
    <View style={styles.row}>
      <ToggleButton {...leftAction} variant={isLeftPrimary ? "accent" : "onBrand"} />
      <ToggleButton {...rightAction} variant={isLeftPrimary ? "onBrand" : "accent"} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md, paddingTop: spacing.md },
});
