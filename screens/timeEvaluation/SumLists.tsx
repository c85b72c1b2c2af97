/** The evaluation's sums by person, project and week. Each row opens its own evaluation. */
import { StackActions, useNavigation } from "@react-navigation/native";
import type { ComponentProps, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { EvaluationFilter } from "./useEvaluationQuery";
import { Avatar, ListRow, RecordList } from "../../components";
import { getLegalName } from "../../domain/contacts";
import { countAbsenceDays } from "../../domain/time/absenceDays";
import { sumChartMinutes } from "../../domain/time/chart";
import { splitRange } from "../../domain/time/periods";
import { useFormatter } from "../../hooks/useFormatter";
import { useCompanyRecords, useCompanyTable } from "../../hooks/useRecords";
import type { Schemas } from "../../types/records";
import { sortBy } from "../../utils/collections";
import { usePeriodFormatter } from "../time/usePeriodFormatter";

export interface EvaluationListProps {
  filter: EvaluationFilter;
  totals: Schemas["TimeTotals"];
  chart: Schemas["TimeChart"];
  /** Empty until they have loaded. */
  workdays: readonly Schemas["MemberWorkdays"][];
  header: ReactNode;
}

interface Sum extends ComponentProps<typeof ListRow> {
  id: string;
  minutes: number;
  filter: EvaluationFilter;
}

function SumList({ sums, header }: { sums: readonly Sum[]; header: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const { formatDuration } = useFormatter();
  return (
    <RecordList
      items={sums}
      header={header}
      renderItem={({ minutes, filter, ...rowProps }) => (
        <ListRow
          {...rowProps}
          value={formatDuration(minutes)}
          onPress={() => navigation.dispatch(StackActions.push("TimeEvaluationDetail", filter))}
        />
      )}
    />
  );
}

function listLargestFirst(secondsById: Record<string, number>): { id: string; minutes: number }[] {
  const sums = Object.entries(secondsById).map(([id, seconds]) => ({ id, minutes: seconds / 60 }));
  return sortBy(sums, ({ minutes }) => -minutes);
}

export function PersonSums({
  filter,
  totals,
  workdays,
  header,
}: EvaluationListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const membersById = useCompanyTable("members");
  const absences = useCompanyRecords("absences");

  function describeAttendance(memberId: string, dayCount: number): string {
    const memberAbsences = absences.filter((absence) => absence.memberId === memberId);
    const count = countAbsenceDays(memberAbsences, filter.period);
    const workedText = t("timeEvaluation.dayCount", { count: dayCount });
    return count > 0
      ? `${workedText} · ${t("timeEvaluation.absenceDayCount", { count })}`
      : workedText;
  }

  function describeWorkdays({ memberId, dayCount, hints }: Schemas["MemberWorkdays"]): string {
    const [hint] = hints;
    if (!hint) {
      return describeAttendance(memberId, dayCount);
    }
    if (hints.length > 1) {
      return t("timeEvaluation.hintCount", { hintCount: hints.length });
    }
    const date = formatDate(hint.date, filter.period.unit === "week" ? "weekday" : "dayMonth");
    return t("timeEvaluation.hintOnDate", { hint: t(`time.hints.${hint.kind}`), date });
  }

  const sums = listLargestFirst(totals.secondsByMemberId).map(({ id, minutes }): Sum => {
    const name = membersById[id]?.name ?? "";
    const memberWorkdays = workdays.find(({ memberId }) => memberId === id);
    return {
      id,
      minutes,
      filter: { ...filter, memberId: id },
      title: name,
      subtitle: memberWorkdays && describeWorkdays(memberWorkdays),
      subtitleColor: memberWorkdays?.hints.length ? "warning" : undefined,
      leading: <Avatar person={{ id, name }} size={32} />,
    };
  });
  return <SumList sums={sums} header={header} />;
}

export function ProjectSums({ filter, totals, header }: EvaluationListProps): ReactElement {
  const projectsById = useCompanyTable("projects");
  const contactsById = useCompanyTable("contacts");
  const sums = listLargestFirst(totals.secondsByProjectId).map(({ id, minutes }): Sum => {
    const project = projectsById[id];
    const contact = project && contactsById[project.contactId];
    return {
      id,
      minutes,
      filter: { ...filter, projectId: id },
      title: project?.name ?? "",
      subtitle: contact && getLegalName(contact),
    };
  });
  return <SumList sums={sums} header={header} />;
}

export function WeekSums({ filter, chart, header }: EvaluationListProps): ReactElement {
  const { describePeriod } = usePeriodFormatter();
  const sums = splitRange(filter.period, "week")
    .map((week) => ({ week, minutes: sumChartMinutes(chart, week) }))
    .filter(({ minutes }) => minutes > 0)
    .map(({ week, minutes }): Sum => {
      const { title, dates } = describePeriod(week);
      return {
        id: week.start,
        minutes,
        filter: { ...filter, period: week },
        title,
        subtitle: dates,
      };
    });
  return <SumList sums={sums} header={header} />;
}
