import { type ReactNode, useEffect } from "react";

import { ListSkeleton } from "./ListSkeleton";
import { ErrorState } from "./StandardStates";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { ConnectionError } from "../../services/apiErrors";
import { selectIsOnline } from "../../store/connectionSlice";
import { selectIsProjectLoaded } from "../../store/selectors/recordSelectors";
import { requestProject } from "../../store/thunks/pullThunks";
import type { ProjectProps } from "../../types/navigation";

/** Shows its children once the project's records are on the phone, and fetches them if needed. */
export function ProjectRecordsGate({
  projectId,
  children,
}: ProjectProps & { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const isLoaded = useAppSelector((state) => selectIsProjectLoaded(state, projectId));
  const canLoad = useAppSelector(
    (state) => selectIsOnline(state) || !state.records.areStoredScopesLoaded,
  );

  useEffect(() => {
    if (!isLoaded) {
      void dispatch(requestProject(projectId));
    }
  }, [dispatch, isLoaded, projectId]);

  if (isLoaded) {
    return children;
  }
  return canLoad ? (
    <ListSkeleton />
  ) : (
    <ErrorState
      error={new ConnectionError()}
      onRetry={() => void dispatch(requestProject(projectId))}
    />
  );
}
