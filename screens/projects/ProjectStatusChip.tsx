import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StatusChip } from "../../components";
import type { Project } from "../../types/records";

const STATUS_TONES = {
  draft: "neutral",
  planned: "primary",
  active: "success",
  done: "neutral",
  cancelled: "warning",
} as const;

export function ProjectStatusChip({ status }: Pick<Project, "status">): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusChip
      label={t(`projects.statuses.${status}`)}
      tone={STATUS_TONES[status]}
      icon={status === "done" ? "check" : undefined}
    />
  );
}
