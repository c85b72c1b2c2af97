import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../components";
import { buildProjectUpdate } from "../../domain/projectWrites";
import { useAction } from "../../hooks/useAction";
import { useCompanyRecord } from "../../hooks/useRecords";
import { useAppDispatch } from "../../hooks/useStore";
import { enqueueWrite } from "../../store/thunks/writeThunks";
import type { ProjectProps } from "../../types/navigation";

export function ProjectClosedNotice({ projectId }: ProjectProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const project = useCompanyRecord("projects", projectId);
  const [reopenProject] = useAction(async () => {
    if (project) {
      await dispatch(enqueueWrite(buildProjectUpdate(project, { status: "active" })));
    }
  });
  return (
    <Notice
      icon="lock-outline"
      message={t("calcdocs.projectClosed")}
      action={{ label: t("calcdocs.reopenProject"), onPress: reopenProject }}
    />
  );
}
