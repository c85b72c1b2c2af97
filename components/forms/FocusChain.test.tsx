import { fireEvent, render, screen } from "@testing-library/react-native";
import { useRef } from "react";
import { TextInput } from "react-native";

import { FocusChain, useFocusChain } from "./FocusChain";

const focusRow = jest.fn();

/** Jest's `TextInput` has no document position, so the chain gets a stub that has one. */
function Field({ rowIndex }) {
  const inputRef = useRef({
    rowIndex,
    focus: () => focusRow(rowIndex),
    compareDocumentPosition: (other) => (other.rowIndex > rowIndex ? 4 : 2),
  });
  return <TextInput aria-label={`Row ${rowIndex}`} onSubmitEditing={useFocusChain(inputRef)} />;
}

function Form({ rowIndexes }) {
  return (
    <FocusChain>
      {rowIndexes.map((rowIndex) => (
        <Field key={rowIndex} rowIndex={rowIndex} />
      ))}
    </FocusChain>
  );
}

it("moves to the following field even if that was mounted last", () => {
  render(<Form rowIndexes={[0, 2]} />);
  screen.rerender(<Form rowIndexes={[0, 1, 2]} />);

  fireEvent(screen.getByLabelText("Row 0"), "submitEditing");

  expect(focusRow.mock.calls).toEqual([[1]]);
});
