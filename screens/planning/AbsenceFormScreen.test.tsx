import { fireEventAsync, screen } from "@testing-library/react-native";

import { AbsenceFormScreen } from "./AbsenceFormScreen";
import { MEMBER_ID } from "../../test/factories";
import { buildAbsence } from "../../test/planningFactories";
import { renderScreen } from "../../test/renderScreen";

it("sends only the changed reason of an absence", async () => {
  const absence = buildAbsence({ memberId: MEMBER_ID });
  const phone = await renderScreen(AbsenceFormScreen, {
    params: { recordId: absence.id },
    records: { absences: [absence] },
  });

  await fireEventAsync.press(screen.getByRole("radio", { name: "Sick" }));
  await fireEventAsync.press(screen.getByRole("button", { name: "Save" }));

  expect(phone.state.writeQueue.writes.map(({ request }) => request)).toEqual([
    { method: "PATCH", path: `/absences/${absence.id}`, body: { kind: "sick" } },
  ]);
});
