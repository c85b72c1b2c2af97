import { expect } from "@playwright/test";

import { createContact, createProject } from "./factories";
import type { Phone } from "./phone";
import type { ApiUser } from "../../dev/seed/apiUser";
import { toLocalDate } from "../../domain/calendar";
import type { CalcDoc, Project } from "../../types/records";

export const YEAR = toLocalDate(Date.now(), "Europe/Berlin").slice(0, 4);

const ADDRESS = { address: "Lindenstraße 14", postalCode: "60325", city: "Frankfurt" };

export async function createBillableProject(owner: ApiUser, contactFields = {}): Promise<Project> {
  await owner.patch("/company", { ...ADDRESS, taxNumber: "045 812 34567" });
  const contact = await createContact(owner, { ...ADDRESS, ...contactFields });
  return createProject(owner, { contactId: contact.id });
}

export function createDraft(user: ApiUser, project: Project, fields = {}): Promise<CalcDoc> {
  const lines = [{ name: "Bathroom, complete", qty: "1", unit: "pc", unitPrice: "10000" }];
  return user.post("/calcdocs", { projectId: project.id, kind: "quote", lines, ...fields });
}

export async function issueCalcDoc(user: ApiUser, project: Project, fields = {}): Promise<CalcDoc> {
  const draft = await createDraft(user, project, fields);
  return user.post(`/calcdocs/${draft.id}/finalise`);
}

/** Starts from the Projects list. */
export async function openCalcDocs(phone: Phone, projectName: string): Promise<void> {
  await phone.openProject(projectName);
  await phone.tapRow(phone.t("calcdocs.title"));
}

export async function finaliseOpenDraft(phone: Phone): Promise<void> {
  const name = phone.t("calcdocs.finalise");
  await phone.tapButton(name);
  await phone.page.getByTestId("dialog").getByRole("button", { name }).click();
}

/** Returns a function that reads the number of taps since this call. */
export async function startTapCounter({ page }: Phone) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener("pointerdown", () => (state.tapCount += 1), { capture: true });
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}

export async function expectAmounts({ page }: Phone, ...labels: string[]) {
  for (const label of labels) {
    await expect(page.getByLabel(label, { exact: true }).filter({ visible: true })).toBeVisible();
  }
}
