import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { type ChartSeries, HoursChart } from "./HoursChart";
import { PeriodNavigator } from "./PeriodNavigator";
import { TimeEntryList } from "./TimeEntryList";
import { useClock } from "./useClock";
import { useSiteOptions } from "./useSiteOptions";
import { WorkingTimeNotices } from "./WorkingTimeNotices";
import { EmptyState, FloatingButton, ScreenLayout, TopBar } from "../../components";
import { chooseCurrentSite } from "../../domain/time/currentSite";
import { groupEntriesByDate, sumWorkedMinutes } from "../../domain/time/days";
import { listWorkingTimeHints } from "../../domain/time/hints";
import { containsDate, getPeriod, type Period } from "../../domain/time/periods";
import { TIME_ENTRY_KINDS } from "../../domain/time/rules";
import { useCompany, useCurrentMember } from "../../hooks/useSession";
import { useAppSelector } from "../../hooks/useStore";
import { useTheme } from "../../hooks/useTheme";
import { useToday } from "../../hooks/useToday";
import { selectLatestEntry, selectMemberEntriesByDate } from "../../store/selectors/timeSelectors";
import type { TimeEntry } from "../../types/records";

function WeekSummary({
  week,
  entries,
}: {
  week: Period;
  entries: readonly TimeEntry[];
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { timeZone } = useCompany();
  const nowMs = useClock();
  const days = useMemo(() => [...groupEntriesByDate(entries, timeZone)], [entries, timeZone]);

  const series = TIME_ENTRY_KINDS.map((kind): ChartSeries => ({
    key: kind,
    label: t(`time.kinds.${kind}`),
    color: kind === "work" ? colors.primary : colors.accent,
    sumMinutes(range) {
      const rangeEntries = days.flatMap(([date, items]) =>
        containsDate(range, date) ? items : [],
      );
      return sumWorkedMinutes(
        rangeEntries.filter((entry) => entry.kind === kind),
        nowMs,
      );
    },
  }));
  return (
    <>
      <HoursChart range={week} series={series} />
      <WorkingTimeNotices hints={listWorkingTimeHints(entries, timeZone)} />
    </>
  );
}

export function MyHoursScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const memberId = useCurrentMember().id;
  const [week, setWeek] = useState(() => getPeriod("week", today));
  const entries = useAppSelector((state) =>
    selectMemberEntriesByDate(state, memberId, week.start, week.end),
  );
  const latestEntry = useAppSelector(selectLatestEntry);
  const projectId = chooseCurrentSite(useSiteOptions(), [latestEntry?.projectId])?.id;
  const date = containsDate(week, today) ? today : week.start;
  const addAction = {
    label: t("time.add"),
    onPress: (): void => navigation.navigate("TimeEntryForm", { projectId, date }),
  };

  const topBar = (
    <TopBar title={t("time.myHours")}>
      <PeriodNavigator period={week} onChange={setWeek} />
    </TopBar>
  );
  return (
    <ScreenLayout topBar={topBar}>
      {entries.length === 0 ? (
        <EmptyState
          illustration="timer-outline"
          title={t("time.emptyWeek.title")}
          message={t("time.emptyWeek.message")}
          action={{ ...addAction, icon: "plus" }}
        />
      ) : (
        <>
          <TimeEntryList
            key={week.start}
            entries={entries}
            label="project"
            header={<WeekSummary week={week} entries={entries} />}
          />
          <FloatingButton {...addAction} />
        </>
      )}
    </ScreenLayout>
  );
}
