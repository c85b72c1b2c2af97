import type { Member } from "../types/records";

export const ROLES = ["worker", "office", "owner"] as const satisfies Member["role"][];

/** Needs `email`, which only owner and office receive. */
export function getMemberStatus({ active, email }: Member): "active" | "deactivated" | "deleted" {
  if (active) {
    return "active";
  }
  return email === null ? "deleted" : "deactivated";
}

/** A company always has an active owner, so the last one can neither step down nor leave. */
export function isLastOwner(member: Member, members: readonly Member[]): boolean {
  const activeOwners = members.filter(({ active, role }) => active && role === "owner");
  return activeOwners.length === 1 && activeOwners[0]?.id === member.id;
}
