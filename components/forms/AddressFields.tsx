import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FormEnumField, FormTextField } from "./FormFields";
import { layout } from "../../constants/styles";
import type { Address } from "../../domain/address";

/** Edits the `addressFields` of the surrounding `FormScreen`. */
export function AddressFields(): ReactElement {
  const { t } = useTranslation();
  const countryCode = useWatch<Address, "countryCode">({ name: "countryCode" });
  const countryNames: Record<string, string> = t("common.countries", { returnObjects: true });
  // An imported contact may live in a country that is not listed.
  const countryCodes = new Set([...Object.keys(countryNames), countryCode]);
  const options = [...countryCodes].map((value) => ({
    value,
    label: countryNames[value] ?? value,
  }));
  return (
    <>
      <FormTextField name="address" label={t("common.address.street")} kind="name" />
      <View style={layout.fieldRow}>
        <FormTextField
          name="postalCode"
          label={t("common.address.postalCode")}
          kind={countryCode === "NL" ? "code" : "integer"}
          style={styles.postalCode}
        />
        <FormTextField
          name="city"
          label={t("common.address.city")}
          kind="name"
          style={styles.city}
        />
      </View>
      <FormEnumField name="countryCode" label={t("common.address.country")} options={options} />
    </>
  );
}

const styles = StyleSheet.create({
  postalCode: { flex: 1 },
  city: { flex: 2 },
});
