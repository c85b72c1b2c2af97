import { useAppSelector } from "./useStore";
import type { Permissions } from "../domain/permissions";
import {
  selectCompany,
  selectCurrentMember,
  selectPermissions,
} from "../store/selectors/sessionSelectors";
import type { Company, Member } from "../types/records";

export function useCompany(): Company {
  return useAppSelector(selectCompany);
}

export function useCurrentMember(): Member {
  return useAppSelector(selectCurrentMember);
}

export function usePermissions(): Permissions {
  return useAppSelector(selectPermissions);
}
