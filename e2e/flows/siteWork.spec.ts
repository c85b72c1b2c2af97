import { sortSteps } from "../../domain/steps";
import type { Step, Task, Usage } from "../../types/records";
import { addColleague, createProject } from "../support/factories";
import { expect, test } from "../support/fixtures";
import { dragAcross, openRejectedWrite } from "../support/siteWork";

test("a task is created, completed with a swipe and restored with Undo", async ({
  phone,
  owner,
}) => {
  const project = await createProject(owner);
  const listStatuses = async () =>
    (await owner.listRecords<Task>("/tasks")).map((task) => task.status);
  await phone.openAs(owner);
  await phone.openProject(project.name, "Tasks");
  await phone.tapButton("New task");
  await phone.fillFields({ Title: "Seal shower corners" });
  await phone.selectOption("Assignee", "Anna Becker");
  await phone.getControl("radio", "In progress").click();
  await phone.tapButton("Save");

  await dragAcross(phone.getRow("Seal shower corners"), [
    [0.1, 0.5],
    [0.8, 0.5],
  ]);
  await expect.poll(listStatuses).toEqual(["done"]);
  await expect(phone.getControl("checkbox", "Seal shower corners")).toBeChecked();
  await phone.tapButton("Undo");

  await expect.poll(listStatuses).toEqual(["doing"]);
});

test("material that a worker logs offline reaches the costs at the catalogue price", async ({
  phone,
  secondPhone,
  owner,
}) => {
  const worker = await addColleague(owner);
  const project = await createProject(owner, { memberIds: [worker.memberId] });
  const item = { kind: "material", name: "Tile adhesive", unit: "kg", unitPrice: "1.20" };
  await owner.post("/catalog-items", item);
  await phone.openAs(worker);
  await phone.openProject(project.name, "Materials");
  await phone.tapButton("Log material");
  await phone.goOffline();

  await phone.tapRow("Tile adhesive");
  await phone.fillFields({ Quantity: "12,5" });
  await phone.tapButton("Save");
  await expect(phone.getText("12.5 kg")).toBeVisible();
  await phone.goOnline();

  await secondPhone.openAs(owner);
  await secondPhone.openProject(project.name);
  await expect(secondPhone.getRow("Costs so far")).toContainText("€15.00");
});

test("a free machine is logged and promoted to the catalogue", async ({ phone, owner }) => {
  const project = await createProject(owner);
  await phone.openAs(owner);
  await phone.openProject(project.name, "Materials");

  await phone.tapButton("Log material");
  await phone.getControl("radio", "Machine").click();
  await phone.fillFields({ Name: "Tile cutter", "Hours in use": "3", "Price per h, net": "9,50" });
  await phone.getControl("switch", /Add to catalogue/).click();
  await phone.tapButton("Save");
  await phone.fillFields({ Code: "GE-020" });
  await phone.tapButton("Save");

  await expect
    .poll(() => owner.listRecords<Usage>("/usages"))
    .toMatchObject([{ itemId: expect.any(String), hours: 3, unitPrice: "9.50" }]);
});

test("a rejected task is corrected without typing it again", async ({ phone, owner }) => {
  const project = await createProject(owner);
  await phone.openAs(owner);
  await phone.openProject(project.name, "Tasks");
  await phone.tapButton("New task");
  await phone.goOffline();
  await phone.fillFields({ Title: "Seal shower corners" });
  await phone.tapButton("Save");

  await openRejectedWrite(phone, owner, project.id);
  await phone.getControl("radio", "In progress").click();
  await phone.tapButton("Save");

  await expect
    .poll(() => owner.listRecords<Task>("/tasks"))
    .toMatchObject([{ title: "Seal shower corners", status: "doing" }]);
});

test("rejected material is corrected without typing it again", async ({ phone, owner }) => {
  const project = await createProject(owner);
  await phone.openAs(owner);
  await phone.openProject(project.name, "Materials");
  await phone.tapButton("Log material");
  await phone.goOffline();
  await phone.fillFields({ Name: "Tile spacers", Quantity: "200" });
  await phone.tapButton("Save");

  await openRejectedWrite(phone, owner, project.id);
  await phone.fillFields({ Quantity: "250" });
  await phone.tapButton("Save");

  await expect
    .poll(() => owner.listRecords<Usage>("/usages"))
    .toMatchObject([{ freeName: "Tile spacers", qty: "250.000" }]);
});

test("steps are ticked, added, reordered by drag, renamed and deleted", async ({
  phone,
  owner,
}) => {
  const steps = ["Mask", "Sand", "Paint"].map((title) => ({ title }));
  const project = await createProject(owner, { steps });
  await phone.openAs(owner);
  await phone.openProject(project.name);
  await phone.tapRow("Step plan");

  await phone.getControl("checkbox", "Mask").click();
  await phone.tapButton("Add step");
  await phone.fillFields({ Step: "Prime" });
  await phone.tapButton("Save");
  await dragAcross(phone.getControl("button", /.+Prime/), [
    [0.5, 0.5],
    [0.5, -0.8],
  ]);
  await phone.tapButton("Paint");
  await phone.fillFields({ Step: "Paint twice" });
  await phone.tapButton("Save");
  await phone.tapButton("Sand");
  await phone.tapButton("Delete step");

  await expect
    .poll(async () => sortSteps(await owner.listRecords<Step>("/steps")))
    .toMatchObject([{ title: "Mask", done: true }, { title: "Prime" }, { title: "Paint twice" }]);
});

test("a new project gets the steps of an edited template", async ({ phone, owner }) => {
  await phone.openAs(owner);
  await phone.openTab("More");
  await phone.tapRow("Settings");
  await phone.tapRow("Step templates");
  await phone.tapRow("Tiling");

  await phone.tapButton("Add step");
  await phone.fillFields({ Step: "Leave spare tiles" });
  await phone.tapButton("Save");
  await phone.tapButton("Save template");
  await expect
    .poll(async () => JSON.stringify(await owner.listRecords("/step-templates")))
    .toContain("Leave spare tiles");
  await createProject(owner, { trades: ["tiling"] });

  const steps = sortSteps(await owner.listRecords<Step>("/steps"));
  expect(steps.at(-1)?.title).toBe("Leave spare tiles");
});
