import { createProject } from "../support/factories";
import { expect, test } from "../support/fixtures";
import { createNode } from "../support/measuring";
import type { Phone } from "../support/phone";

/** The sheet scrolls, but its name field stays in view, so focusing it causes no scrolling. */
const SHEET_VIEWPORT = { width: 360, height: 420 };

test.use({ viewport: { width: 360, height: 520 } });

async function expectFirstErrorInViewport(phone: Phone) {
  await expect(phone.page.getByRole("alert").first()).toBeInViewport({ ratio: 1 });
}

test("Save shows the error below the last input and focuses it", async ({ phone, owner }) => {
  await owner.post("/catalog-items", { name: "Paint walls", unit: "m2", unitPrice: "9.80" });
  await phone.openAs(owner);
  await phone.openTab("More");
  await phone.tapRow("Catalogue");
  await phone.tapRow("Paint walls");
  await phone.fillFields({ Formula: "2*(l+b)*h" });
  await phone.getField("Name").focus();

  await phone.tapButton("Save");

  await expectFirstErrorInViewport(phone);
  await expect(phone.getField("Formula")).toBeFocused();
});

test("Save scrolls back to a picker whose error precedes an input's", async ({ phone, owner }) => {
  await createProject(owner, { name: "Bath" });
  await createProject(owner, { name: "Stairs" });
  await phone.openAs(owner);
  await phone.openTab("Planning");
  await phone.chooseMenuAction("Reserve machine or material");
  await phone.fillFields({ Note: "From 7:00" });

  await phone.tapButton("Save");

  await expectFirstErrorInViewport(phone);
  await expect(phone.getField("Name")).not.toBeFocused();
});

test("a sheet scrolls back to its first error", async ({ phone, owner }) => {
  await createNode(owner, await createProject(owner, { name: "Bath" }), { kind: "floor" });
  await phone.openAs(owner);
  await phone.openProject("Bath", "Structure");
  await phone.tapButton("Add room");
  await phone.page.setViewportSize(SHEET_VIEWPORT);

  await phone.tapButton("Add and enter another");

  await expectFirstErrorInViewport(phone);
  await expect(phone.getControl("radio", "Room")).toBeInViewport({ ratio: 1 });
  await expect(phone.getField("Name")).toBeFocused();
});

test("a text prompt focuses its field on an error", async ({ phone, owner }) => {
  await createNode(owner, await createProject(owner, { name: "Bath" }), { label: "Hall" });
  await phone.openAs(owner);
  await phone.openProject("Bath", "Structure");
  await phone.tapButton("Hall");
  await phone.tapButton("Rename");
  await phone.fillFields({ Name: "" });

  await phone.tapButton("Save");

  await expect(phone.getField("Name")).toBeFocused();
});

test("an account form scrolls back to its first error", async ({ phone }) => {
  await phone.page.goto("/");
  await phone.tapButton("Create a company");

  await phone.tapButton("Create company");

  await expectFirstErrorInViewport(phone);
  await expect(phone.getField("Company name")).toBeFocused();
});
