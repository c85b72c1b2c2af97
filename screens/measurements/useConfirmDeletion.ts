import { useTranslation } from "react-i18next";

import { useConfirm } from "../../components";
import { getItemName } from "../../domain/measurements";
import { useFormatter } from "../../hooks/useFormatter";
import { useCompanyTable } from "../../hooks/useRecords";
import type { Measurement } from "../../types/records";

/** Returns a function that asks whether one measurement, or a whole group, may be deleted. */
export function useConfirmDeletion(): (measurements: readonly Measurement[]) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { formatQuantity } = useFormatter();
  const catalogItems = useCompanyTable("catalogItems");
  return (measurements) => {
    const [first] = measurements;
    const count = measurements.length;
    return confirm({
      title: t("measurements.deletion.title", { count }),
      message: t("measurements.deletion.message", {
        count,
        name: first && getItemName(first, catalogItems),
        quantity: first && formatQuantity(first.quantity, first.unit),
      }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
  };
}
