import { enqueueWrite, updateRecord } from "./writeThunks";
import { invertEdit, type PlanEdit } from "../../domain/planning/edits";
import { buildPlanWrite, listTeamAdditions, splitEdit } from "../../domain/planning/writes";
import type { Project, RecordTable } from "../../types/records";
import { selectCompanyTable } from "../selectors/recordSelectors";
import type { AppThunk } from "../types";

function enqueueEdit(edit: PlanEdit): AppThunk {
  return async (dispatch, getState) => {
    for (const part of splitEdit(edit)) {
      const projectsById = selectCompanyTable(getState(), "projects");
      await dispatch(enqueueWrite(buildPlanWrite(part, projectsById)));
    }
  };
}

/** Also takes back team additions, so that a drop on the wrong row leaves nobody with access. */
function revertEdit(edit: PlanEdit, previousProjects: RecordTable<Project>): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(enqueueEdit(invertEdit(edit)));
    for (const addition of listTeamAdditions(edit, previousProjects)) {
      const project = selectCompanyTable(getState(), "projects")[addition.project.id];
      if (project) {
        const memberIds = project.memberIds.filter((id) => !addition.memberIds.includes(id));
        await dispatch(updateRecord("projects", project, { memberIds }));
      }
    }
  };
}

/** Queues `edit`, and resolves to a function that undoes it. */
export function applyPlanEdit(edit: PlanEdit): AppThunk<Promise<() => Promise<void>>> {
  return async (dispatch, getState) => {
    const previousProjects = selectCompanyTable(getState(), "projects");
    await dispatch(enqueueEdit(edit));
    return () => dispatch(revertEdit(edit, previousProjects));
  };
}
