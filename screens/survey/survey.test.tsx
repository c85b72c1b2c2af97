import { act, fireEventAsync, screen } from "@testing-library/react-native";

import { SurveyEntryScreen } from "./SurveyEntryScreen";
import { SurveyScreen } from "./SurveyScreen";
import { deleteRecord } from "../../store/thunks/writeThunks";
import { buildProject, buildRecord } from "../../test/factories";
import { pressButton } from "../../test/interactions";
import { renderScreen } from "../../test/renderScreen";

const mockSavePrintedDocument = jest.fn();
jest.mock("../documents/useSavePrintedDocument", () => ({
  useSavePrintedDocument: () => mockSavePrintedDocument,
}));

const project = buildProject();
const projectId = project.id;
const [bathroom, hall] = ["Bathroom", "Hall"].map((label, order) =>
  buildRecord({ projectId, parentId: null, kind: "room", label, order }),
);
const photo = buildRecord({ projectId, fileRef: "ref", note: "", takenAt: "2027-01-11T08:00:00Z" });

function renderSurvey(Screen, { entry, role, status = "active", nodeId = bathroom.id } = {}) {
  const defaults = { condition: "damaged", notes: "Crack", photoIds: [], estimate: "480.00" };
  return renderScreen(Screen, {
    role,
    params: { projectId, nodeId },
    records: {
      projects: [{ ...project, status }],
      structureNodes: [bathroom, hall],
      photos: [photo],
      surveyEntries: [buildRecord({ projectId, nodeId: bathroom.id, ...defaults, ...entry })],
    },
  });
}

describe("SurveyScreen", () => {
  it("shows the progress", async () => {
    await renderSurvey(SurveyScreen);

    expect(screen.getByText("1 of 2 assessed")).toBeOnTheScreen();
  });

  it("keeps a protocol with estimates to the office", async () => {
    await renderSurvey(SurveyScreen);

    await pressButton("Protocol");
    await pressButton(/With cost estimates/);

    expect(mockSavePrintedDocument.mock.lastCall).toMatchObject([
      { isOfficeOnly: true, html: expect.stringContaining("€480.00") },
    ]);
  });

  it("prints no amount in a protocol that workers see", async () => {
    await renderSurvey(SurveyScreen);

    await pressButton("Protocol");
    await pressButton(/Without prices/);

    expect(mockSavePrintedDocument.mock.lastCall).toMatchObject([
      { isOfficeOnly: false, html: expect.not.stringContaining("€") },
    ]);
  });

  it("asks before printing without a photo that cannot be loaded", async () => {
    const entry = { photoIds: [photo.id], estimate: null };
    const phone = await renderSurvey(SurveyScreen, { entry });
    phone.device.fileStorage.downloadFile.mockRejectedValue(new Error("offline"));

    await pressButton("Protocol");

    expect(await screen.findByText("1 photo is not on this phone")).toBeOnTheScreen();
  });
});

describe("SurveyEntryScreen", () => {
  it("requires a condition", async () => {
    await renderSurvey(SurveyEntryScreen, { nodeId: hall.id });

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent("Choose the condition.");
  });

  it("sends the changed notes with the findings that they started from", async () => {
    const phone = await renderSurvey(SurveyEntryScreen);

    await fireEventAsync.changeText(screen.getByLabelText("Notes"), "Crack, 2 m");
    await pressButton("Save");

    expect(phone.state.writeQueue.writes[0].request.body).toEqual({
      notes: "Crack, 2 m",
      base: { notes: "Crack", photoIds: [] },
    });
  });

  it("offers a worker no estimate", async () => {
    await renderSurvey(SurveyEntryScreen, { role: "worker", entry: { estimate: null } });

    expect(screen.queryByLabelText("Cost estimate, net")).toBeNull();
  });

  it("asks for another room when this one is deleted while the form is open", async () => {
    const phone = await renderSurvey(SurveyEntryScreen, { nodeId: hall.id });

    await act(() => phone.store.dispatch(deleteRecord("structureNodes", hall)));

    expect(screen.getByRole("alert")).toHaveTextContent(/This room has been deleted/);
  });

  it("offers no Save in a closed project", async () => {
    await renderSurvey(SurveyEntryScreen, { status: "done" });

    expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
  });
});
