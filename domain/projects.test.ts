import {
  deriveProjectStatus,
  findNextPreparationStep,
  listTemplateTitles,
  sortProjects,
} from "./projects";
import { buildProject } from "../test/factories";

it.each([
  ["draft", "2027-03-01", "planned"],
  ["planned", null, "draft"],
  ["active", null, "active"],
  ["done", "2027-03-01", "done"],
])("a %s project with start %s is %s", (status, start, expected) => {
  expect(deriveProjectStatus({ status, start })).toBe(expected);
});

it("lists a step that two trades share once", () => {
  const templates = [
    { trade: "painting", titles: ["Measure up", "Paint"] },
    { trade: "tiling", titles: ["Measure up", "Tile"] },
  ];

  expect(listTemplateTitles(templates, ["tiling", "painting"])).toEqual([
    "Measure up",
    "Tile",
    "Paint",
  ]);
});

it("sorts active projects before newer drafts", () => {
  const draft = buildProject({ status: "draft", createdAt: "2027-02-01T00:00:00Z" });
  const active = buildProject({ status: "active", createdAt: "2027-01-01T00:00:00Z" });

  expect(sortProjects([draft, active])).toEqual([active, draft]);
});

describe("the next preparation step", () => {
  const EMPTY = { nodeCount: 0, measurementCount: 0, calcDocs: [] };
  const ACCEPTED = { calcDocs: [{ quoteDecision: "accepted" }] };

  it.each([
    ["rooms", {}, {}],
    ["measurements", {}, { nodeCount: 1 }],
    ["quote", {}, { nodeCount: 1, measurementCount: 1 }],
    [undefined, {}, { calcDocs: [{ quoteDecision: null }] }],
    ["schedule", { start: "2027-03-01" }, ACCEPTED],
    [undefined, { start: "2027-03-01", memberIds: ["member"] }, ACCEPTED],
    [undefined, { status: "active" }, {}],
  ])("is %s for project %j with %j", (expected, fields, contents) => {
    const project = buildProject({ status: "draft", start: null, memberIds: [], ...fields });

    expect(findNextPreparationStep(project, { ...EMPTY, ...contents })).toBe(expected);
  });
});
