import type { ApiUser } from "../../dev/seed/apiUser";
import { API_URL } from "../support/addresses";
import { createProject, PASSWORD } from "../support/factories";
import { expect, test } from "../support/fixtures";
import type { Phone } from "../support/phone";

async function renameProjectOffline(phone: Phone, owner: ApiUser) {
  const project = await createProject(owner, { name: "Bathroom" });
  await phone.openAs(owner);
  await phone.goOffline();
  await phone.openProject("Bathroom");
  await phone.chooseMenuAction("Edit project");
  await phone.fillFields({ "Project name": "Guest bathroom" });
  await phone.tapButton("Save");
  await expect(phone.getText("Overview")).toBeVisible();
  return project;
}

async function openRejectedRename(phone: Phone, owner: ApiUser) {
  const project = await renameProjectOffline(phone, owner);
  await owner.patch(`/projects/${project.id}`, { status: "done" });
  await phone.goOnline();
  await phone.tapButton("Review");
  await owner.patch(`/projects/${project.id}`, { status: "active" });
}

test("a change made offline survives a restart and then arrives", async ({ phone, owner }) => {
  await renameProjectOffline(phone, owner);

  await phone.restartApp();
  await expect(phone.getText("Offline · 1 change saved on this phone")).toBeVisible();
  await phone.goOnline();

  await expect
    .poll(() => owner.listRecords("/projects"))
    .toMatchObject([{ name: "Guest bathroom" }]);
});

test("a colleague's change appears without a refresh", async ({ phone, owner }) => {
  await phone.openAs(owner);

  await createProject(owner, { name: "Stairwell" });

  await expect(phone.getText("Stairwell")).toBeVisible();
});

test("cached data stays readable when the server is unreachable", async ({ phone, owner }) => {
  await createProject(owner, { name: "Bathroom" });
  await phone.openAs(owner);

  await phone.page.route(`${API_URL}/**`, (route) => route.abort());
  await phone.restartApp();

  await expect(phone.getText("Can't reach server")).toBeVisible();
  await expect(phone.getText("Bathroom")).toBeVisible();
});

test("a first sync that cannot reach the server offers to sign out", async ({ phone, owner }) => {
  await phone.page.route(`${API_URL}/sync*`, (route) => route.abort());
  await phone.page.goto("/");
  await phone.fillFields({ "E-mail": owner.session.member.email, Password: PASSWORD });
  await phone.tapButton("Sign in");
  await expect(phone.getControl("button", "Retry")).toBeVisible();

  await phone.tapButton("Sign out");
  await phone.tapButton("Sign out anyway");

  await expect(phone.getControl("button", "Sign in")).toBeVisible();
});

test("a write that was not accepted can be retried", async ({ phone, owner }) => {
  await openRejectedRename(phone, owner);

  await phone.tapButton("Retry");

  await expect
    .poll(() => owner.listRecords("/projects"))
    .toMatchObject([{ name: "Guest bathroom" }]);
});

test("a write that was not accepted can be corrected", async ({ phone, owner }) => {
  await openRejectedRename(phone, owner);

  await phone.tapButton("Correct entry");
  await phone.fillFields({ Town: "Offenbach" });
  await phone.tapButton("Save");

  await expect
    .poll(() => owner.listRecords("/projects"))
    .toMatchObject([{ name: "Guest bathroom", city: "Offenbach" }]);
});

test("a write that was not accepted can be discarded", async ({ phone, owner }) => {
  await openRejectedRename(phone, owner);

  await phone.tapButton("Discard");
  await phone.tapButton("Discard");

  await expect(phone.getText("Everything is up to date")).toBeVisible();
});
