import { deriveProjectStatus, listTemplateTitles, sortProjects } from "./projects";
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
