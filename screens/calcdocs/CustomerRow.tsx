import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "../../components";
import { addDays } from "../../domain/calendar";
import { getLegalName } from "../../domain/contacts";
import { useFormatter } from "../../hooks/useFormatter";
import { useCompanyRecord } from "../../hooks/useRecords";
import { useCompany } from "../../hooks/useSession";
import { useToday } from "../../hooks/useToday";
import type { CalcDoc } from "../../types/records";

interface CustomerRowProps {
  calcDoc: CalcDoc;
  onPress?(): void;
}

/** The recipient and the dates. A draft shows those that finalising today would give it. */
export function CustomerRow({ calcDoc, onPress }: CustomerRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { quoteValidityDays, paymentTermDays } = useCompany();
  const today = useToday();
  const project = useCompanyRecord("projects", calcDoc.projectId);
  const contact = useCompanyRecord("contacts", project?.contactId);
  const buyer = calcDoc.snapshot?.buyer ?? contact;
  const { serviceStart, serviceEnd } = calcDoc;
  const serviceDates = [serviceStart, serviceEnd].flatMap((date) => (date ? formatDate(date) : []));
  // Non-breaking spaces make the period wrap between its dates, never inside one.
  const period = [...new Set(serviceDates)].map((date) => date.replaceAll(" ", "\u00A0")).join("–");
  const validUntil = formatDate(calcDoc.validUntil ?? addDays(today, quoteValidityDays));
  const dueDate = formatDate(calcDoc.dueDate ?? addDays(today, paymentTermDays));
  const isPayable = calcDoc.kind === "invoice" && calcDoc.invoiceType !== "cancellation";
  const facts = [
    serviceStart && t("calcdocs.servicePeriod", { period }),
    calcDoc.kind === "quote" && t("calcdocs.validUntil", { date: validUntil }),
    isPayable && t("calcdocs.dueOn", { date: dueDate }),
  ];
  return (
    <ListRow
      icon="account-outline"
      title={buyer ? getLegalName(buyer) : ""}
      subtitle={facts.filter(Boolean).join("\n")}
      onPress={onPress}
    />
  );
}
