import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { UsageInput } from "./usageSchema";
import { FormEnumField, FormTextField } from "../../components";
import { layout } from "../../constants/styles";
import { UNITS } from "../../constants/units";
import { isHourlyMachine } from "../../domain/usages";
import { usePermissions } from "../../hooks/useSession";

export function UsageAmountFields(): ReactElement {
  const { t } = useTranslation();
  const { canManage } = usePermissions();
  const { control, getValues } = useFormContext<UsageInput>();
  const [itemId, kind, unit] = useWatch({ control, name: ["itemId", "kind", "unit"] });
  const isHourly = isHourlyMachine({ kind, unit });
  const isFreeItem = itemId === null;
  const unitLabel = t(`common.units.${unit}`);

  return (
    // `autoFocus` depends on mounting, so another item remounts these fields.
    <View key={`${itemId}/${kind}/${isHourly}`} style={layout.stack}>
      <View style={layout.fieldRow}>
        <FormTextField
          control={control}
          name="qty"
          label={t(isHourly ? "usages.hours" : "usages.quantity")}
          kind="decimal"
          autoFocus={!isFreeItem && getValues("qty") === ""}
          suffix={isFreeItem ? undefined : unitLabel}
          style={layout.fill}
        />
        {isFreeItem && (
          <FormEnumField
            control={control}
            name="unit"
            label={t("common.unit")}
            options={UNITS.map((value) => ({ value, label: t(`common.units.${value}`) }))}
            style={layout.fill}
          />
        )}
      </View>
      {kind === "machine" && !isHourly && (
        <FormTextField
          control={control}
          name="hours"
          label={t("usages.hours")}
          kind="decimal"
          suffix={t("common.units.h")}
        />
      )}
      {canManage && (
        <FormTextField
          control={control}
          name="unitPrice"
          label={t("usages.unitPrice", { unit: unitLabel })}
          kind="decimal"
          suffix="€"
        />
      )}
    </View>
  );
}
