import { fireEventAsync, screen } from "@testing-library/react-native";

import { AssignmentFormScreen } from "./AssignmentFormScreen";
import { buildProject, MEMBER_ID } from "../../test/factories";
import { MONDAY, TUESDAY } from "../../test/planningFactories";
import { renderScreen } from "../../test/renderScreen";

const project = buildProject();

function renderForm(params) {
  return renderScreen(AssignmentFormScreen, {
    params: { projectId: project.id, date: MONDAY, ...params },
    records: { projects: [project] },
  });
}

function pressSave() {
  return fireEventAsync.press(screen.getByRole("button", { name: "Save" }));
}

it("plans several days with a note in one request", async () => {
  const phone = await renderForm({ memberId: MEMBER_ID });

  await fireEventAsync.press(screen.getByRole("checkbox", { name: "Tuesday, 12 January" }));
  await fireEventAsync.changeText(screen.getByLabelText("Note"), "From 7:00");
  await pressSave();

  const created = [MONDAY, TUESDAY].map((date) => ({
    date,
    memberId: MEMBER_ID,
    note: "From 7:00",
  }));
  expect(phone.state.writeQueue.writes).toMatchObject([{ request: { body: { created } } }]);
});

it("reserves material with a decimal comma", async () => {
  const phone = await renderForm({ kind: "material" });

  await fireEventAsync.changeText(screen.getByLabelText("Name"), "Grout");
  await fireEventAsync.changeText(screen.getByLabelText("Quantity (optional)"), "2,5");
  await pressSave();

  const [reservation] = phone.state.writeQueue.writes[0].request.body.created;
  expect([reservation.materialName, Number(reservation.qty)]).toEqual(["Grout", 2.5]);
});

it("requires a day", async () => {
  await renderForm({ memberId: MEMBER_ID });

  await fireEventAsync.press(screen.getByRole("checkbox", { name: "Monday, 11 January" }));
  await pressSave();

  expect(screen.getByRole("alert")).toHaveTextContent("Choose at least one.");
});
