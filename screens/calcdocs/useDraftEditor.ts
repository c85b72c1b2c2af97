import { useState } from "react";

import type { CalcDocParams } from "./CalcDocScreen";
import type { DraftFields } from "../../domain/billing/drafts";
import { useProjectRecord } from "../../hooks/useRecords";
import { useAppDispatch } from "../../hooks/useStore";
import { createRefusal } from "../../services/apiErrors";
import { updateDraft } from "../../store/thunks/calcDocThunks";
import type { CalcDoc } from "../../types/records";

export interface DraftEditor {
  /** The draft when the form opened. */
  initialDraft: CalcDoc;
  /** The draft with any changes that have arrived since. */
  draft: CalcDoc;
  isDeletedElsewhere: boolean;
  saveFields(fields: Partial<DraftFields>): Promise<void>;
}

/** Lets a form edit one part of a draft. Returns undefined if the draft does not exist. */
export function useDraftEditor({ projectId, recordId }: CalcDocParams): DraftEditor | undefined {
  const dispatch = useAppDispatch();
  const currentDraft = useProjectRecord("calcdocs", projectId, recordId);
  const [initialDraft] = useState(currentDraft);
  if (!initialDraft) {
    return undefined;
  }
  const draft = currentDraft ?? initialDraft;
  return {
    initialDraft,
    draft,
    isDeletedElsewhere: !currentDraft,
    async saveFields(fields) {
      if (draft.status === "final") {
        throw createRefusal("calcdoc_final");
      }
      await dispatch(updateDraft(draft, fields));
    },
  };
}
