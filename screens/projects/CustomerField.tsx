import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useEffectEvent, useMemo } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ProjectInput } from "./projectSchema";
import { SelectField } from "../../components";
import { ADDRESS_FIELD_NAMES, formatAddress, formatShortAddress } from "../../domain/address";
import { getEmployerName } from "../../domain/contacts";
import { useCompanyTable } from "../../hooks/useRecords";
import { sortByName } from "../../utils/collections";

interface CustomerFieldProps {
  /** A contact to select, such as the one that was just created from this field. */
  presetContactId: string | undefined;
}

/** Chooses the customer, whose address is also the site's until the user types another. */
export function CustomerField({ presetContactId }: CustomerFieldProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getValues, setValue } = useFormContext<ProjectInput>();
  const { field, fieldState } = useController<ProjectInput, "contactId">({ name: "contactId" });
  const contacts = useCompanyTable("contacts");
  const options = useMemo(
    () =>
      sortByName(Object.values(contacts), (contact) => contact.name).map((contact) => ({
        value: contact.id,
        label: contact.name,
        description: [getEmployerName(contact), formatShortAddress(contact)]
          .filter(Boolean)
          .join(" · "),
      })),
    [contacts],
  );

  function selectContact(contactId: string | null | undefined): void {
    const contact = contacts[contactId ?? ""];
    if (!contact) {
      return;
    }
    const previousContact = contacts[field.value];
    const siteAddress = formatAddress(getValues());
    if (siteAddress === "" || (previousContact && siteAddress === formatAddress(previousContact))) {
      ADDRESS_FIELD_NAMES.forEach((name) => setValue(name, contact[name]));
    }
    field.onChange(contact.id);
  }

  const selectPresetContact = useEffectEvent(selectContact);
  useEffect(() => selectPresetContact(presetContactId), [presetContactId]);

  return (
    <SelectField
      label={t("projects.customer")}
      options={options}
      value={field.value}
      error={fieldState.error?.message}
      onChange={selectContact}
      createAction={{
        label: t("contacts.new"),
        onPress: () => navigation.navigate("ContactForm", { isForProject: true }),
      }}
    />
  );
}
