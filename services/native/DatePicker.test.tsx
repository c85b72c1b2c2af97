import { render } from "@testing-library/react-native";
import DateTimePickerModal from "react-native-modal-datetime-picker";

import { DatePicker } from "./DatePicker";

jest.mock("react-native-modal-datetime-picker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
}));

it("opens the system picker at the given time with a 24-hour clock", () => {
  const value = new Date(2027, 0, 12, 15, 30);

  render(
    <DatePicker mode="time" label="End" value={value} onConfirm={jest.fn()} onCancel={jest.fn()} />,
  );

  expect(DateTimePickerModal.mock.lastCall[0]).toMatchObject({
    isVisible: true,
    mode: "time",
    date: value,
    is24Hour: true,
  });
});
