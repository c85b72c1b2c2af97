import {
  dragProjectOver,
  getCell,
  holdEntry,
  movePointerTo,
  planWeekOffline,
} from "../support/board";
import { addColleague, createProject } from "../support/factories";
import { expect, test } from "../support/fixtures";

const JONAS = "Jonas Keller";
const MONDAY = "2027-01-11";
const CONFLICT_RED = "rgb(185, 42, 32)";

test.beforeEach(({ page }) => page.clock.setSystemTime(`${MONDAY}T10:00:00+01:00`));

test("acceptance 11: a worker dragged onto two projects on Monday is red in both", async ({
  phone,
  owner,
}) => {
  await addColleague(owner);
  await createProject(owner, { name: "Bath" });
  await createProject(owner, { name: "Stairs" });
  await phone.openAs(owner);
  await phone.openTab("Planning");
  const cell = getCell(phone, JONAS, 0);

  for (const projectName of ["Bath", "Stairs"]) {
    await dragProjectOver(phone, projectName, cell);
    await phone.page.mouse.up();
    await expect(cell).toContainText(projectName);
  }

  for (const projectName of ["Bath", "Stairs"]) {
    await expect(cell.getByText(projectName).locator("..")).toHaveCSS("border-color", CONFLICT_RED);
  }
  await expect(phone.getText("Jonas Keller is on 2 projects on Monday")).toBeVisible();
  await expect
    .poll(() => owner.listRecords("/assignments"))
    .toMatchObject([{ date: MONDAY }, { date: MONDAY }]);
});

test("an assignment held at the edge scrolls to the weekend and moves there", async ({
  phone,
  owner,
}) => {
  const { memberId } = await addColleague(owner);
  const project = await createProject(owner);
  const { id } = await owner.post("/assignments", {
    projectId: project.id,
    memberId,
    date: MONDAY,
  });
  await phone.openAs(owner);
  await phone.openTab("Planning");
  const sunday = getCell(phone, JONAS, 6);
  await expect(sunday).not.toBeInViewport();

  await holdEntry(phone, getCell(phone, JONAS, 0));
  const { y } = await sunday.boundingBox();
  await phone.page.mouse.move(phone.page.viewportSize().width - 4, y + 20, { steps: 12 });
  await expect(sunday).toBeInViewport({ ratio: 0.95 });
  await movePointerTo(phone, sunday);
  await phone.page.mouse.up();

  await expect
    .poll(() => owner.listRecords("/assignments"))
    .toMatchObject([{ id, date: "2027-01-17" }]);
  await expect(phone.getText("Sun 17")).toBeInViewport();
  await expect(phone.getText("Jonas")).toBeInViewport();
  await expect(phone.page.getByRole("dialog")).toBeHidden();
});

test("a week planned offline by tapping is copied around an absence", async ({ phone, owner }) => {
  const worker = await addColleague(owner);
  await createProject(owner);

  await planWeekOffline(phone, owner, JONAS);
  await expect(getCell(phone, JONAS, 4)).toHaveAccessibleName(/Bathroom renovation/);
  await phone.tapButton("Next week");
  await getCell(phone, JONAS, 4).click();
  await phone.tapButton("Add an absence instead");
  await phone.getControl("radio", "Training").click();
  await phone.tapButton("Save");
  await phone.chooseMenuAction("Copy last week");
  await expect(phone.getText("4 entries copied")).toBeVisible();
  await phone.goOnline();

  await expect.poll(() => worker.listRecords("/assignments")).toHaveLength(9);
  await expect(getCell(phone, JONAS, 4)).toHaveAccessibleName("Jonas Keller, Friday: Training");
});

test("a reserved machine held at the bottom edge moves to a distant project", async ({
  phone,
  owner,
}) => {
  const oldest = await createProject(owner, { name: "Attic" });
  for (let number = 1; number <= 25; number += 1) {
    await createProject(owner, { name: `Flat ${number}`, contactId: oldest.contactId });
  }
  await phone.openAs(owner);
  await phone.openTab("Planning");
  await getCell(phone, "Flat 25", 0).click();
  await phone.fillFields({ Name: "Lift" });
  await phone.tapButton("Save");

  await holdEntry(phone, getCell(phone, "Flat 25", 0));
  const { y: trayTop } = await phone.getText(/^Drag a project/).boundingBox();
  await phone.page.mouse.move(100, trayTop - 20, { steps: 12 });
  await expect(getCell(phone, "Attic", 0)).toBeInViewport({ ratio: 0.95 });
  await movePointerTo(phone, getCell(phone, "Attic", 0));
  await phone.page.mouse.up();

  await expect
    .poll(() => owner.listRecords("/assignments"))
    .toMatchObject([{ projectId: oldest.id, machineName: "Lift" }]);
});

test("a planned worker sees the site, its machine and the note in their week", async ({
  phone,
  owner,
}) => {
  const worker = await addColleague(owner);
  const fields = { projectId: (await createProject(owner)).id, date: MONDAY };
  await phone.openAs(worker);
  await phone.openTab("Planning");

  await owner.post("/assignments", { ...fields, machineName: "Tile cutter" });
  await owner.post("/assignments", { ...fields, memberId: worker.memberId, note: "Key at no. 16" });

  await expect(phone.getText("Key at no. 16")).toBeVisible();
  await expect(phone.getText("Tile cutter")).toBeVisible();
  await expect(phone.getControl("button", "More actions")).toBeHidden();
});
