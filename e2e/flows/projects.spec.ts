import { addColleague, createContact, createProject } from "../support/factories";
import { expect, test } from "../support/fixtures";

test("acceptance 2: a new project is a draft until it has a start date", async ({
  phone,
  owner,
}) => {
  await createContact(owner, { name: "Weber family" });
  await phone.openAs(owner);

  await phone.tapButton("Create project");
  await phone.fillFields({ "Project name": "Bathroom", "Street and number": "Lindenstraße 14" });
  await phone.selectOption("Customer", "Weber family");
  await phone.tapButton("Save");
  await expect(phone.getText("Overview")).toBeVisible();
  await phone.goBack();
  await expect(phone.getRow("Bathroom")).toContainText("Draft");

  await phone.openProject("Bathroom");
  await phone.chooseMenuAction("Edit project");
  await phone.pickDateTime("Start", "2027-03-01");
  await phone.tapButton("Save");
  await expect(phone.getText("Planned")).toBeVisible();
  await expect.poll(() => owner.listRecords("/projects")).toMatchObject([{ status: "planned" }]);
});

test("acceptance 9: a worker sees only the projects they are on", async ({ phone, owner }) => {
  const worker = await addColleague(owner);
  await createProject(owner, { name: "Stairwell", memberIds: [worker.memberId] });
  await createProject(owner, { name: "Attic" });

  await phone.openAs(worker);

  await expect(phone.getText("Stairwell")).toBeVisible();
  await expect(phone.getText("Attic")).toBeHidden();
});

test("a contact created from the project form becomes its customer and site", async ({
  phone,
  owner,
}) => {
  await phone.openAs(owner);
  await phone.tapButton("Create project");

  await phone.openPicker("Customer");
  await phone.tapButton("New contact");
  await phone.fillFields({ Name: "Dr. Yilmaz", "Street and number": "Feldbergweg 8" });
  await phone.tapButton("Save");

  await expect(phone.getControl("button", "Customer: Dr. Yilmaz")).toBeVisible();
  await expect(phone.getField("Street and number")).toHaveValue("Feldbergweg 8");
});

test("an end before the start is reported at the field", async ({ phone, owner }) => {
  await createProject(owner, { name: "Bathroom", start: "2027-03-10" });
  await phone.openAs(owner);
  await phone.openProject("Bathroom");
  await phone.chooseMenuAction("Edit project");

  await phone.pickDateTime("End", "2027-03-01");
  await phone.tapButton("Save");

  await expect(phone.getText("The end must be after the start.")).toBeVisible();
});

test("leaving a form with changes asks first", async ({ phone, owner }) => {
  await phone.openAs(owner);
  await phone.tapButton("Create project");
  await phone.fillFields({ "Project name": "Bathroom" });

  await phone.goBack();
  await phone.tapButton("Keep editing");

  await expect(phone.getField("Project name")).toHaveValue("Bathroom");
});

test("deleting a project names what goes with it", async ({ phone, owner }) => {
  const project = await createProject(owner, { name: "Bathroom" });
  await owner.post("/tasks", { projectId: project.id, title: "Seal corners" });
  await phone.openAs(owner);
  await phone.openProject("Bathroom");

  await phone.chooseMenuAction("Delete project");
  await expect(phone.getText(/• 1 task/)).toBeVisible();
  await phone.tapButton("Delete");

  await expect.poll(() => owner.listRecords("/projects")).toEqual([]);
});
