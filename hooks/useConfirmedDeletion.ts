import { useTranslation } from "react-i18next";

import { useAppDispatch } from "./useStore";
import { useConfirm } from "../components/feedback/ConfirmProvider";
import { deleteRecord } from "../store/thunks/writeThunks";
import type { CollectionName, RecordOf } from "../types/records";

/**
 * Returns the `onDelete` handler of a `FormScreen`, which asks `question` and resolves to whether
 * it deleted `record`. Without a record there is no handler, and so no delete button.
 */
export function useConfirmedDeletion<C extends CollectionName>(
  collection: C,
  record: RecordOf<C> | undefined,
  question: { title: string; message: string },
): (() => Promise<boolean>) | undefined {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  if (!record) {
    return undefined;
  }
  return async () => {
    const confirmLabel = t("common.delete");
    const isConfirmed = await confirm({ ...question, confirmLabel, isDestructive: true });
    if (isConfirmed) {
      await dispatch(deleteRecord(collection, record));
    }
    return isConfirmed;
  };
}
