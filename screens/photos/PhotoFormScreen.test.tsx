import { fireEventAsync, screen } from "@testing-library/react-native";

import { PhotoFormScreen } from "./PhotoFormScreen";
import { buildProject } from "../../test/factories";
import { buildPhoto } from "../../test/mediaFactories";
import { renderScreen } from "../../test/renderScreen";

it("sends a changed note without the unchanged room", async () => {
  const project = buildProject();
  const photo = buildPhoto(project);
  const phone = await renderScreen(PhotoFormScreen, {
    params: { projectId: project.id, recordId: photo.id },
    records: { projects: [project], photos: [photo] },
  });

  await fireEventAsync.changeText(screen.getByLabelText("Note"), "Damp");
  await fireEventAsync.press(screen.getByRole("button", { name: "Save" }));

  expect(phone.state.writeQueue.writes.map(({ request }) => request.body)).toEqual([
    { note: "Damp" },
  ]);
});
