import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TimeEntryList } from "./TimeEntryList";
import { TimerCard } from "./TimerCard";
import { useClock } from "./useClock";
import { useTimer } from "./useTimer";
import { EmptyState, FloatingButton, ListRow, RowGroup } from "../../components";
import { isProjectClosed } from "../../domain/projects";
import { sumWorkedMinutes } from "../../domain/time/days";
import { useFormatter } from "../../hooks/useFormatter";
import { useCompanyRecord, useProjectRecords } from "../../hooks/useRecords";
import { usePermissions } from "../../hooks/useSession";
import type { ProjectProps } from "../../types/navigation";
import type { TimeEntry } from "../../types/records";

function ProjectTotal({ entries }: { entries: readonly TimeEntry[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { canManage } = usePermissions();
  const nowMs = useClock();
  const travelEntries = entries.filter((entry) => entry.kind === "travel");
  const duration = formatDuration(sumWorkedMinutes(travelEntries, nowMs));
  return (
    <RowGroup>
      <ListRow
        icon="sigma"
        title={t(canManage ? "time.projectTotal" : "time.myHours")}
        subtitle={travelEntries.length > 0 ? t("time.travelShare", { duration }) : undefined}
        value={formatDuration(sumWorkedMinutes(entries, nowMs))}
      />
    </RowGroup>
  );
}

export function TimeTab({ projectId }: ProjectProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useCompanyRecord("projects", projectId);
  const entries = useProjectRecords("timeEntries", projectId);
  const { canManage } = usePermissions();
  const { startTimer } = useTimer();
  if (!project) {
    return null;
  }
  const isWritable = !isProjectClosed(project);
  const addAction = {
    label: t("time.add"),
    onPress: (): void => navigation.navigate("TimeEntryForm", { projectId }),
  };

  if (entries.length === 0) {
    return (
      <EmptyState
        illustration="timer-outline"
        title={t("time.empty.title")}
        message={t(isWritable ? "time.empty.message" : "time.empty.closedMessage")}
        action={
          isWritable && {
            label: t("time.empty.startTimer"),
            icon: "play",
            onPress: () => startTimer(project),
          }
        }
        secondaryAction={isWritable && addAction}
      />
    );
  }
  const header = (
    <>
      {isWritable && <TimerCard project={project} />}
      <ProjectTotal entries={entries} />
    </>
  );
  return (
    <>
      <TimeEntryList entries={entries} label={canManage ? "member" : "kind"} header={header} />
      {isWritable && <FloatingButton {...addAction} />}
    </>
  );
}
