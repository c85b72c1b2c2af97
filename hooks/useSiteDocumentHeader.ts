import { useAppStore } from "./useStore";
import { createRefusal } from "../services/apiErrors";
import { selectCompanyTable } from "../store/selectors/recordSelectors";
import { selectCompany } from "../store/selectors/sessionSelectors";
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
    return { company, project, customerName, logoDataUri: null };
  };
}
