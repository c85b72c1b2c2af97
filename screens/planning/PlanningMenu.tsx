import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ABSENCE_ICONS, ASSIGNMENT_ICONS } from "./icons";
import { usePlanEdit } from "./usePlanEdit";
import { useWeekPlan } from "./useWeekPlan";
import { ActionMenu, showToast } from "../../components";
import { addDays } from "../../domain/calendar";
import { buildWeekCopy } from "../../domain/planning/edits";
import { useActiveMembers } from "../../hooks/useRecords";

export function PlanningMenu({ weekStart }: { weekStart: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveEdit = usePlanEdit();
  const activeMemberIds = useActiveMembers().map((member) => member.id);
  const plan = useWeekPlan(weekStart);
  const previousPlan = useWeekPlan(addDays(weekStart, -7));

  function copyPreviousWeek(): void {
    const edit = buildWeekCopy(previousPlan.openAssignments, { ...plan, activeMemberIds });
    if (edit.added.length > 0) {
      saveEdit(edit, t("planning.copy.copied", { count: edit.added.length }));
    } else {
      showToast(t("planning.copy.nothing"));
    }
  }

  return (
    <ActionMenu
      title={t("planning.board.title")}
      actions={[
        {
          label: t("planning.copy.action"),
          description: t("planning.copy.description"),
          icon: "content-copy",
          onPress: copyPreviousWeek,
        },
        {
          label: t("planning.planStaff"),
          icon: "account-plus-outline",
          onPress: () => navigation.navigate("AssignmentForm", { weekStart, kind: "member" }),
        },
        {
          label: t("planning.reserve"),
          icon: ASSIGNMENT_ICONS.machine,
          onPress: () => navigation.navigate("AssignmentForm", { weekStart, kind: "machine" }),
        },
        {
          label: t("planning.absence.add"),
          icon: ABSENCE_ICONS.other,
          onPress: () => navigation.navigate("AbsenceForm", {}),
        },
      ]}
    />
  );
}
