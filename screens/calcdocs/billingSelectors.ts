import { createSelector } from "@reduxjs/toolkit";
import { getFixedT } from "i18next";

import type { DraftContext } from "../../domain/billing/drafts";
import { indexSources, listAvailableSources } from "../../domain/billing/sources";
import { selectCompanyTable, selectProjectRecords } from "../../store/selectors/recordSelectors";
import { selectCompany } from "../../store/selectors/sessionSelectors";
import type { RootState } from "../../store/types";
import type { ProjectCollectionName, RecordOf } from "../../types/records";

function createRecordSelector<C extends ProjectCollectionName>(
  collection: C,
): (state: RootState, projectId: string) => readonly RecordOf<C>[] {
  return (state, projectId) => selectProjectRecords(state, collection, projectId);
}

export const selectSources = createSelector(
  [
    createRecordSelector("measurements"),
    createRecordSelector("usages"),
    createRecordSelector("timeEntries"),
    createRecordSelector("surveyEntries"),
    createRecordSelector("structureNodes"),
    (state: RootState) => selectCompanyTable(state, "catalogItems"),
    selectCompany,
  ],
  (measurements, usages, timeEntries, surveyEntries, nodes, catalogItems, company) =>
    indexSources({
      measurements,
      usages,
      timeEntries,
      surveyEntries,
      nodes,
      catalogItems,
      hourlyRate: company.hourlyRate,
      timeNames: getFixedT(company.language)("calcdocs.timeNames", { returnObjects: true }),
    }),
);

export const selectUnbilledSources = createSelector(
  [selectSources, createRecordSelector("calcdocs")],
  (sources, calcDocs) =>
    listAvailableSources(sources, calcDocs, {
      kind: "invoice",
      invoiceType: "standard",
      lines: [],
    }),
);

/** Counts the measurements, usages and time entries that no invoice holds. */
export function selectUnbilledCount(state: RootState, projectId: string): number {
  return selectUnbilledSources(state, projectId).length;
}

/** Undefined once the project has been deleted. */
export const selectDraftContext = createSelector(
  [
    selectCompany,
    (state: RootState, projectId: string) => selectCompanyTable(state, "projects")[projectId],
    createRecordSelector("calcdocs"),
    selectSources,
    (state: RootState) => selectCompanyTable(state, "catalogItems"),
  ],
  (company, project, calcDocs, sources, catalogItems): Omit<DraftContext, "now"> | undefined =>
    project && { company, project, calcDocs, sources, catalogItems },
);
