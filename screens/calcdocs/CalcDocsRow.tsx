import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useProjectSummaries } from "./useSummaries";
import { ListRow } from "../../components";
import { sumOutstanding } from "../../domain/billing/summaries";
import { useFormatter } from "../../hooks/useFormatter";
import type { ProjectProps } from "../../types/navigation";

export function CalcDocsRow({ projectId }: ProjectProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const summaries = useProjectSummaries(projectId);
  const issued = summaries.filter((summary) => summary.status === "final");
  const draftCount = summaries.length - issued.length;
  const quoteCount = issued.filter((summary) => summary.kind === "quote").length;
  const invoiceCount = issued.length - quoteCount;
  const outstanding = sumOutstanding(summaries);
  const facts = [
    quoteCount > 0 && t("calcdocs.quoteCount", { count: quoteCount }),
    invoiceCount > 0 && t("calcdocs.invoiceCount", { count: invoiceCount }),
    draftCount > 0 && t("calcdocs.draftCount", { count: draftCount }),
    Number(outstanding) > 0 && t("payments.stillOpen", { amount: formatMoney(outstanding) }),
  ];
  return (
    <ListRow
      icon="file-document-outline"
      title={t("calcdocs.title")}
      subtitle={facts.filter(Boolean).join(" · ") || t("calcdocs.noneYet")}
      onPress={() => navigation.navigate("ProjectCalcDocs", { projectId })}
    />
  );
}
