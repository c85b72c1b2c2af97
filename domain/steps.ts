import { listTemplateTitles } from "./projects";
import { buildUpdateChange } from "./replication/changes";
import type { Step, StepTemplate } from "../types/records";
import type { WriteDraft } from "../types/replication";
import { sortBy } from "../utils/collections";

/** Two phones can append a step with the same `order`; then the id decides, as on the server. */
export function sortSteps(steps: readonly Step[]): Step[] {
  const stepsById = sortBy(steps, (step) => step.id);
  return sortBy(stepsById, (step) => step.order);
}

export function findNextStep(steps: readonly Step[]): Step | undefined {
  return sortSteps(steps).find((step) => !step.done);
}

export function getNextOrder(steps: readonly Step[]): number {
  return Math.max(0, ...steps.map((step) => step.order + 1));
}

/** Returns the titles of the trade's template that no step of the plan has. */
export function listMissingTitles(
  steps: readonly Step[],
  templates: readonly StepTemplate[],
  trade: string,
): string[] {
  const existingTitles = new Set(steps.map((step) => step.title));
  return listTemplateTitles(templates, [trade]).filter((title) => !existingTitles.has(title));
}

/** `steps` is the whole plan in its new order. Returns null if no step has moved. */
export function buildStepReorder(steps: readonly Step[]): WriteDraft | null {
  const [firstChange, ...otherChanges] = steps.flatMap((step, order) =>
    step.order === order ? [] : buildUpdateChange("steps", step, { order }),
  );
  if (!firstChange) {
    return null;
  }
  const body = { projectId: firstChange.scopeId, stepIds: steps.map((step) => step.id) };
  return {
    request: { method: "POST", path: "/steps/reorder", body },
    changes: [firstChange, ...otherChanges],
  };
}
