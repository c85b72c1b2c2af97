import { API_URL } from "../support/addresses";
import { getCell, planWeekOffline } from "../support/board";
import { addColleague, createProject } from "../support/factories";
import { expect, test } from "../support/fixtures";
import type { Phone } from "../support/phone";

const JONAS = "Jonas Keller";
const LAST_MONDAY = "2027-01-04";
const MONDAY = "2027-01-11";
const TUESDAY = "2027-01-12";

test.beforeEach(({ page }) => page.clock.setSystemTime(`${MONDAY}T10:00:00+01:00`));

async function openCorrection(phone: Phone) {
  await phone.goOnline();
  await phone.tapButton("Review");
  await phone.tapButton("Correct entry");
}

test("days planned on a project that was closed move to another one", async ({ phone, owner }) => {
  const { memberId } = await addColleague(owner);
  const bath = await createProject(owner, { name: "Bath" });
  const stairs = await createProject(owner, { name: "Stairs" });
  await phone.openAs(owner);
  await phone.openTab("Planning");
  await phone.goOffline();
  await getCell(phone, JONAS, 0).click();
  await phone.selectOption("Project", "Bath");
  await phone.getControl("checkbox", "Tuesday, 12 January").click();
  await phone.tapButton("Save");
  await owner.patch(`/projects/${bath.id}`, { status: "done" });

  await openCorrection(phone);
  await phone.selectOption("Project", "Stairs");
  await phone.tapButton("Save");

  await expect(phone.getText("Everything is up to date")).toBeVisible();
  const expected = [MONDAY, TUESDAY].map((date) =>
    expect.objectContaining({ projectId: stairs.id, memberId, date }),
  );
  expect(await owner.listRecords("/assignments")).toEqual(expect.arrayContaining(expected));
});

test("a reservation for a project that was deleted moves to another one", async ({
  phone,
  owner,
}) => {
  const bath = await createProject(owner, { name: "Bath" });
  const stairs = await createProject(owner, { name: "Stairs" });
  await phone.openAs(owner);
  await phone.openTab("Planning");
  await phone.goOffline();
  await getCell(phone, "Bath", 0).click();
  await phone.fillFields({ Name: "Lift" });
  await phone.tapButton("Save");
  await owner.delete(`/projects/${bath.id}`);

  await openCorrection(phone);
  await phone.selectOption("Project", "Stairs");
  await phone.tapButton("Save");

  await expect
    .poll(() => owner.listRecords("/assignments"))
    .toMatchObject([{ projectId: stairs.id, machineName: "Lift", date: MONDAY }]);
});

test("a copied week is saved without the member who was deactivated", async ({ phone, owner }) => {
  const worker = await addColleague(owner);
  const fields = { projectId: (await createProject(owner)).id, date: LAST_MONDAY };
  await owner.post("/assignments", { ...fields, memberId: worker.memberId });
  await owner.post("/assignments", { ...fields, machineName: "Lift" });
  await phone.openAs(owner);
  await phone.openTab("Planning");
  await phone.tapButton("Previous week");
  await expect(getCell(phone, JONAS, 0)).toHaveAccessibleName(/Bathroom/);
  await phone.tapButton("Next week");
  await phone.goOffline();
  await phone.chooseMenuAction("Copy last week");
  await owner.patch(`/members/${worker.memberId}`, { active: false });

  await openCorrection(phone);
  await expect(phone.getText(/^1 of 2 entries will be planned/)).toBeVisible();
  await phone.tapButton("Save");

  await expect
    .poll(async () =>
      (await owner.listRecords("/assignments")).filter(({ date }) => date === MONDAY),
    )
    .toMatchObject([{ machineName: "Lift" }]);
});

test("a rejected write says how many entries it holds", async ({ phone, owner }) => {
  await addColleague(owner);
  const project = await createProject(owner);
  await planWeekOffline(phone, owner, JONAS);
  await owner.patch(`/projects/${project.id}`, { status: "done" });

  await phone.goOnline();
  await phone.tapButton("Review");

  await expect(phone.getText("Jonas Keller, Mon, 11 Jan and 4 more entries")).toBeVisible();
});

test("an absence that was not accepted is corrected in its form", async ({ phone, owner }) => {
  await addColleague(owner);
  await createProject(owner);
  await phone.openAs(owner);
  await phone.openTab("Planning");
  const json = { code: "validation_failed", message: "", details: {}, fields: [] };
  await phone.page.route(`${API_URL}/absences`, (route) => route.fulfill({ status: 422, json }), {
    times: 1,
  });
  await getCell(phone, JONAS, 0).click();
  await phone.tapButton("Add an absence instead");
  await phone.tapButton("Save");

  await openCorrection(phone);
  await phone.getControl("radio", "Training").click();
  await phone.tapButton("Save");

  await expect
    .poll(() => owner.listRecords("/absences"))
    .toMatchObject([{ kind: "training", start: MONDAY }]);
});
