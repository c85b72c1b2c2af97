import { DEMO_TIME_ZONE, type DemoCompany } from "./demoCompany";
import type { DemoProjects } from "./projects";
import type { DemoStaff } from "./staff";
import { addDays, toInstant } from "../../domain/calendar";
import { sortSteps } from "../../domain/steps";
import type { CatalogItem, Schemas, Step, Task } from "../../types/records";

type ProjectKey = keyof DemoProjects;
type MemberKey = keyof DemoStaff;
type FreeItem = Pick<Schemas["UsageCreate"], "freeName" | "kind" | "unit">;

/** `dayOffset` is the due date, and for a done task also the day of completion. */
const TASKS: [ProjectKey, MemberKey | null, title: string, Task["status"], dayOffset?: number][] = [
  ["bathroom", "jonas", "Duschecken abdichten", "doing", -1],
  ["bathroom", "jonas", "Boden ausgleichen", "done", 0],
  ["bathroom", "jonas", "Revisionsklappe einpassen", "open", 3],
  ["bathroom", "murat", "Restfeuchte am Fenster messen", "open", 0],
  ["bathroom", "murat", "Bauschutt abfahren", "done", -8],
  ["bathroom", "anna", "Fugenfarbe mit Frau Weber abstimmen", "open", 1],
  ["bathroom", null, "Ersatzfliesen beim Kunden lassen", "open"],
  ["stairwell", "jonas", "Sockelfliesen bestellen", "open", 0],
  ["stairwell", "jonas", "Rollgerüst ins 3. OG umsetzen", "open"],
  ["stairwell", "lena", "Handlauf anschleifen", "doing", 2],
  ["stairwell", "lena", "Aushang für die Mieter anbringen", "done", -5],
  ["attic", "anna", "Angebot nachfassen", "open", -2],
  ["shop", "murat", "Theke staubdicht abdecken", "done", -21],
];

/** An item is a catalogue code or a free item. */
const USAGES: [ProjectKey, MemberKey, dayOffset: number, item: string | FreeItem, qty: string][] = [
  ["bathroom", "jonas", 0, "MT-220", "2"],
  ["bathroom", "murat", 0, "GE-020", "2.5"],
  ["bathroom", "jonas", -1, "MT-210", "18.5"],
  ["bathroom", "jonas", -1, { freeName: "Dichtecken", kind: "material", unit: "pc" }, "6"],
  ["bathroom", "murat", -1, "GE-040", "48"],
  ["bathroom", "jonas", -3, "MT-220", "4"],
  ["bathroom", "jonas", -3, "MT-120", "5"],
  ["stairwell", "lena", 0, "MT-110", "25"],
  ["stairwell", "murat", -2, "GE-030", "16"],
  ["stairwell", "lena", -2, "MT-120", "20"],
  ["stairwell", "lena", -4, "MT-130", "4"],
  ["shop", "lena", -21, "MT-110", "37.5"],
  ["shop", "murat", -21, "GE-010", "5"],
];

/** For each project, the days on which its first steps were ticked. */
const TICKED_STEPS: [ProjectKey, dayOffsets: number[]][] = [
  ["bathroom", [-12, -12, -8, -3, -1]],
  ["stairwell", [-9, -5, -4]],
  ["flat", [-2]],
  ["shop", [-26, -26, -23, -23, -22, -21, -19, -19]],
];

/** Returns the afternoon of a past day, or the current time for today. */
function getCompletionTime(today: string, dayOffset: number): string {
  return dayOffset === 0
    ? new Date().toISOString()
    : toInstant(addDays(today, dayOffset), "14:30", DEMO_TIME_ZONE);
}

async function seedTasks({ staff, projects, today }: DemoCompany): Promise<void> {
  for (const [project, assignee, title, status, dayOffset] of TASKS) {
    await staff[assignee ?? "anna"].post("/tasks", {
      projectId: projects[project].id,
      assigneeId: assignee && staff[assignee].memberId,
      title,
      status,
      due: dayOffset === undefined ? null : addDays(today, dayOffset),
      doneAt: status === "done" ? getCompletionTime(today, dayOffset ?? 0) : null,
    });
  }
}

async function seedUsages({ staff, projects, today }: DemoCompany): Promise<void> {
  const catalog = await staff.anna.listRecords<CatalogItem>("/catalog-items");
  const fieldsByCode = new Map(
    catalog.map(({ code, id, kind, unit }) => [code, { itemId: id, kind, unit }]),
  );
  for (const [project, member, dayOffset, item, qty] of USAGES) {
    await staff[member].post("/usages", {
      projectId: projects[project].id,
      date: addDays(today, dayOffset),
      qty,
      ...(typeof item === "string" ? fieldsByCode.get(item) : item),
    });
  }
}

async function seedTickedSteps({ staff, projects, today }: DemoCompany): Promise<void> {
  const allSteps = await staff.anna.listRecords<Step>("/steps");
  for (const [project, dayOffsets] of TICKED_STEPS) {
    const steps = sortSteps(allSteps.filter((step) => step.projectId === projects[project].id));
    for (const [index, dayOffset] of dayOffsets.entries()) {
      const doneAt = getCompletionTime(today, dayOffset);
      await staff.anna.patch(`/steps/${steps[index]?.id}`, { done: true, doneAt });
    }
  }
}

export async function seedSiteWork(company: DemoCompany): Promise<void> {
  await seedTasks(company);
  await seedUsages(company);
  await seedTickedSteps(company);
}
