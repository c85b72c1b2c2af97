import { useTranslation } from "react-i18next";

import { type MenuAction, useConfirm } from "../../components";
import { isProjectClosed } from "../../domain/projects";
import { buildProjectUpdate } from "../../domain/projectWrites";
import { useAction } from "../../hooks/useAction";
import { useAppStore } from "../../hooks/useStore";
import { selectProjectRecords } from "../../store/selectors/recordSelectors";
import { enqueueWrite } from "../../store/thunks/writeThunks";
import type { Project } from "../../types/records";
import { selectUnbilledCount } from "../calcdocs/billingSelectors";

/** Returns a function that closes the project, after a question that names what is left open. */
export function useCloseProject(project: Project): (status: "done" | "cancelled") => void {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirm = useConfirm();
  const [closeProject] = useAction(async (status: "done" | "cancelled") => {
    const unbilledCount = selectUnbilledCount(store.getState(), project.id);
    const timeEntries = selectProjectRecords(store.getState(), "timeEntries", project.id);
    const paragraphs = [
      unbilledCount > 0 && t("projects.closing.unbilled", { count: unbilledCount }),
      timeEntries.some((entry) => entry.end === null) && t("projects.closing.runningTimers"),
      t("projects.closing.message"),
    ];
    const isConfirmed = await confirm({
      title: t(`projects.closing.titles.${status}`),
      message: paragraphs.filter(Boolean).join("\n\n"),
      confirmLabel: t(`projects.statusActions.${status}`),
      cancelLabel: t("projects.closing.keepOpen"),
    });
    if (isConfirmed) {
      await store.dispatch(enqueueWrite(buildProjectUpdate(project, { status })));
    }
  });
  return closeProject;
}

/** Returns the status changes that the project's current status allows. */
export function useProjectStatusActions(project: Project): MenuAction[] {
  const { t } = useTranslation();
  const store = useAppStore();
  const closeProject = useCloseProject(project);
  const [changeStatus] = useAction((status: Project["status"]) =>
    store.dispatch(enqueueWrite(buildProjectUpdate(project, { status }))),
  );

  if (isProjectClosed(project)) {
    return [
      {
        label: t("projects.statusActions.reopen"),
        icon: "lock-open-outline",
        onPress: () => changeStatus("active"),
      },
    ];
  }
  const closingActions: MenuAction[] = [
    {
      label: t("projects.statusActions.done"),
      icon: "check-circle-outline",
      onPress: () => closeProject("done"),
    },
    {
      label: t("projects.statusActions.cancelled"),
      icon: "cancel",
      onPress: () => closeProject("cancelled"),
    },
  ];
  const activation: MenuAction = {
    label: t("projects.statusActions.active"),
    icon: "play-circle-outline",
    onPress: () => changeStatus("active"),
  };
  return project.status === "active" ? closingActions : [activation, ...closingActions];
}
