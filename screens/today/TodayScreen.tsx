import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { SiteActions } from "./SiteActions";
import { UnconfirmedEntryNotice } from "./UnconfirmedEntryNotice";
import { useCurrentSite } from "./useCurrentSite";
import {
  EmptyState,
  ListSkeleton,
  ScreenLayout,
  ScrollBody,
  SelectionSheet,
  TitleBar,
} from "../../components";
import { usePermissions } from "../../hooks/useSession";
import { useAppSelector } from "../../hooks/useStore";
import { selectLatestEntry } from "../../store/selectors/timeSelectors";
import { UnreadMessagesRow } from "../chat/UnreadMessagesRow";
import { TodayReportSection } from "../dailyReports/TodayReportSection";
import { PlannedTodaySection } from "../planning/PlannedTodaySection";
import { MyTasksSection } from "../tasks/MyTasksSection";
import { TimerCard } from "../time/TimerCard";
import { toSheetOption, useSiteOptions } from "../time/useSiteOptions";
import { useTimer } from "../time/useTimer";

function NoSite(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canManage } = usePermissions();
  const hasEntries = useAppSelector(selectLatestEntry) !== undefined;
  return (
    <EmptyState
      illustration="timer-outline"
      title={t("today.empty.title")}
      message={t(canManage ? "today.empty.officeMessage" : "today.empty.workerMessage")}
      action={
        canManage && {
          label: t("projects.create"),
          icon: "plus",
          onPress: () => navigation.navigate("ProjectForm", {}),
        }
      }
      secondaryAction={
        hasEntries && { label: t("time.myHours"), onPress: () => navigation.navigate("MyHours") }
      }
    />
  );
}

function Workday(): ReactElement {
  const { t } = useTranslation();
  const sites = useSiteOptions();
  const [site, chooseSite] = useCurrentSite(sites);
  const { runningTimer, startTimer } = useTimer();
  const [isChoosingSite, setIsChoosingSite] = useState(false);
  if (!site) {
    return <NoSite />;
  }

  function switchSite(projectId: string): void {
    const project = sites.find(({ id }) => id === projectId);
    if (project && runningTimer && runningTimer.projectId !== projectId) {
      startTimer(project, runningTimer.kind);
    }
    chooseSite(projectId);
  }

  return (
    <ScrollBody>
      <TimerCard
        project={site}
        onChangeProject={sites.length > 1 ? (): void => setIsChoosingSite(true) : undefined}
      />
      <UnconfirmedEntryNotice openProjects={sites} />
      <SiteActions projectId={site.id} />
      <UnreadMessagesRow projectId={site.id} />
      <PlannedTodaySection />
      <MyTasksSection />
      <TodayReportSection currentProjectId={site.id} />
      {isChoosingSite && (
        <SelectionSheet
          title={t(runningTimer ? "today.switchTimer" : "today.chooseSite")}
          options={sites.map(toSheetOption)}
          selectedValues={[site.id]}
          onSelect={switchSite}
          onClose={() => setIsChoosingSite(false)}
        />
      )}
    </ScrollBody>
  );
}

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  // Until the stored projects have been read, it is unknown whether a timer runs.
  const isLoaded = useAppSelector((state) => state.records.areStoredScopesLoaded);
  return (
    <ScreenLayout topBar={<TitleBar title={t("common.tabs.Today")} />}>
      {isLoaded ? <Workday /> : <ListSkeleton />}
    </ScreenLayout>
  );
}
