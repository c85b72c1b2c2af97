import { type ReactElement, useEffect, useRef } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ContactInput } from "./contactSchema";
import { FormTextField } from "../../components";

/** Entering or clearing a company proposes `isBusiness`, which decides an invoice's notices. */
export function CompanyField(): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<ContactInput>();
  const hasCompany = useWatch({ control, name: "company" }) !== "";
  const hadCompany = useRef(hasCompany);

  useEffect(() => {
    if (hasCompany !== hadCompany.current) {
      hadCompany.current = hasCompany;
      setValue("isBusiness", hasCompany);
    }
  }, [hasCompany, setValue]);

  return (
    <FormTextField control={control} name="company" label={t("contacts.company")} kind="name" />
  );
}
