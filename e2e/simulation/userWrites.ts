/** The writes that a simulated user makes, based on what their phone currently shows. */
import { randomUUID } from "node:crypto";

import type { SeededRandom } from "./random";
import { buildProjectCreation, buildProjectUpdate } from "../../domain/projectWrites";
import {
  buildCreateWrite,
  buildDeleteWrite,
  buildUpdateWrite,
} from "../../domain/replication/changes";
import { selectCompanyRecords, selectProjectRecords } from "../../store/selectors/recordSelectors";
import type { RootState } from "../../store/types";
import type { WriteDraft } from "../../types/replication";

const HOUR_MS = 3_600_000;
/** Few enough that a member's time entries sometimes overlap and are rejected. */
const TIME_SLOT_COUNT = 8;

function listCompanyWrites(
  state: RootState,
  random: SeededRandom,
  name: string,
): (WriteDraft | undefined)[] {
  const contact = random.drawItem(selectCompanyRecords(state, "contacts"));
  const project = random.drawItem(selectCompanyRecords(state, "projects"));
  const memberIds = selectCompanyRecords(state, "members")
    .filter(() => random.drawBoolean())
    .map((member) => member.id);
  const id = randomUUID();
  const projectFields = { id, name, contactId: contact?.id, memberIds, trades: [], start: null };
  return [
    buildCreateWrite("contacts", { id, name }),
    buildCreateWrite("catalogItems", { id, name, unit: "m2", unitPrice: "32.50" }),
    contact && buildUpdateWrite("contacts", contact, { notes: name }),
    contact && buildDeleteWrite("contacts", contact),
    contact && buildProjectCreation(projectFields, [], new Date(Date.now()).toISOString()),
    project && buildProjectUpdate(project, { memberIds }),
    project && contact && buildProjectUpdate(project, { contactId: contact.id }),
  ];
}

function listProjectWrites(
  state: RootState,
  random: SeededRandom,
  title: string,
): (WriteDraft | undefined)[] {
  const projectId = random.drawItem(selectCompanyRecords(state, "projects"))?.id;
  if (!projectId) {
    return [];
  }
  const task = random.drawItem(selectProjectRecords(state, "tasks", projectId));
  const startMs = Date.UTC(2026, 0, 5) + random.drawInteger(TIME_SLOT_COUNT) * HOUR_MS;
  const timing = {
    start: new Date(startMs).toISOString(),
    end: new Date(startMs + HOUR_MS).toISOString(),
  };
  const record = { id: randomUUID(), projectId };
  const doneAt = new Date(Date.now()).toISOString();
  return [
    buildCreateWrite("tasks", { ...record, title }),
    buildCreateWrite("timeEntries", {
      ...record,
      ...timing,
      memberId: state.session.account.memberId,
      source: "manual",
    }),
    task && buildUpdateWrite("tasks", task, { title }),
    task && buildUpdateWrite("tasks", task, { status: "done", doneAt }),
    task && buildDeleteWrite("tasks", task),
  ];
}

/** A worker's phone sometimes tries an office write too, as it would just after a demotion. */
export function drawUserWrite(state: RootState, random: SeededRandom): WriteDraft | undefined {
  const text = `Text ${random.drawInteger(1_000_000)}`;
  const listWrites = random.drawBoolean(0.35) ? listCompanyWrites : listProjectWrites;
  return random.drawItem(listWrites(state, random, text).filter(Boolean));
}
