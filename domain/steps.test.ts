import { buildStepReorder, findNextStep, getNextOrder, listMissingTitles } from "./steps";
import { buildStep } from "../test/siteWorkFactories";

const [first, second, third] = ["Mask", "Prime", "Paint"].map((title, order) =>
  buildStep({ title, order }),
);

it("finds the first unticked step in plan order", () => {
  expect(findNextStep([third, { ...first, done: true }, second])).toBe(second);
});

it("appends after the highest order when a step in between was deleted", () => {
  expect(getNextOrder([first, third])).toBe(3);
});

it("takes only those titles of a template that the plan lacks", () => {
  const templates = [{ trade: "painting", titles: ["Mask", "Sand", "Paint"] }];

  expect(listMissingTitles([first, third], templates, "painting")).toEqual(["Sand"]);
});

it("overlays only the steps that a reorder moves", () => {
  const { changes } = buildStepReorder([first, third, second]);

  expect(changes).toMatchObject([
    { recordId: third.id, fields: { order: 1 } },
    { recordId: second.id, fields: { order: 2 } },
  ]);
});

it("builds no write for an unchanged order", () => {
  expect(buildStepReorder([first, second, third])).toBeNull();
});
