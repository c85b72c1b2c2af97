import { catchFormulaError } from "./formula";
import { calculateQuantity, formatArithmetic, listRecentItemIds } from "./measurements";
import { buildMeasurement } from "../test/measuringFactories";
import quantityVectors from "../test/vectors/quantities.json";
import errorVectors from "../test/vectors/quantityErrors.json";

it.each(quantityVectors)("calculates the quantity: $name", ({ quantity, ...input }) => {
  expect(calculateQuantity(buildMeasurement(input))).toBe(quantity);
});

it.each(errorVectors)("rejects the input: $name", ({ reason, token, ...input }) => {
  const result = catchFormulaError(() => calculateQuantity(buildMeasurement(input)));

  expect([result.reason, result.token]).toEqual([reason, token]);
});

it("prints only the openings that are deducted", () => {
  const deductions = [
    { label: "Door", width: 1, height: 2, count: 1 },
    { label: "Window", width: 1.5, height: 2, count: 2 },
  ];
  const measurement = buildMeasurement({ deductions, deductionThreshold: "2.500" });

  expect(formatArithmetic(measurement, String)).toBe("2 × (3 + 3) × 2.5 − 2 × 1.5 × 2");
});

it("lists each measured item once, the latest first", () => {
  const measurements = ["walls", "floor", null, "walls"].map((itemId, index) =>
    buildMeasurement({ itemId, createdAt: `2027-01-1${index}T08:00:00Z` }),
  );

  expect(listRecentItemIds(measurements)).toEqual(["walls", "floor"]);
});
