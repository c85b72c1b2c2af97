import { useMemo } from "react";

import { useAppSelector } from "./useStore";
import { COMPANY_SCOPE_ID } from "../constants/collections";
import { isProjectClosed } from "../domain/projects";
import {
  selectCompanyRecords,
  selectCompanyTable,
  selectProjectRecords,
  selectRecord,
  selectTable,
} from "../store/selectors/recordSelectors";
import type {
  CompanyCollectionName,
  Member,
  ProjectCollectionName,
  RecordOf,
  RecordTable,
} from "../types/records";
import { sortByName } from "../utils/collections";

export function useCompanyRecords<C extends CompanyCollectionName>(
  collection: C,
): readonly RecordOf<C>[] {
  return useAppSelector((state) => selectCompanyRecords(state, collection));
}

/** Returns the records by id. */
export function useCompanyTable<C extends CompanyCollectionName>(
  collection: C,
): RecordTable<RecordOf<C>> {
  return useAppSelector((state) => selectCompanyTable(state, collection));
}

export function useCompanyRecord<C extends CompanyCollectionName>(
  collection: C,
  recordId: string | null | undefined,
): RecordOf<C> | undefined {
  return useAppSelector((state) =>
    selectRecord(state, collection, COMPANY_SCOPE_ID, recordId ?? ""),
  );
}

export function useProjectRecords<C extends ProjectCollectionName>(
  collection: C,
  projectId: string,
): readonly RecordOf<C>[] {
  return useAppSelector((state) => selectProjectRecords(state, collection, projectId));
}

/** Returns the records by id. */
export function useProjectTable<C extends ProjectCollectionName>(
  collection: C,
  projectId: string,
): RecordTable<RecordOf<C>> {
  return useAppSelector((state) => selectTable(state, collection, projectId));
}

export function useProjectRecord<C extends ProjectCollectionName>(
  collection: C,
  projectId: string,
  recordId: string | null | undefined,
): RecordOf<C> | undefined {
  return useAppSelector((state) => selectRecord(state, collection, projectId, recordId ?? ""));
}

export function useIsProjectWritable(projectId: string): boolean {
  return useAppSelector((state) => {
    const project = selectRecord(state, "projects", COMPANY_SCOPE_ID, projectId);
    return project !== undefined && !isProjectClosed(project);
  });
}

/** Returns the active members, sorted by name. */
export function useActiveMembers(): Member[] {
  const members = useCompanyRecords("members");
  return useMemo(
    () => sortByName(members, (member) => member.name).filter((member) => member.active),
    [members],
  );
}
