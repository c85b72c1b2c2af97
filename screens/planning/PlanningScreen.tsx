import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { PlanningBoard } from "./board/PlanningBoard";
import { MemberWeek } from "./MemberWeek";
import { PlanningMenu } from "./PlanningMenu";
import { Button, ListSkeleton, ScreenLayout, TitleBar, WeekStepper } from "../../components";
import { getWeekStart } from "../../domain/calendar";
import { usePermissions } from "../../hooks/useSession";
import { useAppSelector } from "../../hooks/useStore";
import { useToday } from "../../hooks/useToday";

export function PlanningScreen(): ReactElement {
  const { t } = useTranslation();
  const { canManage } = usePermissions();
  const isLoaded = useAppSelector((state) => state.records.areStoredScopesLoaded);
  const currentWeekStart = getWeekStart(useToday());
  // Null follows the calendar, because a tab can stay mounted for weeks.
  const [selectedWeekStart, setSelectedWeekStart] = useState<string | null>(null);
  const weekStart = selectedWeekStart ?? currentWeekStart;
  const Week = canManage ? PlanningBoard : MemberWeek;

  function selectWeek(nextWeekStart: string): void {
    setSelectedWeekStart(nextWeekStart === currentWeekStart ? null : nextWeekStart);
  }

  const actions = (
    <>
      {weekStart !== currentWeekStart && (
        <Button
          variant="text"
          label={t("common.today")}
          onPress={() => selectWeek(currentWeekStart)}
        />
      )}
      {canManage && <PlanningMenu weekStart={weekStart} />}
    </>
  );
  const topBar = (
    <TitleBar title={t("common.tabs.Planning")} actions={actions}>
      <WeekStepper weekStart={weekStart} onChange={selectWeek} />
    </TitleBar>
  );
  return (
    <ScreenLayout topBar={topBar}>
      {isLoaded ? <Week weekStart={weekStart} /> : <ListSkeleton />}
    </ScreenLayout>
  );
}
