import { act, renderAsync, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { RecyclingList } from "./RecyclingList";

/** Taller than the rows that `test/setup.ts` measures. */
const RESIZE_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 100 } } };

const handleCommit = jest.fn();

function buildList(names: string[]) {
  return (
    <RecyclingList
      data={names}
      keyExtractor={(name) => name}
      renderItem={({ item }) => <Text>{item}</Text>}
      onCommitLayoutEffect={handleCommit}
    />
  );
}

function getCellLayoutHandler(name: string) {
  let element = screen.getByText(name);
  while (!element.props.onLayout) {
    element = element.parent;
  }
  return element.props.onLayout;
}

it.each([
  ["was removed", ["Hall"]],
  ["moved up", ["Kitchen"]],
  ["was removed with all others", []],
])("ignores a late layout event of a last row that %s", async (_name, remainingNames) => {
  await renderAsync(buildList(["Hall", "Kitchen"]));
  const handleLayout = getCellLayoutHandler("Kitchen");

  await screen.rerenderAsync(buildList(remainingNames));

  expect(() => handleLayout(RESIZE_EVENT)).not.toThrow();
});

it("lays out its rows again when one changes its height", async () => {
  await renderAsync(buildList(["Hall", "Kitchen"]));
  handleCommit.mockClear();

  await act(async () => getCellLayoutHandler("Kitchen")(RESIZE_EVENT));

  expect(handleCommit).toHaveBeenCalled();
});
