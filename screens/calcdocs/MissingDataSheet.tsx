import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText, BottomSheet, ListRow, RowGroup, SheetBody } from "../../components";
import { useCompanyRecord } from "../../hooks/useRecords";
import { usePermissions } from "../../hooks/useSession";
import type { CalcDoc } from "../../types/records";

/** The keys of the server's lotwerk/calcdocs/mandatory_data.py, and the form that has the field. */
const REQUIREMENTS = [
  { key: "companyAddress", form: "company", icon: "domain" },
  { key: "companyContact", form: "company", icon: "phone-outline" },
  { key: "companyTaxId", form: "billing", icon: "percent-outline" },
  { key: "companyVatId", form: "billing", icon: "percent-outline" },
  { key: "companyIban", form: "billing", icon: "bank-outline" },
  { key: "customerAddress", form: "customer", icon: "map-marker-outline" },
  { key: "customerVatId", form: "customer", icon: "account-outline" },
  { key: "customerEmail", form: "customer", icon: "email-outline" },
  { key: "serviceDate", form: "draft", icon: "calendar-blank-outline" },
] as const;

interface MissingDataSheetProps {
  draft: CalcDoc;
  missingKeys: readonly string[];
  /** `remainingKeys` belong to the other forms. */
  onOpenForm(remainingKeys: string[]): void;
  onClose(): void;
}

export function MissingDataSheet({
  draft,
  missingKeys,
  onOpenForm,
  onClose,
}: MissingDataSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canAdminister } = usePermissions();
  const { projectId, id: recordId } = draft;
  const project = useCompanyRecord("projects", projectId);
  const requirements = REQUIREMENTS.filter(({ key }) => missingKeys.includes(key));
  const formOpeners = {
    company: (): void => navigation.navigate("CompanyForm"),
    billing: (): void => navigation.navigate("BillingSettingsForm"),
    customer: (): void => navigation.navigate("ContactForm", { recordId: project?.contactId }),
    draft: (): void => navigation.navigate("CalcDocDetailsForm", { projectId, recordId }),
  };

  function renderRequirement({ key, form, icon }: (typeof REQUIREMENTS)[number]): ReactElement {
    const isEditable = canAdminister || form === "customer" || form === "draft";
    const openForm = (): void => {
      onOpenForm(requirements.filter((other) => other.form !== form).map((other) => other.key));
      formOpeners[form]();
    };
    return (
      <ListRow
        key={key}
        icon={icon}
        tone="warning"
        title={t(`calcdocs.missing.items.${key}`)}
        subtitle={isEditable ? undefined : t("calcdocs.missing.askOwner")}
        onPress={isEditable ? openForm : undefined}
      />
    );
  }

  return (
    <BottomSheet title={t("calcdocs.missing.title")} onClose={onClose}>
      <SheetBody>
        <AppText color="textSecondary">{t("calcdocs.missing.message")}</AppText>
        <RowGroup>{requirements.map(renderRequirement)}</RowGroup>
      </SheetBody>
    </BottomSheet>
  );
}
