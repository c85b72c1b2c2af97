import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ExportRow } from "./DataRows";
import { DeletionForm } from "./DeletionForm";
import { ListRow, RowGroup } from "../../components";
import { useCompanyRecords } from "../../hooks/useRecords";

export function DeleteCompanyScreen(): ReactElement {
  const { t } = useTranslation();
  const projects = useCompanyRecords("projects");
  const contacts = useCompanyRecords("contacts");
  const accounts = useCompanyRecords("members").filter(({ email }) => email !== null);
  const counts = {
    projects: t("account.deleteCompany.projectCount", { count: projects.length }),
    contacts: t("account.deleteCompany.contactCount", { count: contacts.length }),
    accounts: t("account.deleteCompany.accountCount", { count: accounts.length }),
  };
  return (
    <DeletionForm operation="deleteCompany">
      <RowGroup>
        <ListRow
          icon="domain-remove"
          tone="error"
          title={t("account.whatGoes")}
          subtitle={t("account.deleteCompany.erased", counts)}
        />
        <ListRow
          icon="scale-balance"
          tone="warning"
          title={t("account.deleteCompany.retentionTitle")}
          subtitle={t("account.deleteCompany.retention")}
        />
        <ExportRow subject="company" />
      </RowGroup>
    </DeletionForm>
  );
}
