import fc from "fast-check";

import { calculateMetrics } from "./geometry";
import { buildLabel, buildProjectLabels } from "./labels";

const SMALL_PHONE = calculateMetrics(360, 1).labelSpace;
const TABLET = calculateMetrics(1024, 1).labelSpace;

function joinLines({ name, detail }) {
  return `${name}\n${detail}`.trim().replaceAll("\n", "/");
}

/** Each project is written as "name" or "name|context". */
function listLabels(projects, space = SMALL_PHONE) {
  const sources = projects.map((project, index) => {
    const [name, context = ""] = project.split("|");
    return { id: String(index), name, context };
  });
  const labels = buildProjectLabels(sources, space);
  return sources.map(({ id }) => joinLines(labels.get(id)));
}

it.each([
  ["the whole name and the customer", ["Dachausbau|Familie Weber"], ["Dach-/ausbau/Weber"]],
  ["the name alone if it has the customer", ["Küche Weber|Weber"], ["Küche/Weber"]],
  [
    "a later word of the name",
    ["Badsanierung Familie Weber", "Badsanierung Schmidt"],
    ["Bad-/sanierung/Weber", "Bad-/sanierung/Schmidt"],
  ],
  ["the site", ["Bad|Weber Hafenstraße 3", "Bad|Weber Hafenstraße 5"], ["Bad/3", "Bad/5"]],
  [
    "the end of a compound",
    ["Fassadenputz", "Fassadendämmung"],
    ["Fassaden-/putz", "Fassaden-/dämmung"],
  ],
  [
    "two words where one is not enough",
    ["Dachausbau A links", "Dachausbau A rechts", "Dachausbau B links", "Dachausbau B rechts"],
    [
      "Dach-/ausbau/A links",
      "Dach-/ausbau/A rechts",
      "Dach-/ausbau/B links",
      "Dach-/ausbau/B rechts",
    ],
  ],
  [
    "two lines where two words do not fit into one",
    ["Bad|Weber vorne", "Bad|Weber hinten", "Bad|Schmidt vorne", "Bad|Schmidt hinten"],
    ["Bad/Weber/vorne", "Bad/Weber/hinten", "Bad/Schmidt/vorne", "Bad/Schmidt/hinten"],
  ],
  [
    "a number when all else is equal",
    ["Bad|Weber", "Bad|Weber", "Bad|Roth", "Bad|Roth"],
    ["Bad/#1", "Bad/#2", "Bad/#3", "Bad/#4"],
  ],
])("identifies projects by %s", (_name, projects, expectedLabels) => {
  expect(listLabels(projects)).toEqual(expectedLabels);
});

it("does not hyphenate where a tablet has the room", () => {
  expect(listLabels(["Treppenhaus streichen|Mainblick"], TABLET)).toEqual([
    "Treppenhaus/streichen/Mainblick",
  ]);
});

it("does not shrink the font to fit a further word into a line", () => {
  expect(joinLines(buildLabel("Hubarbeitsbühne 12 m", "", TABLET))).toBe("Hubarbeitsbühne/12 m");
});

it("never gives two projects the same label", () => {
  const word = fc.constantFrom("Bad", "Badsanierung", "Badsanitär", "EG", "Weber", "und", "👍");
  const name = fc.array(word, { minLength: 1, maxLength: 4 }).map((words) => words.join(" "));

  fc.assert(
    fc.property(fc.array(name), (names) => {
      expect(new Set(listLabels(names)).size).toBe(names.length);
    }),
  );
});

it.each([
  ["Gerüst", "", "Gerüst"],
  ["Fliesenschneider", "", "Fliesen-/schneider"],
  ["Kompressor", "", "Kompres-/sor"],
  ["Airless-Gerät", "", "Airless-/Gerät"],
  ["Big tile cutter", "", "Big tile/cutter"],
  ["Fugenmörtel grau", "25 kg", "Fugen-/mörtel/25 kg"],
  ["Hubarbeitsbühne 12 m", "", "Hubarbei…/bühne/12 m"],
])("breaks the reservation %s with the detail '%s' into %s", (name, detail, expectedLabel) => {
  expect(joinLines(buildLabel(name, detail, SMALL_PHONE))).toBe(expectedLabel);
});

it("shrinks the font before it breaks a word", () => {
  expect(buildLabel("Abwesend", "", SMALL_PHONE)).toMatchObject({ name: "Abwesend", fontSize: 10 });
});
