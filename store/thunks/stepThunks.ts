import { v4 as createUuid } from "uuid";

import { createRecord, enqueueWrite, updateRecord } from "./writeThunks";
import { MAX_LIST_LENGTH } from "../../constants/limits";
import { buildStepReorder, getNextOrder } from "../../domain/steps";
import { createRefusal } from "../../services/apiErrors";
import type { Step } from "../../types/records";
import { selectProjectRecords } from "../selectors/recordSelectors";
import type { AppThunk } from "../types";

export function appendSteps(projectId: string, titles: readonly string[]): AppThunk {
  return async (dispatch, getState) => {
    const steps = selectProjectRecords(getState(), "steps", projectId);
    if (steps.length + titles.length > MAX_LIST_LENGTH) {
      throw createRefusal("limit_exceeded", { limit: String(MAX_LIST_LENGTH) });
    }
    const firstOrder = getNextOrder(steps);
    for (const [index, title] of titles.entries()) {
      const step = { id: createUuid(), projectId, title, order: firstOrder + index };
      await dispatch(createRecord("steps", { ...step, done: false, doneAt: null }));
    }
  };
}

export function toggleStep(step: Step): AppThunk {
  const doneAt = step.done ? null : new Date().toISOString();
  return updateRecord("steps", step, { done: !step.done, doneAt });
}

export function reorderSteps(steps: readonly Step[]): AppThunk {
  return async (dispatch) => {
    const write = buildStepReorder(steps);
    if (write) {
      await dispatch(enqueueWrite(write));
    }
  };
}

/** The copy gets a new id, because the feed already reports the old one as deleted. */
export function restoreStep(deletedStep: Step): AppThunk {
  return createRecord("steps", { ...deletedStep, id: createUuid() });
}
