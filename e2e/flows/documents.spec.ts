import { buildFloorPlan } from "../../dev/seed/demoDocuments";
import { buildPdfFile, drawText } from "../../dev/seed/demoPdf";
import { uploadDocument } from "../../dev/seed/media";
import { addColleague, createProject } from "../support/factories";
import { buildProtectedPdf, getRenderedPages, uploadDocuments } from "../support/files";
import { expect, test } from "../support/fixtures";

test("a document is uploaded, renamed, shared and deleted in a done project", async ({
  phone,
  owner,
  page,
}) => {
  const project = await createProject(owner);
  await phone.openAs(owner);
  await phone.openProject(project.name, "Documents");
  await owner.patch(`/projects/${project.id}`, { status: "done" });

  await uploadDocuments(phone, [buildFloorPlan()]);
  await phone.tapRow("Grundriss Obergeschoss.pdf");
  await expect(getRenderedPages(phone).first()).toContainText("Lindenstraße 14");

  await phone.chooseMenuAction("Rename");
  await phone.fillFields({ Name: "Maße Bad/Küche" });
  await phone.tapButton("Save");
  await expect
    .poll(() => owner.listRecords("/documents"))
    .toMatchObject([{ name: "Maße Bad/Küche.pdf", uploadState: "uploaded" }]);

  const [download] = await Promise.all([page.waitForEvent("download"), phone.tapButton("Share")]);
  expect(download.suggestedFilename()).toBe("Maße Bad_Küche.pdf");

  await phone.chooseMenuAction("Delete");
  await phone.tapButton("Delete");
  await expect(phone.getText("No documents yet")).toBeVisible();
  await expect.poll(() => owner.listRecords("/documents")).toEqual([]);
});

test("a worker reads a long PDF offline without having opened it before", async ({
  phone,
  owner,
  page,
}) => {
  const worker = await addColleague(owner);
  const project = await createProject(owner, { memberIds: [worker.memberId] });
  const pages = Array.from({ length: 60 }, (_, index) => [
    drawText(60, 760, 22, `Sheet ${index + 1}`),
  ]);
  const { fileRef } = await uploadDocument(owner, buildPdfFile("Manual.pdf", pages), {
    projectId: project.id,
  });
  const [prefetch] = await Promise.all([
    page.waitForResponse(`**/files/${fileRef}`),
    phone.openAs(worker),
  ]);
  await prefetch.finished();
  await phone.goOffline();

  await phone.openProject(project.name, "Documents");
  await phone.tapRow("Manual.pdf");
  await expect(phone.getText(/60 pages$/)).toBeVisible();
  await page.frameLocator("iframe").locator("section").last().scrollIntoViewIfNeeded();

  await expect(getRenderedPages(phone).last()).toHaveText("Sheet 60");
  await expect.poll(() => getRenderedPages(phone).count()).toBeLessThan(5);
});

test("the viewer explains a protected and a damaged PDF", async ({ phone, owner }) => {
  const { id: projectId, name } = await createProject(owner);
  await uploadDocument(owner, await buildProtectedPdf(), { projectId });
  await uploadDocument(owner, new File(["%PDF-1.4 cut"], "Plan.pdf", { type: "application/pdf" }), {
    projectId,
  });
  await phone.openAs(owner);
  await phone.openProject(name, "Documents");

  await phone.tapRow("Vertrag.pdf");
  await expect(phone.getText("This PDF needs a password")).toBeVisible();
  await phone.goBack();
  await phone.tapRow("Plan.pdf");
  await expect(phone.getText("This file is damaged")).toBeVisible();
});
