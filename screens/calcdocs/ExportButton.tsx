import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet, IconButton, type MenuAction, showToast } from "../../components";
import {
  EXPORT_PERIODS,
  type ExportPeriod,
  getExportRange,
} from "../../domain/billing/exportPeriods";
import { useAction } from "../../hooks/useAction";
import { useFormatter } from "../../hooks/useFormatter";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { useToday } from "../../hooks/useToday";
import { selectIsOnline } from "../../store/connectionSlice";
import { shareServerExport } from "../../store/thunks/shareThunks";

/** Shares the invoices of a period as a CSV file for the tax adviser. */
export function ExportButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDate, language } = useFormatter();
  const today = useToday();
  const isOnline = useAppSelector(selectIsOnline);
  const [isOpen, setIsOpen] = useState(false);
  const [shareExport, isSharing] = useAction((start: string, end: string) => {
    const file = { name: `${t("calcdocs.kinds.invoice")} ${start} ${end}.csv`, mime: "text/csv" };
    const apiPath = `/calcdocs/export?start=${start}&end=${end}&language=${language}`;
    return dispatch(shareServerExport(apiPath, file));
  });

  function buildPeriodAction(period: ExportPeriod): MenuAction {
    const { start, end } = getExportRange(period, today);
    return {
      label: t(`calcdocs.export.${period}`),
      description: `${formatDate(start)} – ${formatDate(end)}`,
      icon: "calendar-blank-outline",
      onPress: () => shareExport(start, end),
    };
  }

  return (
    <>
      <IconButton
        icon="export-variant"
        label={t("calcdocs.export.title")}
        isDisabled={isSharing}
        onPress={() => (isOnline ? setIsOpen(true) : showToast(t("common.needsConnection")))}
      />
      {isOpen && (
        <ActionSheet
          title={t("calcdocs.export.title")}
          actions={EXPORT_PERIODS.map(buildPeriodAction)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
