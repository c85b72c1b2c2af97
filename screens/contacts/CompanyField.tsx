import type { ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ContactInput } from "./contactSchema";
import { TextField } from "../../components";

/** Entering or clearing a company proposes `isBusiness`, which decides an invoice's notices. */
export function CompanyField(): ReactElement {
  const { t } = useTranslation();
  const { setValue } = useFormContext<ContactInput>();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<ContactInput, "company">({ name: "company" });

  function changeCompany(company: string): void {
    if (value === "" || company === "") {
      setValue("isBusiness", company !== "");
    }
    onChange(company);
  }

  return (
    <TextField
      ref={ref}
      kind="name"
      label={t("contacts.company")}
      value={value}
      error={error?.message}
      onChangeText={changeCompany}
      onBlur={onBlur}
    />
  );
}
