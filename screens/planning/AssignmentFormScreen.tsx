import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  type AssignmentFormParams,
  assignmentSchema,
  type AssignmentValues,
  buildPresetInput,
  buildRecordInput,
  listPlacements,
} from "./assignmentSchema";
import { PlacementFields } from "./PlacementFields";
import { Button, FormScreen, type SheetOption, showUndoToast } from "../../components";
import { buildPlacementEdit } from "../../domain/planning/edits";
import { useFormatter } from "../../hooks/useFormatter";
import { useMemberOptions } from "../../hooks/useMemberOptions";
import { useRecordEditor } from "../../hooks/useRecordEditor";
import { useAppStore } from "../../hooks/useStore";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { selectProjectRecords } from "../../store/selectors/recordSelectors";
import { applyPlanEdit } from "../../store/thunks/planningThunks";
import type { Assignment } from "../../types/records";
import { toSheetOption, useSiteOptions } from "../time/useSiteOptions";

/** The board also has rows of closed projects and deactivated members, which must not preset. */
function findOfferedValue(options: readonly SheetOption[], value?: string): string | undefined {
  return options.find((option) => option.value === value)?.value;
}

export function AssignmentFormScreen({
  route: { params },
}: StaticScreenProps<AssignmentFormParams>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const formatter = useFormatter();
  const memberOptions = useMemberOptions();
  const projectOptions = useSiteOptions().map(toSheetOption);
  const { savedRecord, isDeletedElsewhere } = useRecordEditor("assignments", params);
  const memberId = findOfferedValue(memberOptions, params.memberId);
  const onlyProjectId = projectOptions.length === 1 ? projectOptions[0]?.value : undefined;
  const projectId = findOfferedValue(projectOptions, params.projectId ?? onlyProjectId);
  const initialInput = savedRecord
    ? buildRecordInput(savedRecord, formatter)
    : buildPresetInput({ ...params, memberId, projectId });
  const form = useValidatedForm(assignmentSchema, initialInput);
  const isForStaff = initialInput.kind === "member";
  const staffTitle = t(savedRecord ? "planning.form.editAssignment" : "planning.planStaff");

  async function saveAssignments(values: AssignmentValues): Promise<void> {
    const existing = selectProjectRecords(store.getState(), "assignments", values.projectId);
    const edit = buildPlacementEdit(listPlacements(values), existing, savedRecord);
    await store.dispatch(applyPlanEdit(edit));
  }

  async function removeAssignment(assignment: Assignment): Promise<void> {
    const undoEdit = await store.dispatch(applyPlanEdit({ removed: [assignment], added: [] }));
    showUndoToast(t("planning.removed"), undoEdit);
  }

  function switchToAbsence(): void {
    navigation.dispatch(StackActions.replace("AbsenceForm", { memberId, date: params.date }));
  }

  return (
    <FormScreen
      form={form}
      title={isForStaff ? staffTitle : t("planning.form.reservation")}
      isDeletedElsewhere={isDeletedElsewhere}
      onSubmit={saveAssignments}
      onDelete={savedRecord && ((): Promise<void> => removeAssignment(savedRecord))}
    >
      <PlacementFields initialDate={initialInput.dates[0] ?? params.weekStart} />
      {memberId !== undefined && (
        <Button
          variant="text"
          label={t("planning.form.absenceInstead")}
          onPress={switchToAbsence}
        />
      )}
    </FormScreen>
  );
}
