import { renderMeasurementSheet } from "./measurementSheet";
import { buildItemSections } from "../domain/measurementSections";
import { buildCompany } from "../test/factories";
import { buildMeasurement, buildNode, SITE } from "../test/measuringFactories";
import { createFormatter } from "../utils/formatter";

const DOOR = { label: "Door", width: 1.25, height: 2, count: 1 };

/** Returns the sheet's text without its markup. */
function renderText(measurements) {
  const sheet = {
    header: { company: buildCompany(), logoDataUri: null, project: SITE, customerName: "Weber" },
    sections: buildItemSections(measurements, [buildNode({ id: "bathroom" })], {}),
    date: "2027-01-12",
    authorNames: ["Jonas Keller"],
  };
  const markup = renderMeasurementSheet(sheet, createFormatter("en", "Europe/Berlin"));
  return markup.replace(/(<[^>]*>|\s)+/g, " ");
}

it("prints the gross area, each deduction and the total", () => {
  const text = renderText([buildMeasurement({ deductions: [DOOR], quantity: "27.500" })]);

  expect(text).toContain(
    "1.1 Bathroom 2 × (3 + 3) × 2.5 30.000 m² 1.1 Door 1.25 × 2 −2.500 m² Total of item 1 27.500 m²",
  );
});

it("explains an opening that is not deducted", () => {
  const text = renderText([buildMeasurement({ deductions: [DOOR], deductionThreshold: "2.500" })]);

  expect(text).toContain("Door 1.25 × 2 (each ≤ 2.5 m²) not deducted");
});

it("sums an item separately for each unit", () => {
  const text = renderText([
    buildMeasurement(),
    buildMeasurement(),
    buildMeasurement({ unit: "m3" }),
  ]);

  expect(text).toContain("1 Walls 60.000 m² 2 Walls 30.000 m³");
});

it("prints markup in a name literally", () => {
  expect(renderText([buildMeasurement({ freeName: "<b>A & B</b>" })])).toContain(
    "&lt;b&gt;A &amp; B&lt;/b&gt;",
  );
});
