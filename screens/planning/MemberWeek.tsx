import { Fragment, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { MemberDayCards } from "./MemberDayCards";
import { useMemberDays } from "./useMemberDays";
import { Button, EmptyState, ScrollBody, SectionHeader } from "../../components";
import { useFormatter } from "../../hooks/useFormatter";
import { useToday } from "../../hooks/useToday";

/** A worker's own week. The current week starts at today, with the earlier days a tap away. */
export function MemberWeek({ weekStart }: { weekStart: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const days = useMemberDays(weekStart);
  const [isExpanded, setIsExpanded] = useState(false);
  const upcomingDays = days.filter((day) => day.date >= today);
  const shownDays = isExpanded || upcomingDays.every((day) => day.isEmpty) ? days : upcomingDays;
  const hasHiddenPlan = days.some((day) => !day.isEmpty && !shownDays.includes(day));

  function getDayTitle(date: string): string {
    return date === today
      ? `${t("common.today")}, ${formatDate(date, "dayMonth")}`
      : formatDate(date, "weekdayShort");
  }

  if (days.every((day) => day.isEmpty)) {
    return (
      <EmptyState
        illustration="calendar-month-outline"
        title={t("planning.nothingPlanned")}
        message={t("planning.myWeek.emptyMessage")}
      />
    );
  }
  return (
    <ScrollBody key={weekStart}>
      {hasHiddenPlan && (
        <Button
          variant="text"
          icon="chevron-up"
          label={t("planning.myWeek.showEarlier")}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {shownDays.map((day) => (
        <Fragment key={day.date}>
          <SectionHeader
            title={getDayTitle(day.date)}
            value={day.isEmpty ? t("planning.nothingPlanned") : undefined}
          />
          <MemberDayCards day={day} />
        </Fragment>
      ))}
    </ScrollBody>
  );
}
