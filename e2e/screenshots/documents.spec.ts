import { uploadDocument } from "../../dev/seed/media";
import { createProject } from "../support/factories";
import { buildProtectedPdf, getRenderedPages, uploadDocuments } from "../support/files";
import { expect, test } from "../support/screenshotFixtures";

test("document list and viewer", async ({ phone, demo, t, captureScreen }) => {
  await phone.openAs(demo.staff.anna);
  await phone.openProject(demo.projects.bathroom.name, t("projects.tabs.documents"));
  await captureScreen("documents-list");
  await phone.tapRow("Grundriss Obergeschoss.pdf");
  await expect(getRenderedPages(phone).first()).toBeVisible();
  await captureScreen("documents-pdf");
  await phone.tapButton(t("common.moreActions"));
  await captureScreen("documents-menu");
  await phone.tapButton(t("common.close"));
  await phone.goBack();
  await phone.tapRow("Fliesenliste.csv");
  await captureScreen("documents-no-preview");
});

test("uploads and bad files", async ({ phone, owner, t, captureScreen }) => {
  const { id: projectId, name } = await createProject(owner);
  await phone.openAs(owner);
  await phone.openProject(name, t("projects.tabs.documents"));
  await captureScreen("documents-empty");
  await uploadDocument(owner, await buildProtectedPdf(), { projectId });
  await phone.tapRow("Vertrag.pdf");
  await expect(phone.getText(t("documents.problems.password.title"))).toBeVisible();
  await captureScreen("documents-password");
  await phone.goBack();

  await phone.goOffline();
  await uploadDocuments(phone, [
    new File([], "Aufmaß.xlsx"),
    new File(["text"], `${"Wärmedämmverbundsystemfassadeninstandsetzung".repeat(2)}.docx`),
  ]);
  await expect(phone.getText(t("documents.notAdded", { count: 1 }))).toBeVisible();
  await captureScreen("documents-not-added");
  await phone.tapButton(t("common.ok"));
  await phone.tapButton(t("documents.upload"));
  await captureScreen("documents-upload");
});
