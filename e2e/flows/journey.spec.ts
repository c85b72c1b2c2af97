import * as billing from "./journey/billing";
import * as company from "./journey/company";
import * as firstVisit from "./journey/firstVisit";
import { OFFICE_MEMBER_NAME, PAINTER_NAME, setWorkdayTime, TILER_NAME } from "./journey/scenario";
import * as workday from "./journey/workday";
import { test } from "../support/fixtures";

test.use({ locale: "de-DE" });

test("a new company takes a bathroom from the first call to the paid final invoice", async ({
  phone: ownerPhone,
  createPhone,
}) => {
  test.slow();
  const officePhone = await createPhone();
  const painterPhone = await createPhone();
  const tilerPhone = await createPhone();
  for (const phone of [officePhone, painterPhone, tilerPhone]) {
    await setWorkdayTime(phone, "07:00");
  }

  await test.step("the owner sets up the company", async () => {
    await company.signUp(ownerPhone);
    await company.enterInvoicingData(ownerPhone);
    await company.addWallTilingItem(ownerPhone);
  });

  await test.step("an office member and two workers join", async () => {
    await company.inviteAndJoin(ownerPhone, officePhone, "office", OFFICE_MEMBER_NAME);
    await company.inviteAndJoin(ownerPhone, painterPhone, "worker", PAINTER_NAME);
    await company.inviteAndJoin(ownerPhone, tilerPhone, "worker", TILER_NAME);
  });

  await test.step("a prospect calls, and the owner visits the site", async () => {
    await firstVisit.createProjectForProspect(ownerPhone);
    await firstVisit.addBathroom(ownerPhone);
    await firstVisit.surveyBathroom(ownerPhone);
    await firstVisit.sketchFloorPlan(ownerPhone);
    await firstVisit.measureWalls(ownerPhone);
  });

  await test.step("the prospect accepts the quote", () => billing.issueAcceptedQuote(ownerPhone));

  await test.step("the office plans both workers", () => workday.planWorkers(officePhone));

  await test.step("the tiler works offline while the painter works online", async () => {
    await workday.openPlannedDay(tilerPhone);
    await tilerPhone.goOffline();
    await workday.recordTilerDay(tilerPhone);
    await workday.openPlannedDay(painterPhone);
    await workday.recordPainterDay(painterPhone);
    await workday.sendChatMessage(painterPhone);
  });

  await test.step("the office receives the day's work", async () => {
    await tilerPhone.goOnline();
    await workday.reviewDay(officePhone);
  });

  await test.step("the customer pays a progress invoice", async () => {
    await officePhone.page.clock.setSystemTime(Date.now());
    await billing.issueProgressInvoice(officePhone);
    await billing.recordFullPayment(officePhone);
  });

  await test.step("the customer pays the final invoice", async () => {
    await billing.issueFinalInvoice(officePhone);
    await billing.recordFullPayment(officePhone);
  });

  await test.step("the owner closes the project", () => billing.closeProject(ownerPhone));
});
