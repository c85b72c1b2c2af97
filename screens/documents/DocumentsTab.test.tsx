import { fireEventAsync, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";

import { DocumentsTab } from "./DocumentsTab";
import { MAX_UPLOAD_BYTES } from "../../constants/limits";
import { buildErrorResponse, buildProject } from "../../test/factories";
import { pressButton } from "../../test/interactions";
import { answerUploads, buildDocument } from "../../test/mediaFactories";
import { renderScreen } from "../../test/renderScreen";

jest.mock("expo-document-picker");

const project = buildProject({ status: "done" });

function renderTab({ role = "owner", documents = [], pickedNames = [] } = {}) {
  getDocumentAsync.mockResolvedValue({
    assets: pickedNames.map((name) => ({
      name,
      uri: "file:///picked",
      mimeType: "application/pdf",
    })),
  });
  return renderScreen(DocumentsTab, {
    role,
    params: { projectId: project.id },
    records: { projects: [project], documents },
  });
}

function listRequestBodies(phone) {
  return phone.state.writeQueue.writes.map(({ request }) => request.body);
}

it("lets the office restrict a file before it is uploaded", async () => {
  const phone = await renderTab({ role: "office", pickedNames: ["Prices.pdf"] });

  await pressButton("Upload file");
  await pressButton(/^Office only/);

  expect(listRequestBodies(phone)).toMatchObject([{ name: "Prices.pdf", isOfficeOnly: true }]);
});

it("names an oversized file and still adds the others", async () => {
  const phone = await renderTab({ role: "worker", pickedNames: ["Scan.pdf", "Plan.pdf"] });
  phone.device.fileStorage.importFile.mockResolvedValueOnce(MAX_UPLOAD_BYTES + 1);

  await pressButton("Upload file");

  expect(screen.getByText("Scan.pdf: This is too large. The limit is 50 MB.")).toBeOnTheScreen();
  expect(listRequestBodies(phone)).toMatchObject([{ name: "Plan.pdf" }]);
});

it("gives the reason for a refused upload", async () => {
  const phone = await renderTab({ role: "worker", pickedNames: ["Plan.pdf"] });
  answerUploads(phone, buildErrorResponse(422, "file_corrupt"));

  await pressButton("Upload file");

  expect(
    await screen.findByText("Upload failed. The file is damaged and can't be read."),
  ).toBeOnTheScreen();
});

it.each([
  { role: "owner", calcdocId: null, expected: ["Share", "Rename", "Hide from workers", "Delete"] },
  { role: "worker", calcdocId: null, expected: ["Share", "Rename", "Delete"] },
  { role: "owner", calcdocId: "invoice", expected: ["Share"] },
])("offers the $role $expected for calcdocId=$calcdocId", async ({ role, calcdocId, expected }) => {
  await renderTab({ role, documents: [buildDocument(project, { calcdocId })] });

  await pressButton("Actions for Floor plan.pdf");

  const labels = screen.getAllByText(/^(Share|Rename|Hide from workers|Delete)$/);
  expect(labels.map((label) => label.props.children)).toEqual(expected);
});

it("searches a long list by name", async () => {
  const names = ["Maße Küche.pdf", ...Array.from({ length: 7 }, (_, index) => `Plan ${index}.pdf`)];
  await renderTab({ documents: names.map((name) => buildDocument(project, { name })) });

  await fireEventAsync.changeText(screen.getByLabelText("Search documents"), "kueche");

  expect(screen.getByText(/\.pdf$/)).toHaveTextContent("Maße Küche.pdf");
});
