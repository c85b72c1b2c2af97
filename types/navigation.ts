/** Route parameters of a screen that creates, edits or corrects one record. */
export type RecordEditorParams = {
  /** Omitted for a new record. */
  recordId?: string;
  /** Set when the Sync screen opens the editor to correct a write that was not accepted. */
  rejectedWriteId?: string;
};

export type ProjectRecordEditorParams = RecordEditorParams & { projectId: string };

export interface ProjectProps {
  projectId: string;
}

export type ProjectTabName =
  | "overview"
  | "structure"
  | "measurements"
  | "photos"
  | "sketches"
  | "tasks"
  | "time"
  | "materials"
  | "documents"
  | "chat"
  | "steps";
