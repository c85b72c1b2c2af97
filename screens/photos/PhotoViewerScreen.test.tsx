import { fireEventAsync, screen, within } from "@testing-library/react-native";

import { PhotoViewerScreen } from "./PhotoViewerScreen";
import { buildProject } from "../../test/factories";
import { buildPhoto } from "../../test/mediaFactories";
import { renderScreen } from "../../test/renderScreen";

const project = buildProject();
const photos = [
  buildPhoto(project, { note: "After", takenAt: "2027-01-12T14:05:00Z" }),
  buildPhoto(project, { note: "Before", takenAt: "2027-01-12T07:00:00Z" }),
];

function renderViewer(photoId = photos[0].id) {
  return renderScreen(PhotoViewerScreen, {
    params: { projectId: project.id, photoId },
    records: { projects: [project], photos },
  });
}

it("shows the next photo after a tap on the arrow", async () => {
  await renderViewer();

  await fireEventAsync.press(screen.getByRole("button", { name: "Next photo" }));

  expect(screen.getByText("Photo 2 of 2")).toBeOnTheScreen();
});

it("moves on to the adjacent photo after a deletion", async () => {
  await renderViewer();

  await fireEventAsync.press(screen.getByRole("button", { name: "Delete" }));
  await fireEventAsync.press(within(screen.getByTestId("dialog")).getByText("Delete"));

  expect(screen.getByText("Photo 1 of 1")).toBeOnTheScreen();
  expect(screen.getByText("Before")).toBeOnTheScreen();
});

it("shares the original under a name with its local time", async () => {
  const phone = await renderViewer();

  await fireEventAsync.press(screen.getByRole("button", { name: "Share" }));

  expect(phone.device.sharing.shareFile).toHaveBeenCalledWith({
    path: expect.stringMatching(`${photos[0].fileRef}$`),
    name: "Photo 2027-01-12 15.05.jpg",
    mime: "image/jpeg",
  });
});

it("says so when the photo no longer exists", async () => {
  await renderViewer("deleted");

  expect(screen.getByText("No longer available")).toBeOnTheScreen();
});
