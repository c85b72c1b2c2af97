import { useAppStore } from "./useStore";
import { COMPANY_SCOPE_ID } from "../constants/collections";
import { createRefusal } from "../services/apiErrors";
import { selectCompanyTable } from "../store/selectors/recordSelectors";
import { selectCompany } from "../store/selectors/sessionSelectors";
import { loadImageDataUri } from "../store/thunks/fileThunks";
import type { SiteDocumentHeader } from "../templates/siteDocument";

/** Returns a function that loads the header of the project's printed documents. */
export function useSiteDocumentHeader(projectId: string): () => Promise<SiteDocumentHeader> {
  const store = useAppStore();
  return async () => {
    const state = store.getState();
    const company = selectCompany(state);
    const project = selectCompanyTable(state, "projects")[projectId];
    if (!project) {
      throw createRefusal("not_found");
    }
    const customer = selectCompanyTable(state, "contacts")[project.contactId];
    const customerName = [customer?.company, customer?.name].filter(Boolean).join(", ");
    const logo = company.logoRef && { scopeId: COMPANY_SCOPE_ID, fileRef: company.logoRef };
    // A logo that is not on the phone must not keep a document from being printed offline.
    const logoDataUri = logo
      ? await store.dispatch(loadImageDataUri(logo)).catch(() => null)
      : null;
    return { company, project, customerName, logoDataUri };
  };
}
