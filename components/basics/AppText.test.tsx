import { screen } from "@testing-library/react-native";

import { AppText } from "./AppText";
import { renderScreen } from "../../test/renderScreen";

const COMPOUND = "Wohnungsrenovierung";

async function renderCompound(props = {}) {
  await renderScreen(() => <AppText {...props}>{COMPOUND}</AppText>);
  return screen.getByText(/^Wohnungs/);
}

it("lets a long compound break between its parts", async () => {
  expect(await renderCompound()).toHaveTextContent("Wohnungs\u00adrenovierung");
});

it("gives a screen reader the word without soft hyphens", async () => {
  expect(await renderCompound()).toHaveAccessibleName(COMPOUND);
});

it("turns on Android's hyphenation for a long word", async () => {
  expect(await renderCompound()).toHaveProp("android_hyphenationFrequency", "normal");
});

it.each([
  ["can be copied", { selectable: true }],
  ["has one line", { numberOfLines: 1 }],
])("inserts nothing into a text that %s", async (_name, props) => {
  expect(await renderCompound(props)).toHaveTextContent(COMPOUND);
});
