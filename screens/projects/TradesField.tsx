import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ProjectInput } from "./projectSchema";
import { MultiSelectField, TextPromptSheet } from "../../components";
import { useFormatter } from "../../hooks/useFormatter";
import { useTrades } from "../../hooks/useTrades";

export function TradesField({ hint }: { hint?: string }): ReactElement {
  const { t } = useTranslation();
  const { formatTrade } = useFormatter();
  const { field } = useController<ProjectInput, "trades">({ name: "trades" });
  const trades = new Set([...useTrades(), ...field.value]);
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  return (
    <>
      <MultiSelectField
        label={t("projects.trades")}
        hint={hint}
        options={[...trades].map((value) => ({ value, label: formatTrade(value) }))}
        value={field.value}
        onChange={field.onChange}
        createAction={{ label: t("common.otherTrade"), onPress: () => setIsPromptOpen(true) }}
      />
      {isPromptOpen && (
        <TextPromptSheet
          title={t("common.otherTrade")}
          label={t("common.trade")}
          onSave={(trade) => field.onChange([...new Set([...field.value, trade])])}
          onClose={() => setIsPromptOpen(false)}
        />
      )}
    </>
  );
}
