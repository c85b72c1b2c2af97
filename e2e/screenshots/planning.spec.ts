import { addDays } from "../../domain/calendar";
import { dragProjectOver, getCell, listCurrentWeekDates } from "../support/board";
import { addColleague, createContact, createProject } from "../support/factories";
import { expect, test } from "../support/screenshotFixtures";

test("planning board", async ({ phone, demo, t, captureScreen }) => {
  await phone.openAs(demo.staff.anna);
  await phone.openTab(t("common.tabs.Planning"));
  await expect(phone.page.getByRole("alert")).toContainText("Murat");
  await captureScreen("planning-board");
  await dragProjectOver(phone, demo.projects.bathroom.name, getCell(phone, "Murat Aydin", 3));
  await captureScreen("planning-drag");
  await phone.page.mouse.move(0, 0);
  await phone.page.mouse.up();
  await phone.tapButton(t("common.moreActions"));
  await captureScreen("planning-menu");
  await phone.tapButton(t("planning.absence.add"));
  await captureScreen("planning-absence-form");
  await phone.goBack();
  await getCell(phone, "Murat Aydin", 0).click();
  await captureScreen("planning-cell");
  await phone.page.getByRole("dialog").getByText(demo.projects.stairwell.name).click();
  await captureScreen("planning-assignment-form");
  await phone.goBack();
  await phone.chooseMenuAction(t("planning.reserve"));
  await phone.getControl("radio", t("planning.form.material")).click();
  await phone.tapButton(t("common.save"));
  await captureScreen("planning-reservation-form");
});

test("worker's plan", async ({ phone, demo, t, captureScreen }) => {
  await phone.openAs(demo.staff.jonas);
  await phone.openTab(t("common.tabs.Planning"));
  await expect(phone.getText(/Flexkleber/)).toBeVisible();
  await captureScreen("planning-my-week");
  await phone.tapButton(t("planning.nextWeek"));
  await captureScreen("planning-my-next-week");
  await phone.tapButton(t("planning.nextWeek"));
  await captureScreen("planning-my-week-empty");
});

test("corrections", async ({ phone, owner, t, captureScreen }) => {
  const { memberId } = await addColleague(owner);
  const bathroom = await createProject(owner, { name: "Badsanierung" });
  const stairwell = await createProject(owner, { name: "Treppenhaus streichen" });
  const date = addDays(listCurrentWeekDates()[0], -7);
  await owner.post("/assignments", { projectId: bathroom.id, memberId, date });
  await owner.post("/assignments", { projectId: stairwell.id, machineName: "Gerüst", date });
  await phone.openAs(owner);
  await phone.openTab(t("common.tabs.Planning"));
  await phone.tapButton(t("planning.previousWeek"));
  await expect(getCell(phone, "Jonas Keller", 0)).toHaveAccessibleName(/Badsanierung/);
  await expect(phone.getText("Gerüst")).toBeVisible();
  await phone.tapButton(t("planning.nextWeek"));
  await phone.goOffline();
  await phone.chooseMenuAction(t("planning.copy.action"));
  await dragProjectOver(phone, stairwell.name, getCell(phone, "Jonas Keller", 2));
  await phone.page.mouse.up();
  await captureScreen("planning-undo");

  await owner.patch(`/projects/${stairwell.id}`, { status: "done" });
  await phone.goOnline();
  await phone.tapButton(t("sync.review"));
  const correctButtons = phone.page.getByRole("button", { name: t("sync.correct") });
  await expect(correctButtons).toHaveCount(2);
  await captureScreen("planning-not-accepted");
  await correctButtons.first().click();
  await captureScreen("planning-correct-week");
  await phone.goBack();
  await correctButtons.last().click();
  await phone.tapButton(t("common.save"));
  await captureScreen("planning-correct-entry");
});

test("empty board, then long and similar names", async ({ phone, owner, t, captureScreen }) => {
  await phone.openAs(owner);
  await phone.openTab(t("common.tabs.Planning"));
  await captureScreen("planning-empty");

  const { memberId } = await addColleague(owner, "worker", "Hans-Maximilian von Oberhausen");
  const contact = await createContact(owner, { name: "Wohnungsbaugesellschaft Rhein-Main" });
  const dates = listCurrentWeekDates();
  const names = [
    "Wohnungsrenovierung 3. OG links nach Mieterwechsel",
    "Wohnungsrenovierung 3. OG rechts nach Mieterwechsel",
    "Fassadenanstrich",
    "Fassadendämmung",
  ];
  for (const [index, name] of names.entries()) {
    const { id: projectId } = await createProject(owner, { name, contactId: contact.id });
    const machine = { machineName: "Hubarbeitsbühne 12 m", date: dates[index % 2] };
    await owner.post("/assignments", { projectId, memberId, date: dates[index] });
    await owner.post("/assignments", { projectId, ...machine });
  }
  const moreConflicts = t("planning.conflicts.more", { count: 1 });
  await expect(phone.getText(moreConflicts)).toBeVisible();
  await captureScreen("planning-long-names");
  await phone.tapButton(moreConflicts);
  await captureScreen("planning-conflicts");
  await phone.tapButton(t("common.close"));
  await getCell(phone, "Hans-Maximilian von Oberhausen", 0).click();
  await captureScreen("planning-long-name-cell");
  await phone.tapButton(t("common.close"));
  await phone.tapButton(names[0]);
  await captureScreen("planning-long-name-row");
});
