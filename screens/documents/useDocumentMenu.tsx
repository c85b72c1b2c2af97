import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { RenameSheet } from "./RenameSheet";
import { ActionSheet, type MenuAction, useConfirm } from "../../components";
import { useAction } from "../../hooks/useAction";
import { usePermissions } from "../../hooks/useSession";
import { useAppDispatch } from "../../hooks/useStore";
import { deleteDocument } from "../../store/thunks/fileDeletionThunks";
import { shareStoredFile } from "../../store/thunks/shareThunks";
import { updateRecord } from "../../store/thunks/writeThunks";
import type { ProjectDocument } from "../../types/records";

interface DocumentMenu {
  openMenu(document: ProjectDocument): void;
  shareDocument(document: ProjectDocument): void;
  /** The open sheet. The screen renders it, because recycled rows must keep no state. */
  sheet: ReactNode;
}

/** `onDelete` runs once the user has confirmed a deletion. */
export function useDocumentMenu(onDelete?: () => void): DocumentMenu {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { canManage } = usePermissions();
  const [menuDocument, setMenuDocument] = useState<ProjectDocument | null>(null);
  const [renamedDocument, setRenamedDocument] = useState<ProjectDocument | null>(null);

  const [shareDocument] = useAction(({ projectId, fileRef, name, mime }: ProjectDocument) =>
    dispatch(shareStoredFile({ scopeId: projectId, fileRef, name, mime })),
  );
  const [toggleVisibility] = useAction((document: ProjectDocument) =>
    dispatch(updateRecord("documents", document, { isOfficeOnly: !document.isOfficeOnly })),
  );
  const [confirmDeletion] = useAction(async (document: ProjectDocument) => {
    const isConfirmed = await confirm({
      title: t("documents.deletion.title"),
      message: t("documents.deletion.message", { name: document.name }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) {
      onDelete?.();
      await dispatch(deleteDocument(document));
    }
  });

  function listActions(document: ProjectDocument): (MenuAction | false)[] {
    const isEditable = document.calcdocId === null;
    return [
      {
        label: t("common.share"),
        icon: "share-variant-outline",
        onPress: () => shareDocument(document),
      },
      isEditable && {
        label: t("common.rename"),
        icon: "pencil-outline",
        onPress: () => setRenamedDocument(document),
      },
      isEditable &&
        canManage && {
          label: t(document.isOfficeOnly ? "documents.showToWorkers" : "documents.hideFromWorkers"),
          icon: document.isOfficeOnly ? "lock-open-variant-outline" : "lock-outline",
          onPress: () => toggleVisibility(document),
        },
      isEditable && {
        label: t("common.delete"),
        icon: "trash-can-outline",
        isDestructive: true,
        onPress: () => confirmDeletion(document),
      },
    ];
  }

  const sheet = (
    <>
      {menuDocument && (
        <ActionSheet
          title={menuDocument.name}
          actions={listActions(menuDocument)}
          onClose={() => setMenuDocument(null)}
        />
      )}
      {renamedDocument && (
        <RenameSheet document={renamedDocument} onClose={() => setRenamedDocument(null)} />
      )}
    </>
  );
  return { openMenu: setMenuDocument, shareDocument, sheet };
}
