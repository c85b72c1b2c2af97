import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getTypeLabel } from "./labels";
import { useShareActions } from "./useShareActions";
import { useOpenCalcDoc, useStartDraft } from "./useStartDraft";
import { ActionMenu, type MenuAction, showToast, useConfirm } from "../../components";
import { copyToDraft } from "../../domain/billing/drafts";
import { isEffectiveInvoice } from "../../domain/billing/summaries";
import { useAction } from "../../hooks/useAction";
import { useIsProjectWritable } from "../../hooks/useRecords";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { selectIsOnline } from "../../store/connectionSlice";
import { cancelInvoice } from "../../store/thunks/calcDocThunks";
import { deleteRecord } from "../../store/thunks/writeThunks";
import type { CalcDoc } from "../../types/records";

function useCancelAction(invoice: CalcDoc): MenuAction {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const openCalcDoc = useOpenCalcDoc();
  const isOnline = useAppSelector(selectIsOnline);
  const [onPress] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t("calcdocs.cancellation.title", { number: invoice.number }),
      message: t("calcdocs.cancellation.message"),
      confirmLabel: t("calcdocs.cancellation.confirm"),
      cancelLabel: t("calcdocs.cancellation.keep"),
      isDestructive: true,
    });
    if (isConfirmed) {
      openCalcDoc({ id: await dispatch(cancelInvoice(invoice)), projectId: invoice.projectId });
      showToast(t("calcdocs.cancellation.done", { number: invoice.number }));
    }
  });
  return {
    label: t("calcdocs.cancellation.action"),
    description: isOnline ? undefined : t("common.onlineOnly"),
    icon: "file-cancel-outline",
    isDestructive: true,
    onPress,
  };
}

function useDeleteAction(draft: CalcDoc): MenuAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [onPress] = useAction(async () => {
    const question = {
      title: t("calcdocs.deletion.title"),
      message: t("calcdocs.deletion.message", { count: draft.lines.length }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    };
    if (await confirm(question)) {
      navigation.goBack();
      await dispatch(deleteRecord("calcdocs", draft));
    }
  });
  return {
    label: t("calcdocs.deletion.action"),
    icon: "trash-can-outline",
    isDestructive: true,
    onPress,
  };
}

export function CalcDocMenu({ calcDoc }: { calcDoc: CalcDoc }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { projectId, id: recordId } = calcDoc;
  const isWritable = useIsProjectWritable(projectId);
  const isEditable = isWritable && calcDoc.status === "draft";
  const startDraft = useStartDraft(projectId);
  const shareActions = useShareActions(calcDoc);
  const cancelAction = useCancelAction(calcDoc);
  const deleteAction = useDeleteAction(calcDoc);
  const detailsAction: MenuAction = {
    label: t("calcdocs.details.title"),
    description: t("calcdocs.details.summary"),
    icon: "tune-variant",
    onPress: () => navigation.navigate("CalcDocDetailsForm", { projectId, recordId }),
  };
  const projectAction: MenuAction = {
    label: t("calcdocs.showProject"),
    icon: "briefcase-outline",
    onPress: () => navigation.navigate("ProjectDetail", { projectId }, { pop: true }),
  };
  const copyAction: MenuAction = {
    label: t("calcdocs.copy"),
    icon: "content-copy",
    onPress: () => startDraft((context) => copyToDraft(calcDoc, context)),
  };
  return (
    <ActionMenu
      title={calcDoc.number ?? getTypeLabel(calcDoc, t)}
      actions={[
        ...shareActions,
        isEditable && detailsAction,
        isWritable && calcDoc.invoiceType !== "cancellation" && copyAction,
        projectAction,
        isWritable && isEffectiveInvoice(calcDoc) && cancelAction,
        isEditable && deleteAction,
      ]}
    />
  );
}
