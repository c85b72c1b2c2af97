/** Closed projects and deactivated members are the usual causes, so neither form presets them. */
import type { StaticScreenProps } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import {
  assignmentSchema,
  buildRecordInput,
  listPlacements,
  requiredList,
} from "./assignmentSchema";
import { PlacementFields } from "./PlacementFields";
import {
  FormMultiSelectField,
  FormScreen,
  MissingRecordScreen,
  Notice,
  type SheetOption,
} from "../../components";
import type { AssignmentFields } from "../../domain/planning/assignments";
import {
  buildCorrectedEdit,
  isSingleFormPlan,
  readRejectedPlan,
  type RejectedPlan,
} from "../../domain/planning/corrections";
import { buildPlanWrite, splitEdit } from "../../domain/planning/writes";
import { useFormatter } from "../../hooks/useFormatter";
import { useMemberOptions } from "../../hooks/useMemberOptions";
import { useRecordEditor } from "../../hooks/useRecordEditor";
import { useAppStore } from "../../hooks/useStore";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { selectWrites } from "../../store/selectors/queueSelectors";
import { selectCompanyTable, selectProjectRecords } from "../../store/selectors/recordSelectors";
import type { RecordEditorParams } from "../../types/navigation";
import { toSheetOption, useSiteOptions } from "../time/useSiteOptions";

const selectionSchema = z.object({ projectIds: requiredList, memberIds: z.array(z.string()) });

interface CorrectionProps {
  planned: RejectedPlan["planned"];
  onSubmit(placements: AssignmentFields[]): Promise<void>;
}

/** Returns the open projects and the active members that occur in `planned`. */
function usePlannedOptions(
  planned: CorrectionProps["planned"],
): Record<"projectOptions" | "memberOptions", SheetOption[]> {
  return {
    projectOptions: useSiteOptions()
      .filter(({ id }) => planned.some(({ projectId }) => projectId === id))
      .map(toSheetOption),
    memberOptions: useMemberOptions().filter(({ value }) =>
      planned.some(({ memberId }) => memberId === value),
    ),
  };
}

function EntryCorrection({ planned, onSubmit }: CorrectionProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { projectOptions, memberOptions } = usePlannedOptions(planned);
  const [first] = planned;
  const form = useValidatedForm(assignmentSchema, {
    ...buildRecordInput(first, formatter),
    projectId: projectOptions[0]?.value ?? "",
    memberIds: memberOptions.map(({ value }) => value),
    dates: [...new Set(planned.map(({ date }) => date))],
  });
  return (
    <FormScreen
      form={form}
      title={t("planning.correction.title")}
      onSubmit={(values) => onSubmit(listPlacements(values))}
    >
      <PlacementFields initialDate={first.date} />
    </FormScreen>
  );
}

/** For a copied week: chooses the projects and the members whose entries stay. */
function SelectionCorrection({ planned, onSubmit }: CorrectionProps): ReactElement {
  const { t } = useTranslation();
  const { projectOptions, memberOptions } = usePlannedOptions(planned);
  const form = useValidatedForm(selectionSchema, {
    projectIds: projectOptions.map(({ value }) => value),
    memberIds: memberOptions.map(({ value }) => value),
  });
  const [projectIds, memberIds] = useWatch({
    control: form.control,
    name: ["projectIds", "memberIds"],
  });
  const placements = planned.filter(
    ({ projectId, memberId }) =>
      projectIds.includes(projectId) && (memberId === null || memberIds.includes(memberId)),
  );

  async function savePlacements(): Promise<boolean> {
    if (placements.length === 0) {
      form.setError("memberIds", { message: t("planning.form.chooseAtLeastOne") });
      return false;
    }
    await onSubmit(placements);
    return true;
  }

  const counts = { keptCount: placements.length, totalCount: planned.length };
  return (
    <FormScreen form={form} title={t("planning.correction.title")} onSubmit={savePlacements}>
      <Notice tone="primary" message={t("planning.correction.kept", counts)} />
      <FormMultiSelectField
        name="projectIds"
        label={t("common.tabs.Projects")}
        options={projectOptions}
      />
      <FormMultiSelectField
        name="memberIds"
        label={t("planning.form.staff")}
        options={memberOptions}
      />
    </FormScreen>
  );
}

/** Corrects assignments or reservations that the server did not accept. */
export function PlanCorrectionScreen({
  route: { params },
}: StaticScreenProps<RecordEditorParams>): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const openProjects = useSiteOptions();
  const { initialRecord, saveWrite } = useRecordEditor("assignments", params);
  const [plan] = useState(() => {
    const write = selectWrites(store.getState()).find(({ id }) => id === params.rejectedWriteId);
    return write && initialRecord && readRejectedPlan(write.changes, initialRecord);
  });
  if (!plan) {
    return <MissingRecordScreen title={t("planning.correction.title")} />;
  }

  const saveCorrection = async (placements: AssignmentFields[]): Promise<void> => {
    const existing = openProjects.flatMap(({ id }) =>
      selectProjectRecords(store.getState(), "assignments", id),
    );
    // The first part replaces the rejected write, and further parts join the queue.
    for (const part of splitEdit(buildCorrectedEdit(plan, placements, existing))) {
      await saveWrite(buildPlanWrite(part, selectCompanyTable(store.getState(), "projects")));
    }
  };

  const Correction = isSingleFormPlan(plan.planned) ? EntryCorrection : SelectionCorrection;
  return <Correction planned={plan.planned} onSubmit={saveCorrection} />;
}
