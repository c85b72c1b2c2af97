import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ReportValues } from "./reportSchema";
import { SignatureCard } from "./SignatureCard";
import { ListRow, RowGroup, useConfirm } from "../../components";
import type { ReportDay } from "../../domain/dailyReports/days";
import { useAction } from "../../hooks/useAction";

export function SignatureField({ day }: { day: ReportDay }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { value, onChange } = useController<ReportValues, "signature">({ name: "signature" }).field;

  const [removeSignature] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t("dailyReports.signature.removal.title"),
      message: t("dailyReports.signature.removal.message"),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    });
    if (isConfirmed) {
      onChange(null);
    }
  });

  if (value) {
    return <SignatureCard signature={value} onRemove={removeSignature} />;
  }
  return (
    <RowGroup>
      <ListRow
        icon="signature-freehand"
        title={t("dailyReports.signature.title")}
        subtitle={t("dailyReports.signature.optional")}
        onPress={() => navigation.navigate("Signature", day)}
      />
    </RowGroup>
  );
}
