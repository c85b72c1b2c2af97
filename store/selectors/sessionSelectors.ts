import { PERMISSIONS_BY_ROLE, type Permissions } from "../../domain/permissions";
import type { Company, Member } from "../../types/records";
import type { Account } from "../sessionSlice";
import type { RootState } from "../types";
import { selectCompanyTable } from "./recordSelectors";

function requireSignedIn<Value>(value: Value | null | undefined): Value {
  if (!value) {
    throw new Error("selector requires a signed-in member whose company has loaded");
  }
  return value;
}

export function selectAccount(state: RootState): Account {
  return requireSignedIn(state.session.account);
}

export function selectMemberId(state: RootState): string {
  return selectAccount(state).memberId;
}

/** True once `selectCompany` and `selectCurrentMember` can be used. */
export function selectIsCompanyLoaded(state: RootState): boolean {
  const { account } = state.session;
  return account !== null && account.companyId in selectCompanyTable(state, "companies");
}

export function selectCompany(state: RootState): Company {
  return requireSignedIn(selectCompanyTable(state, "companies")[selectAccount(state).companyId]);
}

export function selectCurrentMember(state: RootState): Member {
  return requireSignedIn(selectCompanyTable(state, "members")[selectMemberId(state)]);
}

export function selectPermissions(state: RootState): Permissions {
  return PERMISSIONS_BY_ROLE[selectCurrentMember(state).role];
}
