/** How far the confirmed replica is from the server's state. */
import { COMPANY_SCOPE_ID } from "../../constants/collections";
import { isReplicatedByDefault } from "../../domain/replication/feed";
import { listConfirmedWrites } from "../../domain/replication/writeQueue";
import type { Project, RecordTable } from "../../types/records";
import type { QueuedWrite, RecordChange } from "../../types/replication";
import { sortBy } from "../../utils/collections";
import type { RootState } from "../types";
import { selectWrites } from "./queueSelectors";
import { selectConfirmedTable } from "./recordSelectors";

export function selectConfirmedProjects(state: RootState): RecordTable<Project> {
  return selectConfirmedTable(state, "projects", COMPANY_SCOPE_ID);
}

/** A project is not lost while the server has yet to accept its creation. */
export function selectIsProjectLost(state: RootState, projectId: string): boolean {
  const isCreation = ({ operation, recordId }: RecordChange): boolean =>
    operation === "create" && recordId === projectId;
  return (
    !(projectId in selectConfirmedProjects(state)) &&
    !selectWrites(state).some(({ changes }) => changes.some(isCreation))
  );
}

/** Returns the projects whose feeds have news, the most recently changed first. */
export function selectOutdatedProjectIds(
  state: RootState,
  dueRevisions: Readonly<Record<string, number>>,
  nowMs: number,
): string[] {
  const { scopes, requestedProjectIds } = state.records;
  const unconfirmedScopeIds = new Set(
    selectWrites(state).flatMap(({ status, changes }) =>
      changes
        .map((change) => change.scopeId)
        .filter(
          (id) => status.name === "acknowledged" && (scopes[id]?.revision ?? 0) < status.revision,
        ),
    ),
  );

  function isOutdated(project: Project): boolean {
    const replica = scopes[project.id];
    if (unconfirmedScopeIds.has(project.id)) {
      return true;
    }
    return replica
      ? replica.revision < Math.max(project.revision, dueRevisions[project.id] ?? 0)
      : isReplicatedByDefault(project, nowMs) || requestedProjectIds.includes(project.id);
  }

  const projects = Object.values(selectConfirmedProjects(state)).filter(isOutdated);
  return sortBy(projects, (project) => -project.revision).map((project) => project.id);
}

export function selectConfirmedWrites(state: RootState): QueuedWrite[] {
  const { scopes } = state.records;
  const projects = selectConfirmedProjects(state);
  // The company feed speaks for a project that was deleted or is no longer visible.
  return listConfirmedWrites(
    selectWrites(state),
    (scopeId) => scopes[scopeId in projects ? scopeId : COMPANY_SCOPE_ID]?.revision ?? 0,
  );
}
