import { buildProject, buildRecord, MEMBER_ID } from "./factories";

/** The project of the nodes and measurements below, unless a test names another. */
export const SITE = buildProject();

export function buildNode(fields = {}) {
  return buildRecord({
    projectId: SITE.id,
    parentId: null,
    label: "Bathroom",
    kind: "room",
    order: 0,
    ...fields,
  });
}

export function buildCatalogItem(fields = {}) {
  return buildRecord({
    kind: "service",
    trade: "painting",
    code: "",
    name: "Paint walls",
    description: "",
    unit: "m2",
    unitPrice: "9.80",
    formula: "2*(l+w)*h",
    deductionThreshold: null,
    active: true,
    ...fields,
  });
}

export function buildMeasurement(fields = {}) {
  return buildRecord({
    projectId: SITE.id,
    nodeId: "bathroom",
    itemId: null,
    freeName: "Walls",
    unit: "m2",
    formula: "2*(l+w)*h",
    dims: { l: 3, w: 3, h: 2.5 },
    deductions: [],
    deductionThreshold: null,
    quantity: "30.000",
    groupId: null,
    createdBy: MEMBER_ID,
    createdAt: "2027-01-11T08:00:00Z",
    ...fields,
  });
}
