import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../components";
import type { WorkingTimeHint } from "../../domain/time/hints";
import { useFormatter } from "../../hooks/useFormatter";
import { groupBy } from "../../utils/collections";

/** One notice for each kind of hint, with the days that it concerns. */
export function WorkingTimeNotices({
  hints,
}: {
  hints: readonly WorkingTimeHint[];
}): ReactElement[] {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return [...groupBy(hints, (hint) => hint.kind)].map(([kind, kindHints]) => {
    const dates = kindHints.map(({ date }) => formatDate(date, "dayMonth")).join(", ");
    const message = `${t(`time.hints.${kind}`)}: ${dates}\n${t(`time.hintRules.${kind}`)}`;
    return <Notice key={kind} tone="warning" message={message} />;
  });
}
