import { useTranslation } from "react-i18next";

import { useLocalChangeCount } from "./useLocalChangeCount";
import { useConfirm } from "../../components";
import { useAction } from "../../hooks/useAction";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { selectIsOnline } from "../../store/connectionSlice";
import { countUnsentMessages } from "../../store/thunks/chatStorageThunks";
import { signOut } from "../../store/thunks/sessionThunks";

/** Returns a function that signs out, and asks first when offline or when changes would be lost. */
export function useSignOut(): () => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const isOnline = useAppSelector(selectIsOnline);
  const changeCount = useLocalChangeCount();

  function confirmSignOut(count: number): Promise<boolean> {
    return confirm({
      title: t("account.signOut.title"),
      message: count > 0 ? t("account.localChanges", { count }) : t("account.signOut.offline"),
      confirmLabel: t("account.signOut.confirm"),
      isDestructive: true,
    });
  }

  const [requestSignOut] = useAction(async () => {
    const count = changeCount + (await dispatch(countUnsentMessages()));
    const isHarmless = count === 0 && isOnline;
    if (isHarmless || (await confirmSignOut(count))) {
      await dispatch(signOut());
    }
  });

  return requestSignOut;
}
