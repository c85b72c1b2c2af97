import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useCreateProtocol } from "./useCreateProtocol";
import { ActionSheet, Button, useIsNarrowLayout } from "../../components";
import { layout } from "../../constants/styles";
import { summarizeSurvey, type SurveyItem } from "../../domain/survey";
import type { ProjectProps } from "../../types/navigation";

interface ProtocolButtonProps extends ProjectProps {
  items: readonly SurveyItem[];
  isPrimary: boolean;
}

/** Creates the protocol. If there are estimates, it first asks whether to print them. */
export function ProtocolButton({ projectId, items, isPrimary }: ProtocolButtonProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [createProtocol, isCreating] = useCreateProtocol(projectId, items);
  const createWithoutEstimates = (): void => createProtocol({ includesEstimates: false });
  const hasEstimates = summarizeSurvey(items).estimateTotal !== null;
  return (
    <>
      <Button
        variant={isPrimary ? "primary" : "tonal"}
        icon={isNarrow ? undefined : "file-document-outline"}
        label={t(isPrimary ? "survey.protocol.create" : "survey.protocol.shortTitle")}
        isBusy={isCreating}
        onPress={hasEstimates ? (): void => setIsSheetOpen(true) : createWithoutEstimates}
        style={layout.grow}
      />
      {isSheetOpen && (
        <ActionSheet
          title={t("survey.protocol.create")}
          actions={[
            {
              label: t("survey.protocol.withEstimates"),
              description: t("survey.protocol.withEstimatesHint"),
              icon: "currency-eur",
              onPress: () => createProtocol({ includesEstimates: true }),
            },
            {
              label: t("survey.protocol.withoutEstimates"),
              description: t("survey.protocol.withoutEstimatesHint"),
              icon: "currency-eur-off",
              onPress: createWithoutEstimates,
            },
          ]}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
