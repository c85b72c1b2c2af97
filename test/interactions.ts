/** What a user does on a rendered screen. Controls are found by role and accessible name. */
import { fireEventAsync, screen } from "@testing-library/react-native";

/** Presses the last match, so that a sheet or a dialog wins over the screen below it. */
export async function pressControl(role, name) {
  await fireEventAsync.press(screen.getAllByRole(role, { name }).pop());
}

export function pressButton(name) {
  return pressControl("button", name);
}

export async function fillFields(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await fireEventAsync.changeText(screen.getByLabelText(label), value);
  }
}

export function listQueuedRequests(phone) {
  return phone.state.writeQueue.writes.map(({ request }) => request);
}
