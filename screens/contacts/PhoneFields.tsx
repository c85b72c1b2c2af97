import type { ReactElement } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ContactInput } from "./contactSchema";
import { FormEnumField, FormTextField, SectionHeader } from "../../components";
import { layout } from "../../constants/styles";
import { PHONE_LABELS } from "../../domain/contacts";

/** A number that is left empty is removed on saving. */
export function PhoneFields(): ReactElement {
  const { t } = useTranslation();
  const { fields, append } = useFieldArray<ContactInput, "phones">({ name: "phones" });
  const labelOptions = PHONE_LABELS.map((value) => ({
    value,
    label: t(`contacts.phoneLabels.${value}`),
  }));

  return (
    <>
      <SectionHeader
        title={t("contacts.reachability")}
        action={{
          label: t("contacts.addPhone"),
          onPress: () => append({ label: "work", number: "" }),
        }}
      />
      {fields.map((field, index) => (
        <View key={field.id} style={layout.fieldRow}>
          <FormTextField
            name={`phones.${index}.number`}
            label={t("common.phone")}
            kind="phone"
            style={styles.number}
          />
          <FormEnumField
            name={`phones.${index}.label`}
            label={t("contacts.phoneLabel")}
            options={labelOptions}
            style={styles.label}
          />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  number: { flex: 3 },
  label: { flex: 2 },
});
