import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, RowGroup } from "../../components";
import { formatShortAddress } from "../../domain/address";
import { useFormatter } from "../../hooks/useFormatter";
import { useActiveMembers } from "../../hooks/useRecords";
import { useCompany } from "../../hooks/useSession";

export function CompanyRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const company = useCompany();
  const memberCount = useActiveMembers().length;
  const { formatMoney, formatNumber } = useFormatter();
  const { hourlyRate } = company;
  const taxSummary = company.isSmallBusiness
    ? t("settings.billing.smallBusiness")
    : t("settings.billing.summary", { rate: formatNumber(company.taxRatePct) });
  const rateSummary = hourlyRate
    ? t("settings.terms.summary", { rate: formatMoney(hourlyRate) })
    : t("settings.terms.noRate");

  return (
    <RowGroup>
      <ListRow
        icon="domain"
        title={t("settings.company.title")}
        subtitle={formatShortAddress(company) || t("settings.company.noAddress")}
        onPress={() => navigation.navigate("CompanyForm")}
      />
      <ListRow
        icon="account-group-outline"
        title={t("team.title")}
        subtitle={t("team.memberCount", { count: memberCount })}
        onPress={() => navigation.navigate("Team")}
      />
      <ListRow
        icon="bank-outline"
        title={t("settings.billing.title")}
        subtitle={taxSummary}
        onPress={() => navigation.navigate("BillingSettingsForm")}
      />
      <ListRow
        icon="currency-eur"
        title={t("settings.terms.title")}
        subtitle={rateSummary}
        onPress={() => navigation.navigate("TermsForm")}
      />
      <ListRow
        icon="pound"
        title={t("settings.numbering.title")}
        subtitle={t("settings.numbering.summary")}
        onPress={() => navigation.navigate("NumberingForm")}
      />
      <ListRow
        icon="format-list-checks"
        title={t("steps.templates.title")}
        subtitle={t("settings.stepTemplatesHint")}
        onPress={() => navigation.navigate("StepTemplates")}
      />
    </RowGroup>
  );
}
