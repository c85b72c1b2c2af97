/** Records as the user sees them: confirmed ones with the queued writes overlaid. */
import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";

import { COMPANY_SCOPE_ID } from "../../constants/collections";
import { applyChange, overlayChanges } from "../../domain/replication/overlay";
import type {
  AnyRecord,
  CollectionName,
  CompanyCollectionName,
  ProjectCollectionName,
  RecordOf,
  RecordTable,
} from "../../types/records";
import type { RecordChange } from "../../types/replication";
import type { RootState } from "../types";

const EMPTY_TABLE: RecordTable = {};
const NO_CHANGES: readonly RecordChange[] = [];

const getOverlaidTable = weakMapMemoize(overlayChanges);
const getOverlaidRecord = weakMapMemoize(
  (changes: readonly RecordChange[], recordId: string, record: AnyRecord | undefined) =>
    changes.filter((change) => change.recordId === recordId).reduce(applyChange, record),
);
const listTableRecords = weakMapMemoize(<R>(table: RecordTable<R>): readonly R[] =>
  Object.values(table),
);

function resolveTable<C extends CollectionName>(
  confirmedTable: RecordTable = EMPTY_TABLE,
  changes?: readonly RecordChange[],
): RecordTable<RecordOf<C>> {
  return changes ? getOverlaidTable(confirmedTable, changes) : confirmedTable;
}

export function selectConfirmedTable<C extends CollectionName>(
  state: RootState,
  collection: C,
  scopeId: string,
): RecordTable<RecordOf<C>> {
  return resolveTable<C>(state.records.scopes[scopeId]?.tables[collection]);
}

export function selectChanges(
  state: RootState,
  collection: CollectionName,
  scopeId: string,
): readonly RecordChange[] {
  return state.writeQueue.changeIndex[collection]?.[scopeId] ?? NO_CHANGES;
}

/** Unlike a lookup in `selectTable`, it does not copy the table after a save. */
export function selectRecord<C extends CollectionName>(
  state: RootState,
  collection: C,
  scopeId: string,
  recordId: string,
): RecordOf<C> | undefined {
  const record = selectConfirmedTable(state, collection, scopeId)[recordId];
  const changes = selectChanges(state, collection, scopeId);
  return changes.length > 0 ? getOverlaidRecord(changes, recordId, record) : record;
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

/** The projects that queued writes create or delete. Editing a project keeps the same array. */
const selectProjectListChanges = createSelector(
  [(state: RootState) => selectChanges(state, "projects", COMPANY_SCOPE_ID)],
  (changes) => changes.filter((change) => change.operation !== "update"),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** Has the ids of the projects that the user sees, but not their queued edits. */
const selectListedProjects = createSelector(
  [
    (state: RootState) => selectConfirmedTable(state, "projects", COMPANY_SCOPE_ID),
    selectProjectListChanges,
  ],
  overlayChanges,
);

type Primitive = string | number | boolean | null;

/**
 * Creates a selector that joins what `listMatches` returns for each replicated project. Matches are
 * cached per project, so a write filters only its own project again.
 */
export function createCrossProjectListSelector<
  C extends ProjectCollectionName,
  Parameters extends Primitive[],
>(
  collection: C,
  listMatches: (records: readonly RecordOf<C>[], ...parameters: Parameters) => RecordOf<C>[],
): (state: RootState, ...parameters: Parameters) => readonly RecordOf<C>[] {
  const createParameterizedSelector = weakMapMemoize((...parameters: Parameters) => {
    const filterTable = weakMapMemoize((table: RecordTable<RecordOf<C>>) =>
      listMatches(listTableRecords(table), ...parameters),
    );
    const selectConfirmedMatches = createSelector(
      [selectListedProjects, selectScopes],
      (projects, scopes) =>
        Object.keys(projects)
          .map((id) => [id, filterTable(resolveTable<C>(scopes[id]?.tables[collection]))] as const)
          .filter(([, matches]) => matches.length > 0),
    );
    return createSelector(
      [
        selectConfirmedMatches,
        selectListedProjects,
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

/** Creates a selector for the records of all replicated projects that satisfy `isMatch`. */
export function createCrossProjectSelector<
  C extends ProjectCollectionName,
  Parameters extends Primitive[],
>(
  collection: C,
  isMatch: (record: RecordOf<C>, ...parameters: Parameters) => boolean,
): (state: RootState, ...parameters: Parameters) => readonly RecordOf<C>[] {
  return createCrossProjectListSelector(collection, (records, ...parameters: Parameters) =>
    records.filter((record) => isMatch(record, ...parameters)),
  );
}

/** False until the project's records have been read from storage or from the server. */
export function selectIsProjectLoaded(state: RootState, projectId: string): boolean {
  const { scopes } = state.records;
  const isConfirmed = scopes[COMPANY_SCOPE_ID]?.tables.projects?.[projectId] !== undefined;
  const isCreatedHere = selectChanges(state, "projects", COMPANY_SCOPE_ID).some(
    (change) => change.operation === "create" && change.recordId === projectId,
  );
  return projectId in scopes || !isConfirmed || isCreatedHere;
}
