import type { DemoCompany } from "./demoCompany";
import { addDays, getWeekStart, listWeekDates } from "../../domain/calendar";
import type { Project, Schemas } from "../../types/records";

type AssignmentCreate = Schemas["AssignmentCreate"];
/** A project, what is planned on it, and the days as offsets from this week's Monday. */
type PlanLine = [Project, Omit<AssignmentCreate, "projectId" | "date">, number[]];

const FRIDAY = 4;

function listPlanLines({ staff, projects, today }: DemoCompany): PlanLine[] {
  const { bathroom, stairwell, attic, flat } = projects;
  const anna = { memberId: staff.anna.memberId };
  const jonas = { memberId: staff.jonas.memberId };
  const murat = { memberId: staff.murat.memberId };
  const lena = { memberId: staff.lena.memberId };
  const todayOffset = listWeekDates(getWeekStart(today)).indexOf(today);
  // The Today screen has a site on a weekend too.
  const weekendShift = todayOffset > FRIDAY ? [todayOffset] : [];

  return [
    [bathroom, jonas, [0, 1, 2, 3, 4, ...weekendShift, 7, 8]],
    [bathroom, { ...jonas, note: "Abnahme mit Frau Weber um 15 Uhr" }, [9]],
    [stairwell, jonas, [10, 11]],
    [bathroom, murat, [0, 1, 2, ...weekendShift]],
    [stairwell, { ...murat, note: "Ab Mittag beim Gerüstaufbau helfen" }, [0]],
    [stairwell, murat, [4, 7, 8]],
    [flat, { ...murat, note: "Schlüssel beim Hausmeister" }, [10, 11]],
    [stairwell, lena, [0, 1, 2, 3, 4, ...weekendShift, 7, 8, 10, 11]],
    [attic, { ...anna, note: "Aufmaß mit Frau Dr. Yilmaz, 10 Uhr" }, [3]],
    [bathroom, { machineName: "Fliesenschneider" }, [...new Set([0, 1, todayOffset])]],
    [bathroom, { materialName: "Flexkleber", qty: "75", unit: "kg" }, [todayOffset]],
    [bathroom, { materialName: "Fugenmörtel", qty: "25", unit: "kg" }, [3]],
    [stairwell, { machineName: "Gerüst" }, [0, 1, 2, 7, 8]],
    [stairwell, { materialName: "Farbe", qty: "40", unit: "l" }, [4]],
    [flat, { machineName: "Airless-Gerät" }, [10, 11]],
  ];
}

export async function seedPlanning(company: DemoCompany): Promise<void> {
  const { thomas, lena } = company.staff;
  const getDate = (offset: number): string => addDays(getWeekStart(company.today), offset);
  const created = listPlanLines(company).flatMap(([project, fields, offsets]) =>
    offsets.map((offset) => ({ ...fields, projectId: project.id, date: getDate(offset) })),
  );
  await thomas.post("/assignments/batch", { created });

  const absences: Schemas["AbsenceCreate"][] = [
    { memberId: thomas.memberId, kind: "leave", start: getDate(3), end: getDate(4) },
    { memberId: lena.memberId, kind: "training", start: getDate(9), end: getDate(9) },
  ];
  for (const absence of absences) {
    await thomas.post("/absences", absence);
  }
}
