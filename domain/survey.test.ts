import {
  buildEntryCreation,
  findNextItem,
  getPhotoChoices,
  listSurveyItems,
  resolvePhotoChoices,
  summarizeSurvey,
} from "./survey";

const NODES = [
  { id: "floor", kind: "floor", parentId: null, order: 0 },
  { id: "hall", kind: "room", parentId: "floor", order: 0 },
  { id: "bath", kind: "room", parentId: "floor", order: 1 },
  { id: "facade", kind: "other", parentId: null, order: 1 },
];

function listItems(...entries) {
  const defaults = { condition: "good", estimate: null };
  return listSurveyItems(
    NODES,
    entries.map((entry) => ({ ...defaults, ...entry })),
  );
}

describe("listSurveyItems", () => {
  it("lists rooms and other leaves in tree order", () => {
    expect(listItems().map(({ id }) => id)).toEqual(["hall", "bath", "facade"]);
  });

  it("includes a floor that has been assessed", () => {
    expect(listItems({ nodeId: "floor" })[0].id).toBe("floor");
  });
});

describe("summarizeSurvey", () => {
  it("adds estimates without a floating-point error", () => {
    const items = listItems(
      { nodeId: "hall", estimate: "0.10" },
      { nodeId: "bath", estimate: "0.20" },
    );

    expect(summarizeSurvey(items).estimateTotal).toBe("0.30");
  });

  it("has no total without an estimate", () => {
    expect(summarizeSurvey(listItems({ nodeId: "hall" })).estimateTotal).toBeNull();
  });
});

describe("findNextItem", () => {
  it("skips assessed rooms", () => {
    expect(findNextItem(listItems({ nodeId: "bath" }), "hall").id).toBe("facade");
  });

  it("returns to a skipped room after the last one", () => {
    expect(findNextItem(listItems({ nodeId: "hall" }), "facade").id).toBe("bath");
  });

  it("finds nothing when only the current room is left", () => {
    expect(
      findNextItem(listItems({ nodeId: "hall" }, { nodeId: "bath" }), "facade"),
    ).toBeUndefined();
  });
});

describe("photo choices", () => {
  const oldPhoto = { id: "old", nodeId: "bath", takenAt: "2027-01-11T08:00:00Z" };
  const newPhoto = { id: "new", nodeId: "bath", takenAt: "2027-01-12T08:00:00Z" };

  it("chooses a photo of the room that was taken after the entry was opened", () => {
    const choices = getPhotoChoices([oldPhoto], { nodeId: "bath", photoIds: [] });

    expect(resolvePhotoChoices([oldPhoto, newPhoto], "bath", choices).photoIds).toEqual(["new"]);
  });

  it("keeps a chosen photo of another room", () => {
    const choices = getPhotoChoices([oldPhoto], { nodeId: "hall", photoIds: ["old"] });

    expect(resolvePhotoChoices([oldPhoto, newPhoto], "hall", choices).photoIds).toEqual(["old"]);
  });
});

it("derives the same entry id from a node on every phone", () => {
  const [first, second] = ["Crack", "Mould"].map(
    (notes) => buildEntryCreation({ nodeId: "bath", notes }).request.body.id,
  );

  expect(first).toBe(second);
});
