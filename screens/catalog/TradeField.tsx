import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SelectField, TextPromptSheet } from "../../components";
import { useFormatter } from "../../hooks/useFormatter";
import { useTrades } from "../../hooks/useTrades";

export function TradeField(): ReactElement {
  const { t } = useTranslation();
  const [isNaming, setIsNaming] = useState(false);
  const { field } = useController<{ trade: string }>({ name: "trade" });
  const { formatTrade } = useFormatter();
  const trades = [...new Set([...useTrades(), field.value])].filter(Boolean);
  return (
    <>
      <SelectField
        isOptional
        label={t("common.trade")}
        placeholder={t("catalog.noTrade")}
        value={field.value}
        options={trades.map((value) => ({ value, label: formatTrade(value) }))}
        createAction={{ label: t("common.otherTrade"), onPress: () => setIsNaming(true) }}
        onChange={(trade) => field.onChange(trade ?? "")}
      />
      {isNaming && (
        <TextPromptSheet
          title={t("common.otherTrade")}
          label={t("common.trade")}
          onSave={field.onChange}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
