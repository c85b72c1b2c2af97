import { buildRecord } from "./factories";

export const MONDAY = "2027-01-11";
export const TUESDAY = "2027-01-12";

export function buildAssignment(fields = {}) {
  return buildRecord({
    projectId: "bath",
    date: MONDAY,
    memberId: null,
    machineName: null,
    materialName: null,
    qty: null,
    unit: null,
    note: "",
    ...fields,
  });
}

export function buildAbsence(fields = {}) {
  return buildRecord({ kind: "leave", start: MONDAY, end: MONDAY, ...fields });
}
