import { fireEventAsync, screen, within } from "@testing-library/react-native";

import { PhotosTab } from "./PhotosTab";
import { buildProject, buildRecord } from "../../test/factories";
import { buildPhoto } from "../../test/mediaFactories";
import { renderScreen } from "../../test/renderScreen";

const project = buildProject();
const room = buildRecord({
  projectId: project.id,
  parentId: null,
  label: "Bathroom",
  kind: "room",
  order: 0,
});
const crack = buildPhoto(project, { note: "Crack", nodeId: room.id });
const facade = buildPhoto(project, { note: "Facade" });

function renderTab(records = {}) {
  return renderScreen(PhotosTab, {
    params: { projectId: project.id },
    records: { projects: [project], structureNodes: [room], photos: [crack, facade], ...records },
  });
}

it("filters by room", async () => {
  await renderTab();

  await fireEventAsync.press(screen.getByRole("radio", { name: "Bathroom" }));

  expect(screen.getByRole("button", { name: /^Photo, / })).toHaveAccessibleName(
    "Photo, 09:30, Crack",
  );
});

it("shows a colleague's unsent photo as pending without requesting it", async () => {
  const phone = await renderTab({ photos: [{ ...crack, uploadState: "pending" }] });

  expect(screen.getByText("Pending")).toBeOnTheScreen();
  expect(phone.device.fileStorage.downloadFile).not.toHaveBeenCalled();
});

it("deletes only the selected photos", async () => {
  const phone = await renderTab();
  await fireEventAsync.press(screen.getByRole("button", { name: "Select" }));
  await fireEventAsync.press(screen.getByRole("checkbox", { name: /Facade/ }));

  await fireEventAsync.press(screen.getByRole("button", { name: "Delete" }));
  await fireEventAsync.press(within(screen.getByTestId("dialog")).getByText("Delete"));

  expect(phone.state.writeQueue.writes).toMatchObject([
    { request: { method: "DELETE", path: `/photos/${facade.id}` } },
  ]);
});

it("offers neither the camera nor a selection in a closed project", async () => {
  await renderTab({ projects: [{ ...project, status: "done" }] });

  expect(screen.getAllByRole("button")).toEqual(
    screen.getAllByRole("button", { name: /^Photo, / }),
  );
});
