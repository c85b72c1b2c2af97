import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ReportValues } from "./reportSchema";
import { SignatureCard } from "./SignatureCard";
import { ListRow, RowGroup, useConfirm } from "../../components";
import type { ReportDay } from "../../domain/dailyReports/days";
import { useAction } from "../../hooks/useAction";

interface SignatureFieldProps {
  day: ReportDay;
  /** Resolve to `false` to stay on the form. */
  onBeforeSigning(): Promise<boolean>;
}

export function SignatureField({ day, onBeforeSigning }: SignatureFieldProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { control, setValue } = useFormContext<ReportValues>();
  const signature = useWatch({ control, name: "signature" });

  const [startSigning] = useAction(async () => {
    if (await onBeforeSigning()) {
      navigation.navigate("Signature", day);
    }
  });

  const [removeSignature] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t("dailyReports.signature.removal.title"),
      message: t("dailyReports.signature.removal.message"),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    });
    if (isConfirmed) {
      setValue("signature", null, { shouldDirty: true });
      setValue("content", null, { shouldDirty: true });
    }
  });

  if (signature) {
    return <SignatureCard signature={signature} onRemove={removeSignature} />;
  }
  return (
    <RowGroup>
      <ListRow
        icon="signature-freehand"
        title={t("dailyReports.signature.title")}
        subtitle={t("dailyReports.signature.optional")}
        onPress={startSigning}
      />
    </RowGroup>
  );
}
