import type { CollectionName } from "../types/records";

/** The scope id of records that belong to no project. */
export const COMPANY_SCOPE_ID = "company";

export const COLLECTION_PATHS = {
  absences: "/absences",
  assignments: "/assignments",
  calcdocs: "/calcdocs",
  catalogItems: "/catalog-items",
  companies: "/company",
  contacts: "/contacts",
  dailyReports: "/daily-reports",
  documents: "/documents",
  measurements: "/measurements",
  members: "/members",
  payments: "/payments",
  photos: "/photos",
  projects: "/projects",
  sketches: "/sketches",
  stepTemplates: "/step-templates",
  steps: "/steps",
  structureNodes: "/structure-nodes",
  surveyEntries: "/survey-entries",
  tasks: "/tasks",
  timeEntries: "/time-entries",
  usages: "/usages",
} as const satisfies Record<CollectionName, string>;

export const COLLECTION_NAMES = Object.keys(COLLECTION_PATHS) as CollectionName[];
