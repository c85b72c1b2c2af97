/** Turns what the editor produced into one queued write. */
import { VARIABLES } from "./formula";
import {
  buildCreateChange,
  buildCreateWrite,
  buildDeleteChange,
  buildDeleteWrite,
  buildUpdateChange,
  buildUpdateWrite,
} from "./replication/changes";
import { buildCompoundWrite } from "./replication/compoundWrite";
import { COLLECTION_PATHS } from "../constants/collections";
import type { Measurement, Schemas } from "../types/records";
import type { WriteDraft } from "../types/replication";
import { pickChangedFields } from "../utils/collections";

const GROUPS_PATH = `${COLLECTION_PATHS.measurements}/groups`;

function pickChanges(saved: Measurement, next: Measurement): Schemas["MeasurementChanges"] {
  const { nodeId, itemId, freeName, unit, formula, deductions, deductionThreshold } = next;
  return pickChangedFields(saved, {
    nodeId,
    itemId,
    freeName,
    unit,
    formula,
    deductions,
    deductionThreshold,
  });
}

/** Unchanged dimensions are not sent, so that a colleague's correction of them survives. */
function pickChangedDims(
  saved: Measurement | undefined,
  next: Measurement | undefined,
): Partial<Pick<Measurement, "dims">> {
  const isChanged = VARIABLES.some((variable) => saved?.dims[variable] !== next?.dims[variable]);
  return next && isChanged ? { dims: next.dims } : {};
}

function buildGroupCreateWrite(
  groupId: string,
  { projectId, dims }: Measurement,
  measurements: Measurement[],
): WriteDraft {
  const body: Schemas["MeasurementGroupCreate"] = { id: groupId, projectId, dims, measurements };
  return buildCompoundWrite(
    { method: "POST", path: GROUPS_PATH, body },
    measurements.map((measurement) => buildCreateChange("measurements", measurement)),
  );
}

function buildGroupUpdateWrite(
  groupId: string,
  savedGroup: readonly Measurement[],
  nextGroup: readonly Measurement[],
): WriteDraft {
  const updates = nextGroup.flatMap((next) => {
    const saved = savedGroup.find(({ id }) => id === next.id);
    return saved ? [{ next, changes: pickChanges(saved, next) }] : [];
  });
  const changesById = Object.fromEntries(updates.map(({ next, changes }) => [next.id, changes]));
  const addedMeasurements = nextGroup.filter(({ id }) => !(id in changesById));
  const removedMeasurements = savedGroup.filter(({ id }) => !(id in changesById));
  const changedDims = pickChangedDims(savedGroup[0], nextGroup[0]);
  const body: Schemas["MeasurementGroupUpdate"] = {
    ...changedDims,
    addedMeasurements,
    changesById,
    removedIds: removedMeasurements.map(({ id }) => id),
  };
  return buildCompoundWrite({ method: "PATCH", path: `${GROUPS_PATH}/${groupId}`, body }, [
    ...updates.map(({ next, changes }) =>
      buildUpdateChange("measurements", next, {
        ...changes,
        ...changedDims,
        quantity: next.quantity,
      }),
    ),
    ...addedMeasurements.map((measurement) => buildCreateChange("measurements", measurement)),
    ...removedMeasurements.map((measurement) => buildDeleteChange("measurements", measurement)),
  ]);
}

/**
 * Builds the write that turns `savedMeasurements` into `nextMeasurements`. Both hold a single
 * measurement or the members of one group; an empty list means a creation or a deletion.
 */
export function buildMeasurementWrite(
  savedMeasurements: readonly Measurement[],
  nextMeasurements: Measurement[],
): WriteDraft {
  const [saved] = savedMeasurements;
  const [next] = nextMeasurements;
  if (saved?.groupId && next?.groupId !== null) {
    return buildGroupUpdateWrite(saved.groupId, savedMeasurements, nextMeasurements);
  }
  if (saved && next) {
    const detachment = saved.groupId === null ? {} : { groupId: null };
    const changes = { ...pickChanges(saved, next), ...pickChangedDims(saved, next), ...detachment };
    return buildUpdateWrite("measurements", saved, changes, { quantity: next.quantity });
  }
  if (saved) {
    return buildDeleteWrite("measurements", saved);
  }
  if (!next) {
    throw new Error("savedMeasurements and nextMeasurements are both empty");
  }
  return next.groupId
    ? buildGroupCreateWrite(next.groupId, next, nextMeasurements)
    : buildCreateWrite("measurements", next);
}
