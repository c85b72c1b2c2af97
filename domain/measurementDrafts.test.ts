import {
  buildMeasurements,
  findLastDimensions,
  toCatalogDraftItem,
  toDraft,
  upsertDraftItem,
} from "./measurementDrafts";
import { buildMeasurementWrite } from "./measurementWrites";
import { buildCatalogItem, buildMeasurement } from "../test/measuringFactories";

const WINDOW = { label: "Window", width: 1.5, height: 2, count: 1 };
const SKIRTING = toCatalogDraftItem(buildCatalogItem({ unit: "m", formula: "2*(l+w)" }));

function buildMember(fields = {}) {
  return buildMeasurement({ groupId: "group", ...fields });
}

// The study's ceiling has been detached.
const GROUP = [
  buildMember({ nodeId: "hall", freeName: "Ceiling", formula: "l*w", quantity: "9.000" }),
  buildMember({ nodeId: "hall" }),
  buildMember({ nodeId: "study" }),
];
const DRAFT = toDraft(GROUP);

function editGroup(changes) {
  return buildMeasurements({ ...DRAFT, ...changes }, GROUP, buildMember);
}

function listQuantities(measurements) {
  return measurements.map(({ nodeId, quantity }) => `${nodeId} ${quantity}`);
}

describe("editing a group", () => {
  it("does not bring back a detached measurement", () => {
    expect(editGroup({})).toEqual(GROUP);
  });

  it("measures every item in an added room", () => {
    const measurements = editGroup({ nodeIds: [...DRAFT.nodeIds, "bath"] });

    expect(listQuantities(measurements.slice(GROUP.length))).toEqual(["bath 9.000", "bath 30.000"]);
  });

  it("measures an added item in every room", () => {
    const measurements = editGroup({ items: upsertDraftItem(DRAFT.items, SKIRTING) });

    expect(listQuantities(measurements.filter(({ unit }) => unit === "m"))).toEqual([
      "hall 12.000",
      "study 12.000",
    ]);
  });

  it("deducts a window from the walls and not from the ceiling", () => {
    expect(listQuantities(editGroup({ deductions: [WINDOW] }))).toEqual([
      "hall 9.000",
      "hall 27.000",
      "study 27.000",
    ]);
  });

  it("keeps the ids of the measurements of a renamed item", () => {
    const [ceiling] = DRAFT.items;

    const [measurement] = editGroup({
      items: upsertDraftItem(DRAFT.items, { ...ceiling, freeName: "Floor" }, ceiling),
    });

    expect(measurement).toEqual({ ...GROUP[0], freeName: "Floor" });
  });

  it("does not add the same item twice", () => {
    expect(upsertDraftItem([SKIRTING], SKIRTING)).toEqual([SKIRTING]);
  });
});

describe("the write of an edited group", () => {
  it("adds and removes the measurements of a replaced room", () => {
    const { request } = buildMeasurementWrite(GROUP, editGroup({ nodeIds: ["hall", "bath"] }));

    expect(request).toMatchObject({
      path: "/measurements/groups/group",
      body: {
        addedMeasurements: [{ nodeId: "bath" }, { nodeId: "bath" }],
        removedIds: [GROUP[2].id],
      },
    });
  });

  it("omits dimensions that did not change", () => {
    const { request } = buildMeasurementWrite(GROUP, editGroup({ dims: { h: 2.5, w: 3, l: 3 } }));

    expect(request.body).not.toHaveProperty("dims");
  });

  it("shows the new quantities until the server confirms them", () => {
    const { changes } = buildMeasurementWrite(GROUP, editGroup({ dims: { l: 4, w: 3, h: 2 } }));

    expect(changes.map(({ fields }) => fields.quantity)).toEqual(["12.000", "28.000", "28.000"]);
  });
});

describe("findLastDimensions", () => {
  const measurements = [
    buildMeasurement({ dims: { l: 4, w: 3, h: 2.5 }, createdAt: "2027-01-11T08:00:00Z" }),
    buildMeasurement({ dims: { l: 5, w: 2, n: 2 }, createdAt: "2027-01-12T08:00:00Z" }),
    buildMeasurement({ nodeId: "hall", createdAt: "2027-01-13T08:00:00Z" }),
  ];

  it("returns the room's latest lengths, without the count", () => {
    expect(findLastDimensions(measurements, ["bathroom"], ["l", "w", "n"])).toEqual({ l: 5, w: 2 });
  });

  it("prefers an older measurement that has every needed length", () => {
    expect(findLastDimensions(measurements, ["bathroom"], ["l", "h"])).toEqual({ l: 4, h: 2.5 });
  });
});
