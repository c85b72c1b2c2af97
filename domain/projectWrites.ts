import { v4 as createUuid } from "uuid";

import { type Address, clearOutdatedCoordinates } from "./address";
import { deriveProjectStatus, listTemplateTitles } from "./projects";
import type { Project, StepTemplate } from "../types/records";
import type { WriteDraft } from "../types/replication";
import { buildCreateChange, buildUpdateWrite, type UpdateFields } from "./replication/changes";

type ProjectFields = Address &
  Pick<Project, "id" | "name" | "contactId" | "trades" | "start" | "end" | "memberIds">;

/** Creates the project together with the steps of its trades' templates. */
export function buildProjectCreation(
  fields: ProjectFields,
  templates: readonly StepTemplate[],
  createdAt: string,
): WriteDraft {
  const steps = listTemplateTitles(templates, fields.trades).map((title, order) => ({
    id: createUuid(),
    projectId: fields.id,
    title,
    order,
    done: false,
    doneAt: null,
  }));
  const project = {
    lat: null,
    lng: null,
    ...fields,
    status: deriveProjectStatus({ status: "draft", start: fields.start }),
    chatChannelId: fields.id,
    lastMessageSequence: 0,
    createdAt,
    closedAt: null,
  };
  return {
    request: { method: "POST", path: "/projects", body: { ...fields, steps } },
    changes: [
      buildCreateChange("projects", project),
      ...steps.map((step) => buildCreateChange("steps", step)),
    ],
  };
}

export function buildProjectUpdate(project: Project, fields: UpdateFields<"projects">): WriteDraft {
  const status = deriveProjectStatus({ ...project, ...fields });
  return buildUpdateWrite("projects", project, fields, {
    ...clearOutdatedCoordinates(project, fields),
    ...(status !== project.status && { status }),
  });
}
