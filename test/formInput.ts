import { fireEventAsync, screen } from "@testing-library/react-native";

export async function fillFields(valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await fireEventAsync.changeText(screen.getByLabelText(label), value);
  }
}

/** Presses the last match, so that a sheet or a dialog wins over the screen below it. */
export function pressButton(name: string | RegExp) {
  return fireEventAsync.press(screen.getAllByRole("button", { name }).at(-1));
}
