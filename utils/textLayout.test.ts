import fastCheck from "fast-check";

import { measureText, wrapText } from "./textLayout";

const FONT = { size: 10, isBold: false };
const anyText = fastCheck.string({ unit: "grapheme", maxLength: 300, size: "max" });

it("breaks between words", () => {
  expect(wrapText("Putz an der Decke", 60, FONT)).toEqual(["Putz an der", "Decke"]);
});

it("keeps line breaks and empty lines", () => {
  expect(wrapText("Riss\n\nSchimmel", 600, FONT)).toEqual(["Riss", "", "Schimmel"]);
});

it("breaks inside a word that is wider than a line", () => {
  expect(wrapText("a".repeat(25), 60, FONT).map((line) => line.length)).toEqual([10, 10, 5]);
});

it("never exceeds the width", () => {
  fastCheck.assert(
    fastCheck.property(anyText, (text) => {
      const widths = wrapText(text, 80, FONT).map((line) => measureText(line, FONT));
      expect(Math.max(...widths)).toBeLessThan(80.001);
    }),
  );
});

it("loses nothing but white space", () => {
  fastCheck.assert(
    fastCheck.property(anyText, (text) => {
      expect(wrapText(text, 80, FONT).join("").replace(/\s/g, "")).toBe(text.replace(/\s/g, ""));
    }),
  );
});
