import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { EvaluationListProps } from "./SumLists";
import { type EvaluationFilter, useEvaluationQuery } from "./useEvaluationQuery";
import { ListSkeleton, Notice } from "../../components";
import { describeError } from "../../services/errorMessages";
import { TimeEntryList } from "../time/TimeEntryList";
import type { EntryLabel } from "../time/TimeEntryRow";

function getEntryLabel({ memberId, projectId }: EvaluationFilter): EntryLabel {
  if (memberId) {
    return "project";
  }
  return projectId ? "member" : "memberAndProject";
}

export function EvaluatedEntries({ filter, header }: EvaluationListProps): ReactElement {
  const { t } = useTranslation();
  const { data, error, reload } = useEvaluationQuery("entries", filter);

  function renderFooter(): ReactElement | false {
    if (data) {
      return data.isTruncated && <Notice message={t("timeEvaluation.truncated")} />;
    }
    const action = { label: t("common.retry"), onPress: reload };
    return error ? (
      <Notice tone="error" message={describeError(error)} action={action} />
    ) : (
      <ListSkeleton />
    );
  }

  return (
    <TimeEntryList
      entries={data?.items ?? []}
      label={getEntryLabel(filter)}
      header={header}
      footer={renderFooter()}
    />
  );
}
