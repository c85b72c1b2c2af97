import type { Member } from "../types/records";

/** Decides which controls the app shows. The server enforces the same rules. */
export interface Permissions {
  /** Projects, contacts, catalogue, planning, prices, quotes, invoices and colleagues' time. */
  canManage: boolean;
  /** Company settings and roles. */
  canAdminister: boolean;
}

export const PERMISSIONS_BY_ROLE: Record<Member["role"], Permissions> = {
  owner: { canManage: true, canAdminister: true },
  office: { canManage: true, canAdminister: false },
  worker: { canManage: false, canAdminister: false },
};
