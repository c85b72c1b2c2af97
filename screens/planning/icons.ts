import type { IconName } from "../../components";
import type { ResourceKind } from "../../domain/planning/assignments";
import type { Absence } from "../../types/records";

export const ASSIGNMENT_ICONS: Record<ResourceKind, IconName> = {
  member: "briefcase-outline",
  machine: "saw-blade",
  material: "package-variant-closed",
};

export const ABSENCE_ICONS: Record<Absence["kind"], IconName> = {
  leave: "beach",
  sick: "medical-bag",
  training: "school-outline",
  other: "calendar-remove-outline",
};
