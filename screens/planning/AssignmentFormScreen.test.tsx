import { screen } from "@testing-library/react-native";

import { AssignmentFormScreen } from "./AssignmentFormScreen";
import { buildProject, MEMBER_ID } from "../../test/factories";
import { fillFields, pressButton, pressControl } from "../../test/interactions";
import { MONDAY, TUESDAY } from "../../test/planningFactories";
import { renderScreen } from "../../test/renderScreen";

const project = buildProject();

function renderForm(params) {
  return renderScreen(AssignmentFormScreen, {
    params: { projectId: project.id, date: MONDAY, ...params },
    records: { projects: [project] },
  });
}

it("plans several days with a note in one request", async () => {
  const phone = await renderForm({ memberId: MEMBER_ID });

  await pressControl("checkbox", "Tuesday, 12 January");
  await fillFields({ Note: "From 7:00" });
  await pressButton("Save");

  const created = [MONDAY, TUESDAY].map((date) => ({
    date,
    memberId: MEMBER_ID,
    note: "From 7:00",
  }));
  expect(phone.state.writeQueue.writes).toMatchObject([{ request: { body: { created } } }]);
});

it("reserves material with a decimal comma", async () => {
  const phone = await renderForm({ kind: "material" });

  await fillFields({ Name: "Grout" });
  await fillFields({ "Quantity (optional)": "2,5" });
  await pressButton("Save");

  const [reservation] = phone.state.writeQueue.writes[0].request.body.created;
  expect([reservation.materialName, Number(reservation.qty)]).toEqual(["Grout", 2.5]);
});

it("requires a day", async () => {
  await renderForm({ memberId: MEMBER_ID });

  await pressControl("checkbox", "Monday, 11 January");
  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent("Choose at least one.");
});
