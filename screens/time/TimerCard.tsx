import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TimerButtons } from "./TimerButtons";
import { formatClock, TimerClock } from "./TimerClock";
import { TimerIcon } from "./TimerIcon";
import { useClock } from "./useClock";
import { useOpenTimeEntry } from "./useOpenTimeEntry";
import { AppText, Icon, Touchable, useIsNarrowLayout } from "../../components";
import { layout } from "../../constants/styles";
import { radii, spacing, TOUCH_TARGET_SIZE } from "../../constants/theme";
import { sumWorkedMinutes } from "../../domain/time/days";
import { MINUTE_MS } from "../../domain/time/rules";
import { useFormatter } from "../../hooks/useFormatter";
import { useCompanyRecord } from "../../hooks/useRecords";
import { useAppSelector } from "../../hooks/useStore";
import { useTheme } from "../../hooks/useTheme";
import { useToday } from "../../hooks/useToday";
import { selectMemberId } from "../../store/selectors/sessionSelectors";
import { selectMemberEntriesByDate, selectRunningTimer } from "../../store/selectors/timeSelectors";
import type { Project, TimeEntry } from "../../types/records";

function TodayTotal(): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const today = useToday();
  const timer = useAppSelector(selectRunningTimer);
  // Counted from the start, the total changes together with the minutes of the clock beside it.
  const nowMs = useClock(MINUTE_MS, timer && Date.parse(timer.start));
  const entries = useAppSelector((state) =>
    selectMemberEntriesByDate(state, selectMemberId(state), today),
  );
  return (
    <AppText variant="small" color="onBrandSecondary" isNumeric>
      {t("time.timer.todayTotal", { duration: formatDuration(sumWorkedMinutes(entries, nowMs)) })}
    </AppText>
  );
}

function TimerStartButton({ timer }: { timer: TimeEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const openEntry = useOpenTimeEntry();
  const sinceKey = timer.kind === "travel" ? "time.timer.travelSince" : "time.timer.since";
  const text = timer.breakStartedAt
    ? t("time.timer.breakSince", { time: formatTime(timer.breakStartedAt) })
    : t(sinceKey, { time: formatTime(timer.start) });
  return (
    <Touchable
      aria-label={`${t("time.timer.edit")}: ${text}`}
      onPress={() => openEntry(timer)}
      style={styles.headerControl}
    >
      <AppText variant="small" color="onBrandSecondary" isNumeric>
        {text}
      </AppText>
      <Icon name="pencil-outline" size={16} color="onBrandSecondary" />
    </Touchable>
  );
}

interface TimerCardProps {
  project: Project;
  /** Makes the project's name a button. */
  onChangeProject?(): void;
}

function ProjectTitle({ project, onChangeProject }: TimerCardProps): ReactElement {
  const { t } = useTranslation();
  const name = (
    <AppText
      variant="small"
      weight="medium"
      color="onBrand"
      numberOfLines={2}
      style={styles.projectName}
    >
      {project.name}
    </AppText>
  );
  if (!onChangeProject) {
    return <View style={[styles.headerControl, layout.fill]}>{name}</View>;
  }
  return (
    <Touchable
      aria-label={`${t("time.timer.switchProject")}: ${project.name}`}
      onPress={onChangeProject}
      style={[styles.headerControl, layout.fill]}
    >
      {name}
      <Icon name="chevron-down" size={20} color="onBrandSecondary" />
    </Touchable>
  );
}

export function TimerCard({ project, onChangeProject }: TimerCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const runningTimer = useAppSelector(selectRunningTimer);
  const runningProject = useCompanyRecord("projects", runningTimer?.projectId);
  const timer = runningTimer?.projectId === project.id ? runningTimer : undefined;
  const clockProps = { variant: "display", color: "onBrand" } as const;
  const isNarrow = useIsNarrowLayout();
  const startButton = timer && <TimerStartButton timer={timer} />;

  return (
    <View style={[styles.card, { backgroundColor: colors.brand }]}>
      <View style={layout.row}>
        <TimerIcon timer={timer} />
        <ProjectTitle project={project} onChangeProject={onChangeProject} />
        {!isNarrow && startButton}
      </View>
      <View style={styles.figures}>
        {timer ? (
          <TimerClock timer={timer} {...clockProps} />
        ) : (
          <AppText isNumeric {...clockProps}>
            {formatClock(0)}
          </AppText>
        )}
        {isNarrow && startButton}
        <TodayTotal />
      </View>
      {!timer && runningProject && (
        <AppText variant="small" color="onBrandSecondary" numberOfLines={2}>
          {t("time.timer.stopsOther", { projectName: runningProject.name })}
        </AppText>
      )}
      <TimerButtons project={project} timer={timer} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, paddingTop: 2, borderRadius: radii.card },
  headerControl: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: TOUCH_TARGET_SIZE,
  },
  projectName: { flexShrink: 1, marginVertical: spacing.md },
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
