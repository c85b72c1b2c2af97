/** Records as the user sees them: confirmed ones with the queued writes overlaid. */
import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";

import { COMPANY_SCOPE_ID } from "../../constants/collections";
import { overlayChanges } from "../../domain/replication/overlay";
import type {
  CollectionName,
  CompanyCollectionName,
  ProjectCollectionName,
  RecordOf,
  RecordTable,
} from "../../types/records";
import type { RecordChange } from "../../types/replication";
import type { RootState } from "../types";

const EMPTY_TABLE: RecordTable = {};

const getOverlaidTable = weakMapMemoize(overlayChanges);
const listTableRecords = weakMapMemoize(<R>(table: RecordTable<R>): readonly R[] =>
  Object.values(table),
);

function resolveTable<C extends CollectionName>(
  confirmedTable: RecordTable = EMPTY_TABLE,
  changes?: readonly RecordChange[],
): RecordTable<RecordOf<C>> {
  return changes ? getOverlaidTable(confirmedTable, changes) : confirmedTable;
}

export function selectTable<C extends CollectionName>(
  state: RootState,
  collection: C,
  scopeId: string,
): RecordTable<RecordOf<C>> {
  return resolveTable<C>(
    state.records.scopes[scopeId]?.tables[collection],
    state.writeQueue.changeIndex[collection]?.[scopeId],
  );
}

export function selectCompanyTable<C extends CompanyCollectionName>(
  state: RootState,
  collection: C,
): RecordTable<RecordOf<C>> {
  return selectTable(state, collection, COMPANY_SCOPE_ID);
}

/** The order of the records is unspecified. */
export function selectCompanyRecords<C extends CompanyCollectionName>(
  state: RootState,
  collection: C,
): readonly RecordOf<C>[] {
  return listTableRecords(selectCompanyTable(state, collection));
}

/** The order of the records is unspecified. */
export function selectProjectRecords<C extends ProjectCollectionName>(
  state: RootState,
  collection: C,
  projectId: string,
): readonly RecordOf<C>[] {
  return listTableRecords(selectTable(state, collection, projectId));
}

function selectScopes(state: RootState): RootState["records"]["scopes"] {
  return state.records.scopes;
}

/**
 * Creates a selector for the matching records of all replicated projects. Matches are cached per
 * project, so a write filters only its own project again. `parameters` must be primitives.
 */
export function createCrossProjectSelector<
  C extends ProjectCollectionName,
  Parameters extends (string | number | boolean | null)[],
>(
  collection: C,
  isMatch: (record: RecordOf<C>, ...parameters: Parameters) => boolean,
): (state: RootState, ...parameters: Parameters) => readonly RecordOf<C>[] {
  const createParameterizedSelector = weakMapMemoize((...parameters: Parameters) => {
    const filterTable = weakMapMemoize((table: RecordTable<RecordOf<C>>) =>
      listTableRecords(table).filter((record) => isMatch(record, ...parameters)),
    );
    const selectProjects = (state: RootState): RecordTable => selectCompanyTable(state, "projects");
    const selectConfirmedMatches = createSelector(
      [selectProjects, selectScopes],
      (projects, scopes) =>
        Object.keys(projects)
          .map((id) => [id, filterTable(resolveTable<C>(scopes[id]?.tables[collection]))] as const)
          .filter(([, matches]) => matches.length > 0),
    );
    return createSelector(
      [
        selectConfirmedMatches,
        selectProjects,
        selectScopes,
        (state: RootState) => state.writeQueue.changeIndex[collection],
      ],
      (confirmedMatches, projects, scopes, changesByScope = {}) => {
        const matchesByProject = new Map(confirmedMatches);
        for (const id of Object.keys(changesByScope).filter((scopeId) => scopeId in projects)) {
          const table = resolveTable<C>(scopes[id]?.tables[collection], changesByScope[id]);
          matchesByProject.set(id, filterTable(table));
        }
        return [...matchesByProject.values()].flat();
      },
      { memoizeOptions: { resultEqualityCheck: shallowEqual } },
    );
  });
  return (state, ...parameters) => createParameterizedSelector(...parameters)(state);
}

/** False until the project's records have been read from storage or from the server. */
export function selectIsProjectLoaded(state: RootState, projectId: string): boolean {
  const { scopes } = state.records;
  const isConfirmed = scopes[COMPANY_SCOPE_ID]?.tables.projects?.[projectId] !== undefined;
  const projectChanges = state.writeQueue.changeIndex.projects?.[COMPANY_SCOPE_ID] ?? [];
  const isCreatedHere = projectChanges.some(
    (change) => change.operation === "create" && change.recordId === projectId,
  );
  return projectId in scopes || !isConfirmed || isCreatedHere;
}
