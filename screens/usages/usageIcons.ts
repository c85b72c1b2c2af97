import type { IconName } from "../../components";
import type { Usage } from "../../types/records";

export const USAGE_ICONS: Record<Usage["kind"], IconName> = {
  material: "package-variant-closed",
  machine: "saw-blade",
};
