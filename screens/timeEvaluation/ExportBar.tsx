import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { type EvaluationFilter, toQuery } from "./useEvaluationQuery";
import { ActionSheet, BottomBar, Button } from "../../components";
import { useAction } from "../../hooks/useAction";
import { useFormatter } from "../../hooks/useFormatter";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { selectIsOnline } from "../../store/connectionSlice";
import { shareServerExport } from "../../store/thunks/shareThunks";

const EXPORTS = [
  { content: "entries", icon: "format-list-bulleted" },
  { content: "sums", icon: "sigma" },
] as const;

export function ExportBar({ filter }: { filter: EvaluationFilter }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [isChoosing, setIsChoosing] = useState(false);

  const [exportCsv, isExporting] = useAction((content: (typeof EXPORTS)[number]["content"]) => {
    const query = new URLSearchParams({ ...toQuery(filter), language });
    const { start, end } = filter.period;
    const name = `${t(`timeEvaluation.export.${content}.fileName`)}_${start}_${end}.csv`;
    const apiPath = `/time-evaluation/${content}.csv?${query}`;
    return dispatch(shareServerExport(apiPath, { name, mime: "text/csv" }));
  });

  return (
    <BottomBar>
      <Button
        variant="tonal"
        icon="file-delimited-outline"
        label={t(isOnline ? "timeEvaluation.export.title" : "timeEvaluation.export.offline")}
        isDisabled={!isOnline}
        isBusy={isExporting}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ActionSheet
          title={t("timeEvaluation.export.title")}
          actions={EXPORTS.map(({ content, icon }) => ({
            label: t(`timeEvaluation.export.${content}.label`),
            description: t(`timeEvaluation.export.${content}.description`),
            icon,
            onPress: () => exportCsv(content),
          }))}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </BottomBar>
  );
}
