import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MemberDayCards } from "./MemberDayCards";
import { useAssignmentName } from "./useAssignmentName";
import { useMemberDays } from "./useMemberDays";
import { ListRow, RowGroup, SectionHeader } from "../../components";
import { layout } from "../../constants/styles";
import { useFormatter } from "../../hooks/useFormatter";
import { useToday } from "../../hooks/useToday";

/** Shows today's sites, or else the next one. Hidden when the coming week has no plan either. */
export function PlannedTodaySection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const getAssignmentName = useAssignmentName();
  const [today, ...followingDays] = useMemberDays(useToday());
  const [nextAssignment] = followingDays.flatMap((day) => day.ownAssignments);

  if (!today || (today.isEmpty && !nextAssignment)) {
    return null;
  }
  return (
    <View style={layout.stack}>
      <SectionHeader
        title={t("planning.today.title")}
        action={{
          label: t("planning.myWeek.title"),
          onPress: () => navigation.navigate("Main", { screen: "Planning" }),
        }}
      />
      <MemberDayCards day={today} />
      {today.isEmpty && nextAssignment && (
        <RowGroup>
          <ListRow
            icon="calendar-blank-outline"
            tone="neutral"
            title={t("planning.today.nothing")}
            subtitle={t("planning.today.next", {
              date: formatDate(nextAssignment.date, "weekdayShort"),
              name: getAssignmentName(nextAssignment),
            })}
          />
        </RowGroup>
      )}
    </View>
  );
}
