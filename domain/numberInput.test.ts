import { parseAmount, parseQuantity } from "./numberInput";

it.each([
  ["15,38", "15.38"],
  ["15.38", "15.38"],
  ["1.234,56", "1234.56"],
  ["1,234.56", "1234.56"],
  ["1 234,56 €", "1234.56"],
  ["1.234.567", "1234567.00"],
  ["12,-", "12.00"],
  ["0,035", "0.035"],
  ["−5", "-5.00"],
])("reads the amount %s as %s", (text, expected) => {
  expect(parseAmount(text, 5)).toEqual({ value: expected });
});

it.each([
  ["1.234", "ambiguous"],
  ["1,234", "ambiguous"],
  ["1,2,3", "invalid"],
  ["1e3", "invalid"],
  ["0,001", "tooPrecise"],
  ["1000000000", "tooLarge"],
])("refuses the amount %s as %s", (text, error) => {
  expect(parseAmount(text, 2)).toEqual({ error });
});

it.each([
  ["4,2", "4.200"],
  ["1.234", "1.234"],
  [",5", "0.500"],
  ["4,", "4.000"],
])("reads the quantity %s as %s", (text, expected) => {
  expect(parseQuantity(text)).toEqual({ value: expected });
});
