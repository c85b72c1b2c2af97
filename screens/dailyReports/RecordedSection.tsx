import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ReportContentRows } from "./ReportContentRows";
import { usePrefilledContent } from "./usePrefilledContent";
import { ActionSheet, type MenuAction, SectionHeader } from "../../components";
import type { ReportDay } from "../../domain/dailyReports/days";
import { useCompanyRecord } from "../../hooks/useRecords";
import { useCurrentMember } from "../../hooks/useSession";
import { useAppSelector } from "../../hooks/useStore";
import { useToday } from "../../hooks/useToday";
import { selectDayRecords } from "../../store/selectors/dailyReportSelectors";
import { KIND_ICONS } from "../catalog/itemIcons";
import { PhotoStrip } from "../photos/PhotoStrip";

/** The pre-filled part of the form, with a way to add what the member forgot to record. */
export function RecordedSection({ day }: { day: ReportDay }): ReactElement {
  const { projectId, date } = day;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const content = usePrefilledContent(day);
  const { photos } = useAppSelector((state) => selectDayRecords(state, day));
  const memberName = useCompanyRecord("members", day.memberId)?.name;
  const isOwnReport = useCurrentMember().id === day.memberId;
  const isToday = useToday() === date;

  const actions: (MenuAction | false)[] = [
    {
      label: t("dailyReports.addTime"),
      icon: "timer-outline",
      onPress: () => navigation.navigate("TimeEntryForm", { projectId, date }),
    },
    {
      label: t("usages.log"),
      icon: KIND_ICONS.material,
      onPress: () => navigation.navigate("UsageForm", { projectId, date }),
    },
    isToday && {
      label: t("dailyReports.addPhoto"),
      icon: "camera-outline",
      onPress: () => navigation.navigate("Camera", { projectId }),
    },
  ];

  return (
    <>
      {isOwnReport ? (
        <SectionHeader
          title={t(isToday ? "dailyReports.recordedToday" : "dailyReports.recorded")}
          action={{ label: t("common.add"), onPress: () => setIsSheetOpen(true) }}
        />
      ) : (
        <SectionHeader title={t("dailyReports.recordedBy", { memberName })} />
      )}
      <ReportContentRows content={content} />
      {photos.length > 0 && <PhotoStrip photos={photos} />}
      {isSheetOpen && (
        <ActionSheet
          title={t("common.add")}
          actions={actions}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
