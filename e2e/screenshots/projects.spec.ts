import { addColleague, createContact, createProject } from "../support/factories";
import { expect, test } from "../support/screenshotFixtures";

test("project list", async ({ phone, demo, t, captureScreen }) => {
  await phone.openAs(demo.staff.anna);
  await captureScreen("projects-list");
  await phone.page.getByRole("searchbox").fill("Kirche");
  await captureScreen("projects-no-results");
  await phone.openTab(t("common.tabs.More"));
  await captureScreen("more");
});

test("new project", async ({ phone, owner, t, captureScreen }) => {
  await phone.openAs(owner);
  await captureScreen("projects-empty");
  await phone.tapButton(t("projects.create"));
  await phone.tapButton(t("common.save"));
  await captureScreen("projects-form-errors");
  await phone.openPicker(t("projects.trades"));
  await captureScreen("projects-form-trades");
});

test("overview of a new project", async ({ phone, owner, t, captureScreen }) => {
  const project = await createProject(owner);
  await phone.openAs(owner);
  await phone.openProject(project.name);
  await phone.getText(t("projects.nextStep.rooms.title")).waitFor();
  await captureScreen("projects-overview-new");
});

test("a new worker", async ({ phone, owner, t, captureScreen }) => {
  await phone.openAs(await addColleague(owner));
  await captureScreen("projects-empty-worker");
  await phone.openTab(t("common.tabs.Contacts"));
  await captureScreen("contacts-empty-worker");
  await phone.openTab(t("common.tabs.More"));
  await captureScreen("more-worker");
});

test("project detail", async ({ phone, demo, t, captureScreen }) => {
  await phone.openAs(demo.staff.anna);
  await phone.openProject(demo.projects.bathroom.name);
  await captureScreen("projects-overview");
  await phone.tapButton(t("common.moreActions"));
  await captureScreen("projects-menu");
  await phone.tapButton(t("projects.delete"));
  await captureScreen("projects-delete");
});

test("project form", async ({ phone, demo, t, captureScreen }) => {
  await phone.openAs(demo.staff.anna);
  await phone.openProject(demo.projects.bathroom.name);
  await phone.chooseMenuAction(t("projects.edit"));
  await captureScreen("projects-form");
});

test("closed and deleted project with long names", async ({ phone, owner, t, captureScreen }) => {
  const contact = await createContact(owner, {
    name: "Wohnungseigentümergemeinschaft Schwanheimer Ufer 12–18",
  });
  const project = await createProject(owner, {
    name: "Wärmedämmverbundsystemfassadeninstandsetzung".repeat(4),
    contactId: contact.id,
    address: "Bürgermeister-Friedrich-Wilhelm-von-Oberhausen-Allee 123a",
    city: "Frankfurt am Main",
  });
  await owner.patch(`/projects/${project.id}`, { status: "done" });
  await phone.openAs(owner);
  await captureScreen("projects-long-names");
  await phone.openProject(project.name);
  await captureScreen("projects-read-only");
  await owner.delete(`/projects/${project.id}`);
  await expect(phone.getText(t("common.missingRecord.title"))).toBeVisible();
  await captureScreen("projects-deleted-elsewhere");
});
