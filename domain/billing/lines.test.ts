import { hasChangedSource, mergeLines, refreshLines, reviseLine } from "./lines";
import {
  buildContext,
  buildMeasurement,
  buildProjectRecord,
  buildSourcedLines,
  buildTimeEntry,
  ROOM,
  TILING,
} from "../../test/billingFactories";

const measurement = buildMeasurement();
const [measuredLine] = buildSourcedLines({ measurements: [measurement] });
const indexMeasurements = (...measurements) => buildContext({ measurements }).sources;

describe("lines from sources", () => {
  it("sums the measurements of one item in one line", () => {
    const lines = buildSourcedLines({
      measurements: [measurement, buildMeasurement({ quantity: "5.300" })],
    });

    expect(lines).toMatchObject([{ name: "Lay floor tiles", qty: "20.000", total: "650.00" }]);
  });

  it("takes no price that is meant for another unit", () => {
    const lines = buildSourcedLines({ measurements: [buildMeasurement({ unit: "m" })] });

    expect(lines).toMatchObject([{ unitPrice: "0.00" }]);
  });

  it("bills usage at each price that it was logged with", () => {
    const usage = { itemId: TILING.id, kind: "material", date: "2027-01-11", qty: "1", unit: "m2" };
    const usages = ["30.00", "31.00"].map((unitPrice) =>
      buildProjectRecord({ ...usage, unitPrice }),
    );

    expect(buildSourcedLines({ usages })).toMatchObject([{ total: "30.00" }, { total: "31.00" }]);
  });

  it("bills the printed hours at the company's rate", () => {
    const lines = buildSourcedLines({ timeEntries: [buildTimeEntry()] });

    expect(lines).toMatchObject([{ name: "Labour", qty: "0.833", total: "83.30" }]);
  });

  it("rounds hours once, after adding the minutes", () => {
    const timeEntries = [buildTimeEntry(), buildTimeEntry(), buildTimeEntry()];

    expect(buildSourcedLines({ timeEntries })).toMatchObject([{ qty: "2.500" }]);
  });

  it("leaves out a running timer", () => {
    expect(buildSourcedLines({ timeEntries: [buildTimeEntry({ end: null })] })).toEqual([]);
  });

  it("quotes an estimate as a lump sum", () => {
    const entry = buildProjectRecord({ nodeId: ROOM.id, notes: "Damp wall", estimate: "480.00" });

    expect(buildSourcedLines({ surveyEntries: [entry] })).toMatchObject([
      { name: "Bathroom", description: "Damp wall", qty: "1.000", total: "480.00" },
    ]);
  });

  it("adds a later measurement to its line at the negotiated price", () => {
    const laterMeasurement = buildMeasurement({ quantity: "5.300" });

    const lines = mergeLines(
      [reviseLine(measuredLine, { unitPrice: "30.00" })],
      buildSourcedLines({ measurements: [laterMeasurement] }),
      indexMeasurements(measurement, laterMeasurement),
    );

    expect(lines).toMatchObject([{ qty: "20.000", total: "600.00" }]);
  });
});

describe("changed sources", () => {
  it("does not take an edited line quantity for a changed source", () => {
    const line = reviseLine(measuredLine, { qty: "15.000" });

    expect(hasChangedSource(line, indexMeasurements(measurement))).toBe(false);
  });

  it("takes over a changed quantity", () => {
    const index = indexMeasurements({ ...measurement, quantity: "16.000" });

    expect(refreshLines([measuredLine], index)).toMatchObject([{ qty: "16.000", total: "520.00" }]);
  });

  it("removes a line whose only source was deleted", () => {
    expect(refreshLines([measuredLine], indexMeasurements())).toEqual([]);
  });
});
