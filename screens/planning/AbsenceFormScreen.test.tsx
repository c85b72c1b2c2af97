import { act, screen } from "@testing-library/react-native";

import { AbsenceFormScreen } from "./AbsenceFormScreen";
import { MEMBER_ID } from "../../test/factories";
import { listQueuedRequests, pressButton, pressControl } from "../../test/interactions";
import { buildAbsence } from "../../test/planningFactories";
import { renderScreen } from "../../test/renderScreen";

it("sends only the changed reason of an absence", async () => {
  const absence = buildAbsence({ memberId: MEMBER_ID });
  const phone = await renderScreen(AbsenceFormScreen, {
    params: { recordId: absence.id },
    records: { absences: [absence] },
  });

  await pressControl("radio", "Sick");
  await pressButton("Save");

  expect(listQueuedRequests(phone)).toEqual([
    { method: "PATCH", path: `/absences/${absence.id}`, body: { kind: "sick" } },
  ]);
});

it("moves the last day when the first day passes it", async () => {
  const phone = await renderScreen(AbsenceFormScreen, { params: { date: "2027-01-11" } });

  await pressButton(/^First day: /);
  const [{ onConfirm }] = phone.device.DatePicker.mock.lastCall;
  await act(async () => onConfirm(new Date("2027-03-01T12:00")));

  expect(screen.getByRole("button", { name: "Last day: 1 Mar 2027" })).toBeOnTheScreen();
});
