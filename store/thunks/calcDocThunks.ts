import { v4 as createUuid } from "uuid";

import { MAX_CALCDOC_LINES } from "../../constants/limits";
import type { DraftFields } from "../../domain/billing/drafts";
import { calculateTotals } from "../../domain/billing/totals";
import { ConnectionError, createRefusal } from "../../services/apiErrors";
import { downloadToLocalFile } from "../../services/fileTransferService";
import { getScopeDirectory } from "../../services/storage/keys";
import type { CalcDoc } from "../../types/records";
import { selectCompanyTable } from "../selectors/recordSelectors";
import { selectMemberId } from "../selectors/sessionSelectors";
import type { AppThunk } from "../types";
import { requestPush } from "./pushThunks";
import { sendOnlineWrite } from "./syncThunks";
import { updateRecord } from "./writeThunks";

/** The server refuses the edit if `draft` is no longer its current version. */
export function updateDraft(draft: CalcDoc, fields: Partial<DraftFields>): AppThunk {
  return async (dispatch) => {
    const nextDraft = { ...draft, ...fields };
    if (nextDraft.lines.length > MAX_CALCDOC_LINES) {
      throw createRefusal("limit_exceeded", { limit: String(MAX_CALCDOC_LINES) });
    }
    const body = { ...fields, expectedVersionId: draft.versionId, versionId: createUuid() };
    await dispatch(updateRecord("calcdocs", draft, body, calculateTotals(nextDraft)));
  };
}

export function finaliseDraft(draft: CalcDoc): AppThunk<Promise<CalcDoc>> {
  const body = { expectedVersionId: draft.versionId };
  return sendOnlineWrite({ method: "POST", path: `/calcdocs/${draft.id}/finalise`, body });
}

/** A prospect who accepts a quote becomes a customer. */
export function saveQuoteDecision(
  quote: CalcDoc,
  quoteDecision: CalcDoc["quoteDecision"],
): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(updateRecord("calcdocs", quote, { quoteDecision }));
    const project = selectCompanyTable(getState(), "projects")[quote.projectId];
    const contact = project && selectCompanyTable(getState(), "contacts")[project.contactId];
    if (quoteDecision === "accepted" && contact?.type === "prospect") {
      await dispatch(updateRecord("contacts", contact, { type: "customer" }));
    }
  };
}

/** Resolves to the id of the corrected draft. */
export function cancelInvoice(invoice: CalcDoc): AppThunk<Promise<string>> {
  return async (dispatch) => {
    const body = { draftId: createUuid() };
    await dispatch(
      sendOnlineWrite({ method: "POST", path: `/calcdocs/${invoice.id}/cancel`, body }),
    );
    return body.draftId;
  };
}

/** Resolves to the local path of the draft's PDF. */
export function downloadPreview(draft: CalcDoc): AppThunk<Promise<string>> {
  return async (dispatch, getState, services) => {
    if (!(await dispatch(requestPush()))) {
      throw new ConnectionError("queued writes could not be sent");
    }
    const apiPath = `/calcdocs/${draft.id}/preview`;
    const path = `${getScopeDirectory(selectMemberId(getState()), draft.projectId)}/preview`;
    try {
      await downloadToLocalFile(services, apiPath, path);
    } catch (error) {
      // A native download hides the server's reason; a plain request throws it as an `ApiError`.
      await services.api.sendRequest({ method: "GET", path: apiPath });
      throw error;
    }
    return path;
  };
}
