import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { type Action, ActionSheet, useConfirm } from "../../components";
import { useAction } from "../../hooks/useAction";
import { usePermissions } from "../../hooks/useSession";
import { useAppDispatch } from "../../hooks/useStore";
import { pickFiles } from "../../services/documentPicker";
import { describeError } from "../../services/errorMessages";
import { addDocument } from "../../store/thunks/documentThunks";

/** More would not fit into the dialog on a small phone. Its title has the full count. */
const MAX_LISTED_FAILURE_COUNT = 3;

/** Owner and office first choose who may see the files, so that none reaches a worker by accident. */
export function useDocumentUpload(projectId: string): { action: Action; sheet: ReactNode } {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { canManage } = usePermissions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const [uploadFiles] = useAction(async (isOfficeOnly: boolean) => {
    const failures: string[] = [];
    for (const file of await pickFiles()) {
      try {
        await dispatch(addDocument({ ...file, projectId, isOfficeOnly }));
      } catch (error) {
        failures.push(`${file.name}: ${describeError(error)}`);
      }
    }
    if (failures.length > 0) {
      await confirm({
        title: t("documents.notAdded", { count: failures.length }),
        message: failures.slice(0, MAX_LISTED_FAILURE_COUNT).join("\n\n"),
        confirmLabel: t("common.ok"),
        cancelLabel: null,
      });
    }
  });

  const sheet = isSheetOpen && (
    <ActionSheet
      title={t("documents.audience.title")}
      onClose={() => setIsSheetOpen(false)}
      actions={[
        {
          label: t("documents.audience.everyone"),
          description: t("documents.audience.everyoneHint"),
          icon: "account-group-outline",
          onPress: () => uploadFiles(false),
        },
        {
          label: t("documents.officeOnly"),
          description: t("documents.audience.officeHint"),
          icon: "lock-outline",
          onPress: () => uploadFiles(true),
        },
      ]}
    />
  );
  const onPress = (): void => (canManage ? setIsSheetOpen(true) : uploadFiles(false));
  return { action: { label: t("documents.upload"), icon: "tray-arrow-up", onPress }, sheet };
}
