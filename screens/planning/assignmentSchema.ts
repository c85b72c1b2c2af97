import { t } from "i18next";
import { z } from "zod";

import { UNITS } from "../../constants/units";
import {
  type AssignmentFields,
  getReservationName,
  getResourceKind,
  type ResourceKind,
} from "../../domain/planning/assignments";
import type { CellAddress } from "../../domain/planning/board";
import type { Assignment } from "../../types/records";
import type { Formatter } from "../../utils/formatter";
import {
  noteText,
  optionalQuantity,
  requiredSelection,
  requiredText,
} from "../../utils/validators";

/** `recordId` with `projectId` edits an assignment. Otherwise the fields preset a new one. */
export type AssignmentFormParams = {
  recordId?: string;
  projectId?: string;
  kind?: ResourceKind;
  memberId?: string;
  date?: string;
  /** The week to offer when there is no `date`. */
  weekStart?: string;
};

export const requiredList = z
  .array(z.string())
  .min(1, { error: () => t("planning.form.chooseAtLeastOne") });

/** Fields that the chosen kind hides accept any input. */
const commonSchema = z.object({
  projectId: requiredSelection,
  memberIds: z.array(z.string()),
  name: z.string(),
  qty: z.string(),
  unit: z.enum(UNITS),
  dates: requiredList,
  note: noteText,
});

export const assignmentSchema = z.discriminatedUnion("kind", [
  commonSchema.extend({ kind: z.literal("member"), memberIds: requiredList }),
  commonSchema.extend({ kind: z.literal("machine"), name: requiredText }),
  commonSchema.extend({ kind: z.literal("material"), name: requiredText, qty: optionalQuantity }),
]);

export type AssignmentInput = z.input<typeof assignmentSchema>;
export type AssignmentValues = z.output<typeof assignmentSchema>;

export function getCellPresets({ rowKind, rowId, date }: CellAddress): AssignmentFormParams {
  return rowKind === "member"
    ? { kind: "member", memberId: rowId, date }
    : { kind: "machine", projectId: rowId, date };
}

export function buildPresetInput(params: AssignmentFormParams): AssignmentInput {
  const { kind = "member", projectId = "", memberId, date } = params;
  const memberIds = memberId ? [memberId] : [];
  const dates = date ? [date] : [];
  return { kind, projectId, memberIds, dates, name: "", qty: "", unit: "pc", note: "" };
}

export function buildRecordInput(assignment: Assignment, formatter: Formatter): AssignmentInput {
  return {
    kind: getResourceKind(assignment),
    projectId: assignment.projectId,
    memberIds: assignment.memberId ? [assignment.memberId] : [],
    dates: [assignment.date],
    name: getReservationName(assignment),
    qty: formatter.formatInput(assignment.qty),
    unit: assignment.unit ?? "pc",
    note: assignment.note,
  };
}

/** Returns one assignment for each chosen day, and for each chosen member on it. */
export function listPlacements(values: AssignmentValues): AssignmentFields[] {
  const { kind, projectId, name, note } = values;
  const qty = kind === "material" ? values.qty : null;
  const fields = {
    projectId,
    note,
    machineName: kind === "machine" ? name : null,
    materialName: kind === "material" ? name : null,
    qty,
    unit: qty === null ? null : values.unit,
  };
  const memberIds = kind === "member" ? values.memberIds : [null];
  return values.dates.flatMap((date) =>
    memberIds.map((memberId) => ({ ...fields, memberId, date })),
  );
}
