import { printToFileAsync } from "expo-print";

import { printing } from "./printing";

jest.mock("expo-print", () => ({
  printToFileAsync: jest.fn(async () => ({ uri: "file:///cache/print.pdf", numberOfPages: 1 })),
}));

it("prints on A4 at a fixed text size", async () => {
  await printing.printToPdf("<p>Report</p>");

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: "<p>Report</p>",
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

it("returns the URI of the PDF", async () => {
  await expect(printing.printToPdf("")).resolves.toBe("file:///cache/print.pdf");
});
