import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../components";
import { type DraftWarning, listDraftWarnings } from "../../domain/billing/warnings";
import { useCompany, usePermissions } from "../../hooks/useSession";
import { useToday } from "../../hooks/useToday";
import type { CalcDoc } from "../../types/records";

export function useDraftWarnings(draft: CalcDoc): DraftWarning[] {
  return listDraftWarnings(draft, useCompany(), useToday());
}

/** Links each warning to the form that resolves it. An unpriced line shows its own. */
export function DraftWarnings({ draft }: { draft: CalcDoc }): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canAdminister } = usePermissions();
  const warnings = useDraftWarnings(draft).filter((warning) => warning !== "unpricedLines");
  const openDetails = (): void =>
    navigation.navigate("CalcDocDetailsForm", { projectId: draft.projectId, recordId: draft.id });
  const formOpeners = {
    expired: openDetails,
    overdue: openDetails,
    senderAddress: canAdminister && ((): void => navigation.navigate("CompanyForm")),
    iban: canAdminister && ((): void => navigation.navigate("BillingSettingsForm")),
  };

  return warnings.map((warning) => {
    const onPress = formOpeners[warning];
    return (
      <Notice
        key={warning}
        tone="warning"
        message={t(`calcdocs.warnings.${warning}`)}
        action={onPress ? { label: t("calcdocs.resolveWarning"), onPress } : undefined}
      />
    );
  });
}
