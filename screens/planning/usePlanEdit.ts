import { showErrorToast, showUndoToast } from "../../components";
import type { PlanEdit } from "../../domain/planning/edits";
import { useAppDispatch } from "../../hooks/useStore";
import { applyPlanEdit } from "../../store/thunks/planningThunks";

/** Returns a function that saves an edit and confirms it with `message` and an Undo button. */
export function usePlanEdit(): (edit: PlanEdit, message: string) => void {
  const dispatch = useAppDispatch();
  return (edit, message) => {
    dispatch(applyPlanEdit(edit))
      .then((undoEdit) => showUndoToast(message, undoEdit))
      .catch(showErrorToast);
  };
}
