import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useConfirm } from "../../components";
import { isProjectClosed } from "../../domain/projects";
import { buildProjectUpdate } from "../../domain/projectWrites";
import { calculateWorkedMinutes } from "../../domain/time/duration";
import { useAction } from "../../hooks/useAction";
import { useFormatter } from "../../hooks/useFormatter";
import { useAppStore } from "../../hooks/useStore";
import { selectProjectRecords } from "../../store/selectors/recordSelectors";
import { deleteRecord, enqueueWrite } from "../../store/thunks/writeThunks";
import type { Project } from "../../types/records";
import { sumBy } from "../../utils/collections";

const COUNTED_COLLECTIONS = [
  "measurements",
  "photos",
  "sketches",
  "tasks",
  "usages",
  "dailyReports",
  "calcdocs",
  "documents",
] as const;

export function useDeleteProject(project: Project): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const confirm = useConfirm();
  const { formatDuration } = useFormatter();

  function listContents(): string[] {
    const state = store.getState();
    const contents = COUNTED_COLLECTIONS.flatMap((collection) => {
      const count = selectProjectRecords(state, collection, project.id).length;
      return count > 0 ? [t(`projects.deletion.contents.${collection}`, { count })] : [];
    });
    const timeEntries = selectProjectRecords(state, "timeEntries", project.id);
    const duration = formatDuration(
      sumBy(timeEntries, (entry) => calculateWorkedMinutes(entry, Date.now())),
    );
    return timeEntries.length > 0
      ? [t("projects.deletion.loggedTime", { duration }), ...contents]
      : contents;
  }

  async function offerClosing(): Promise<void> {
    const isClosed = isProjectClosed(project);
    const isConfirmed = await confirm({
      title: t("projects.deletion.blockedTitle"),
      message: t("errors.codes.project_has_invoices"),
      confirmLabel: t(isClosed ? "common.ok" : "projects.statusActions.done"),
      cancelLabel: isClosed ? null : t("projects.closing.keepOpen"),
    });
    if (isConfirmed && !isClosed) {
      await store.dispatch(enqueueWrite(buildProjectUpdate(project, { status: "done" })));
    }
  }

  const [deleteProject] = useAction(async () => {
    const calcdocs = selectProjectRecords(store.getState(), "calcdocs", project.id);
    if (calcdocs.some(({ kind, status }) => kind === "invoice" && status === "final")) {
      return offerClosing();
    }
    const contentLines = listContents().map((content) => `\n• ${content}`);
    const isConfirmed = await confirm({
      title: t("projects.deletion.title"),
      message: t("projects.deletion.message", { name: project.name }) + contentLines.join(""),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      await store.dispatch(deleteRecord("projects", project));
    }
  });
  return deleteProject;
}
