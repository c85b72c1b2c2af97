/** Creates a fictional company through the public API, with work dated around today. */
import { postJson } from "./apiUser";
import { seedBilling } from "./billing";
import { seedChat } from "./chat";
import { seedDailyReports } from "./dailyReports";
import { DEMO_TIME_ZONE, type DemoCompany } from "./demoCompany";
import { seedMeasuring } from "./measuring";
import { seedMedia } from "./media";
import { seedPlanning } from "./planning";
import { seedProjects } from "./projects";
import { seedSiteWork } from "./siteWork";
import { DEMO_PASSWORD, getDemoEmail, seedStaff } from "./staff";
import { seedSupplierArticles } from "./supplierArticles";
import { seedSurveying } from "./surveying";
import { seedTimeEntries } from "./timeEntries";
import { toLocalDate } from "../../domain/calendar";

const SEED_STEPS = [
  seedMeasuring,
  seedMedia,
  seedSurveying,
  seedSiteWork,
  seedTimeEntries,
  seedDailyReports,
  seedPlanning,
  seedChat,
  seedBilling,
  seedSupplierArticles,
];

export async function seedDemoCompany(apiUrl: string, subdomain?: string): Promise<DemoCompany> {
  const today = toLocalDate(Date.now(), DEMO_TIME_ZONE);
  const staff = await seedStaff(apiUrl, subdomain);
  const company = { staff, projects: await seedProjects(staff, today), today };
  for (const runSeedStep of SEED_STEPS) {
    await runSeedStep(company);
  }
  await staff.anna.patch(`/projects/${company.projects.shop.id}`, { status: "done" });
  return company;
}

export async function seedDemoCompanyOnce(apiUrl: string): Promise<void> {
  const credentials = { email: getDemoEmail("anna"), password: DEMO_PASSWORD };
  const response = await postJson(`${apiUrl}/auth/signin`, credentials);
  if (!response.ok) {
    await seedDemoCompany(apiUrl);
  }
}
