import type { DemoProjects } from "./projects";
import type { DemoStaff } from "./staff";

export const DEMO_TIME_ZONE = "Europe/Berlin";

/** What every step of the seed builds on. A step reads the records of earlier steps from the API. */
export interface DemoCompany {
  staff: DemoStaff;
  projects: DemoProjects;
  today: string;
}
