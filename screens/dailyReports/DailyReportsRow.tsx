import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "../../components";
import { useAppSelector } from "../../hooks/useStore";
import { useToday } from "../../hooks/useToday";
import { selectProjectReportDays } from "../../store/selectors/dailyReportSelectors";
import type { ProjectProps } from "../../types/navigation";

const COUNTED_STATUSES = ["submitted", "draft", "missing"] as const;

export function DailyReportsRow({ projectId }: ProjectProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const days = useAppSelector((state) => selectProjectReportDays(state, projectId, today));
  const countTexts = COUNTED_STATUSES.flatMap((status) => {
    const count = days.filter((day) => day.status === status).length;
    return count > 0 ? t(`dailyReports.counts.${status}`, { count }) : [];
  });

  return (
    <ListRow
      icon="clipboard-text-outline"
      title={t("dailyReports.title")}
      subtitle={countTexts.join(" · ") || t("dailyReports.empty.title")}
      onPress={() => navigation.navigate("DailyReportList", { projectId })}
    />
  );
}
