import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useDraftWarnings } from "./DraftWarnings";
import { getTypeLabel } from "./labels";
import { MissingDataSheet } from "./MissingDataSheet";
import { useAmountDue } from "./Totals";
import { AppText, ButtonRow, useConfirm } from "../../components";
import { useAction } from "../../hooks/useAction";
import { useFormatter } from "../../hooks/useFormatter";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { ApiError } from "../../services/apiErrors";
import { describeErrorResponse } from "../../services/errorMessages";
import { selectIsOnline } from "../../store/connectionSlice";
import { downloadPreview, finaliseDraft } from "../../store/thunks/calcDocThunks";
import type { CalcDoc, ErrorResponse } from "../../types/records";

const TEXT_FIELDS = [
  "line",
  "openingText",
  "closingText",
  "customer",
  "company",
  "project",
] as const;

/** Adds where an unprintable character stands. */
function describeRefusal(error: ErrorResponse, t: TFunction): string {
  const field = TEXT_FIELDS.find((name) => name === error.details.field);
  const location =
    field && t(`calcdocs.unprintable.${field}`, { position: error.details.position });
  return [describeErrorResponse(error), location].filter(Boolean).join(" ");
}

interface DraftActionsProps {
  draft: CalcDoc;
  isWritable: boolean;
}

/** Preview and Finalise. The server renders and numbers documents, so both need a connection. */
export function DraftActions({ draft, isWritable }: DraftActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { formatMoney } = useFormatter();
  const amountDue = useAmountDue(draft);
  const isOnline = useAppSelector(selectIsOnline);
  const isFocused = useIsFocused();
  const warnings = useDraftWarnings(draft);
  const [missingKeys, setMissingKeys] = useState<string[]>([]);

  async function explainRefusal(error: unknown): Promise<void> {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    if (error.body.code === "calcdoc_incomplete") {
      setMissingKeys(error.body.details.missing?.split(",") ?? []);
      return;
    }
    const message = describeRefusal(error.body, t);
    const title = t("calcdocs.finalising.refused");
    await confirm({ title, message, confirmLabel: t("common.ok"), cancelLabel: null });
  }

  function showPdf(path: string): void {
    const name = `${getTypeLabel(draft, t)} (${t("calcdocs.states.draft")}).pdf`;
    const title = t("calcdocs.preview");
    navigation.navigate("FileViewer", { title, path, name, mime: "application/pdf" });
  }

  const [openPreview, isPreviewLoading] = useAction(() =>
    dispatch(downloadPreview(draft)).then(showPdf, explainRefusal),
  );
  const [sendFinalisation, isFinalising] = useAction(() =>
    dispatch(finaliseDraft(draft)).catch(explainRefusal),
  );
  const [confirmFinalising] = useAction(async () => {
    const paragraphs = [
      t(`calcdocs.finalising.message.${draft.kind}`, { amount: formatMoney(amountDue) }),
      ...warnings.map((warning) => `• ${t(`calcdocs.warnings.${warning}`)}`),
    ];
    const isConfirmed = await confirm({
      title: t(`calcdocs.finalising.title.${draft.kind}`),
      message: paragraphs.join("\n\n"),
      confirmLabel: t("calcdocs.finalise"),
    });
    if (isConfirmed) {
      sendFinalisation();
    }
  });

  const isDisabled = !isOnline || draft.lines.length === 0;
  return (
    <>
      {!isOnline && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t("calcdocs.finalising.offline")}
        </AppText>
      )}
      <ButtonRow
        buttons={[
          {
            variant: "tonal",
            icon: "eye-outline",
            label: t("calcdocs.preview"),
            isDisabled,
            isBusy: isPreviewLoading,
            onPress: openPreview,
          },
          {
            icon: "lock-outline",
            label: t("calcdocs.finalise"),
            isDisabled: isDisabled || !isWritable,
            isBusy: isFinalising,
            onPress: confirmFinalising,
          },
        ]}
      />
      {isFocused && missingKeys.length > 0 && (
        <MissingDataSheet
          draft={draft}
          missingKeys={missingKeys}
          onOpenForm={setMissingKeys}
          onClose={() => setMissingKeys([])}
        />
      )}
    </>
  );
}
