import { findCompoundEndingIndex, insertWordBreaks } from "./wordBreaks";

it.each([
  ["Wohnungseigentümergemeinschaft", "Wohnungs-eigentümer-gemeinschaft"],
  ["Die Wohnungsrenovierung, 3. OG", "Die Wohnungs-renovierung, 3. OG"],
  ["Einfamilienhausbauprojekt", "Einfamilien-hausbauprojekt"],
])("puts soft hyphens between the parts of %s", (text, expected) => {
  expect(insertWordBreaks(text)).toBe(expected.replaceAll("-", "\u00ad"));
});

it("lets an e-mail address break before its punctuation, without a hyphen", () => {
  expect(insertWordBreaks("An a.weber@hausverwaltung.example.")).toBe(
    "An a\u200b.weber\u200b@hausverwaltung\u200b.example.",
  );
});

it.each(["Badsanierung", "anna@example.de", "DE02120300000000202051"])(
  "leaves %s unchanged",
  (text) => {
    expect(insertWordBreaks(text)).toBe(text);
  },
);

it.each([
  ["Treppenhaussanierung", 11],
  ["Schweißgerät", 7],
  ["Dachausbau", 4],
  ["Treppenhausflur", undefined],
  ["Traum", undefined],
])("finds the last part of %s at index %s", (word, expectedIndex) => {
  expect(findCompoundEndingIndex(word)).toBe(expectedIndex);
});
