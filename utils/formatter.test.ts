import { createFormatter } from "./formatter";

const english = createFormatter("en", "Europe/Berlin");
const german = createFormatter("de", "Europe/Berlin");

it.each([
  ["formatMoney", ["1234.50"], "€1,234.50", "1.234,50\u00a0€"],
  ["formatQuantity", ["14.700", "m2"], "14.700 m²", "14,700 m²"],
  ["formatQuantity", ["2.000", "pc"], "2 pc", "2 Stk."],
  ["formatInput", ["1234.500", 2], "1234.50", "1234,50"],
  ["formatPriceInput", ["1.234"], "1.2340", "1,2340"],
  ["formatDate", ["2027-01-12", "weekdayShort"], "Tue, 12 Jan", "Di, 12. Jan."],
  ["formatDateRange", ["2027-01-11", "2027-01-22"], "11–22 Jan", "11.–22. Jan."],
  ["formatTime", ["2027-01-12T06:32:00Z"], "07:32", "07:32"],
  ["formatDuration", [485], "8:05 h", "8:05 h"],
  ["formatFileSize", [1_572_864], "1.5 MB", "1,5 MB"],
])(
  "%s(%j) gives %s in English and %s in German",
  (name, values, expectedEnglish, expectedGerman) => {
    expect([english[name](...values), german[name](...values)]).toEqual([
      expectedEnglish,
      expectedGerman,
    ]);
  },
);
