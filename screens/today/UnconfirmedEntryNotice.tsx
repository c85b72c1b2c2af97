import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../components";
import { toLocalDate } from "../../domain/calendar";
import { needsConfirmation } from "../../domain/time/rules";
import { useFormatter } from "../../hooks/useFormatter";
import { useAppSelector } from "../../hooks/useStore";
import { selectMemberId } from "../../store/selectors/sessionSelectors";
import { selectMemberEntries } from "../../store/selectors/timeSelectors";
import type { Project } from "../../types/records";
import { useOpenTimeEntry } from "../time/useOpenTimeEntry";

/** Only entries of `openProjects` are shown, because no other can be changed. */
export function UnconfirmedEntryNotice({
  openProjects,
}: {
  openProjects: readonly Project[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, timeZone } = useFormatter();
  const openEntry = useOpenTimeEntry();
  const entries = useAppSelector((state) => selectMemberEntries(state, selectMemberId(state)));
  const entry = entries
    .filter(needsConfirmation)
    .find(({ projectId }) => openProjects.some(({ id }) => id === projectId));
  if (!entry) {
    return null;
  }
  const date = formatDate(toLocalDate(entry.start, timeZone), "dayMonth");
  return (
    <Notice
      tone="warning"
      icon="timer-alert-outline"
      message={t("today.unconfirmedEntry", { date })}
      action={{ label: t("today.checkEntry"), onPress: () => openEntry(entry) }}
    />
  );
}
