import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SelectionSheet, showErrorToast } from "../../components";
import { listMissingTitles } from "../../domain/steps";
import { useFormatter } from "../../hooks/useFormatter";
import { useCompanyRecord, useCompanyRecords, useProjectRecords } from "../../hooks/useRecords";
import { useAppDispatch } from "../../hooks/useStore";
import { useTrades } from "../../hooks/useTrades";
import { appendSteps } from "../../store/thunks/stepThunks";
import type { ProjectProps } from "../../types/navigation";

/** Appends the steps of a trade's template that the plan lacks. The project's trades come first. */
export function TemplateChoiceSheet({
  projectId,
  onClose,
}: ProjectProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatTrade } = useFormatter();
  const projectTrades = useCompanyRecord("projects", projectId)?.trades ?? [];
  const trades = [...new Set([...projectTrades, ...useTrades()])];
  const templates = useCompanyRecords("stepTemplates");
  const steps = useProjectRecords("steps", projectId);
  const options = trades.flatMap((trade) => {
    const count = listMissingTitles(steps, templates, trade).length;
    const description = t("steps.count", { count });
    return count > 0 ? { value: trade, label: formatTrade(trade), description } : [];
  });

  function appendTemplate(trade: string): void {
    const titles = listMissingTitles(steps, templates, trade);
    dispatch(appendSteps(projectId, titles)).catch(showErrorToast);
  }

  return (
    <SelectionSheet
      title={t("steps.addFromTemplate")}
      options={options}
      selectedValues={[]}
      onSelect={appendTemplate}
      onClose={onClose}
    />
  );
}
