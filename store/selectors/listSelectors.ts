/** The company's long lists in display order. A save moves one record instead of sorting again. */
import { createSelector } from "@reduxjs/toolkit";

import { COMPANY_SCOPE_ID } from "../../constants/collections";
import { sortCatalog } from "../../domain/catalog";
import { sortProjects } from "../../domain/projects";
import { overlaySortedList, type SortRecords } from "../../domain/replication/sortedOverlay";
import type { CompanyCollectionName, RecordOf, RecordTable } from "../../types/records";
import { sortByName } from "../../utils/collections";
import type { RootState } from "../types";
import { selectChanges, selectConfirmedTable } from "./recordSelectors";

function createSortedListSelector<C extends CompanyCollectionName>(
  collection: C,
  sortRecords: SortRecords<RecordOf<C>>,
): (state: RootState) => readonly RecordOf<C>[] {
  const selectTable = (state: RootState): RecordTable<RecordOf<C>> =>
    selectConfirmedTable(state, collection, COMPANY_SCOPE_ID);
  const selectConfirmedList = createSelector([selectTable], (table) =>
    sortRecords(Object.values(table)),
  );
  return createSelector(
    [
      selectTable,
      selectConfirmedList,
      (state: RootState) => selectChanges(state, collection, COMPANY_SCOPE_ID),
    ],
    (table, list, changes) => overlaySortedList({ table, list }, changes, sortRecords),
  );
}

export const selectSortedContacts = createSortedListSelector("contacts", (contacts) =>
  sortByName(contacts, ({ name }) => name),
);
export const selectSortedProjects = createSortedListSelector("projects", sortProjects);
export const selectSortedCatalog = createSortedListSelector("catalogItems", sortCatalog);
