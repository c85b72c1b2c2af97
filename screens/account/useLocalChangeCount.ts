import { useAppSelector } from "../../hooks/useStore";
import { selectNotAcceptedCount, selectUnsentCount } from "../../store/selectors/queueSelectors";

/** Counts the changes that exist only on this phone, and that signing out would destroy. */
export function useLocalChangeCount(): number {
  return useAppSelector((state) => selectUnsentCount(state) + selectNotAcceptedCount(state));
}
