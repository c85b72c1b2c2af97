/** Names for the record types of the generated API. No record type is declared by hand. */
import type { components } from "./api";

export type Schemas = components["schemas"];

export type CollectionName = keyof Schemas["FeedRecords"];
export type RecordOf<C extends CollectionName> = Schemas["FeedRecords"][C][number];
export type AnyRecord = RecordOf<CollectionName>;
export type RecordTable<R = AnyRecord> = Readonly<Record<string, R>>;

/** Collections that replicate per project. */
export type ProjectCollectionName = {
  [C in CollectionName]: RecordOf<C> extends { projectId: string } ? C : never;
}[CollectionName];
export type CompanyCollectionName = Exclude<CollectionName, ProjectCollectionName>;

export type Absence = Schemas["AbsenceRead"];
export type Assignment = Schemas["AssignmentRead"];
export type CalcDoc = Schemas["CalcDocRead"];
export type CatalogItem = Schemas["CatalogItemRead"];
export type Company = Schemas["CompanyRead"];
export type Contact = Schemas["ContactRead"];
export type DailyReport = Schemas["DailyReportRead"];
export type Measurement = Schemas["MeasurementRead"];
export type Member = Schemas["MemberRead"];
export type Payment = Schemas["PaymentRead"];
export type Photo = Schemas["PhotoRead"];
export type Project = Schemas["ProjectRead"];
export type ProjectDocument = Schemas["DocumentRead"];
export type Sketch = Schemas["SketchRead"];
export type Step = Schemas["StepRead"];
export type StepTemplate = Schemas["StepTemplateRead"];
export type StructureNode = Schemas["StructureNodeRead"];
export type SurveyEntry = Schemas["SurveyEntryRead"];
export type Task = Schemas["TaskRead"];
export type TimeEntry = Schemas["TimeEntryRead"];
export type Usage = Schemas["UsageRead"];

export type ErrorResponse = Schemas["ErrorResponse"];
export type FeedPage = Schemas["FeedPage"];
export type Language = Schemas["Language"];
export type Unit = Schemas["Unit"];
