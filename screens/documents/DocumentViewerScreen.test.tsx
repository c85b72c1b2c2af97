import { act, fireEventAsync, screen } from "@testing-library/react-native";

import { DocumentViewerScreen } from "./DocumentViewerScreen";
import { buildProject } from "../../test/factories";
import { buildDocument } from "../../test/mediaFactories";
import { renderScreen } from "../../test/renderScreen";

function renderViewer(fields) {
  const project = buildProject();
  const document = buildDocument(project, fields);
  return renderScreen(DocumentViewerScreen, {
    params: { projectId: project.id, documentId: document.id },
    records: { projects: [project], documents: [document] },
  });
}

it("shows the page count of a PDF", async () => {
  const phone = await renderViewer();

  await act(async () => phone.device.PdfView.mock.lastCall[0].onLoad(3));

  expect(screen.getByText("2 kB · 3 pages")).toBeOnTheScreen();
});

it("shows an image itself", async () => {
  await renderViewer({ name: "Draft.png", mime: "image/png" });

  expect(screen.getByLabelText("Draft.png")).toBeOnTheScreen();
});

it("hands any other type to the system", async () => {
  const phone = await renderViewer({ name: "Plan.dwg", mime: "application/acad" });

  await fireEventAsync.press(screen.getByRole("button", { name: "Open in another app" }));

  expect(phone.device.sharing.openFile.mock.calls).toMatchObject([[{ name: "Plan.dwg" }]]);
});

it("explains that a colleague has yet to upload the file", async () => {
  await renderViewer({ uploadState: "pending" });

  expect(screen.getByText("Not uploaded yet")).toBeOnTheScreen();
});
