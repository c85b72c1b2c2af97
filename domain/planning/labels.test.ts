import fc from "fast-check";

import { buildProjectLabels, buildReservationLabel } from "./labels";

const MAX_LENGTH = 8;

/** Each project is written as "name" or "name|context". */
function listLabels(projects) {
  const sources = projects.map((project, index) => {
    const [name, context = ""] = project.split("|");
    return { id: String(index), name, context };
  });
  const labels = buildProjectLabels(sources, MAX_LENGTH);
  return sources.map(({ id }) => labels.get(id).join("/"));
}

it.each([
  ["the customer after a single word", ["Dachausbau|Familie Weber"], ["Dachaus./Weber"]],
  [
    "a later word of the name",
    ["Badsanierung Familie Weber", "Badsanierung Schmidt"],
    ["Badsani./Weber", "Badsani./Schmidt"],
  ],
  ["the site", ["Bad|Weber Hafenstraße 3", "Bad|Weber Hafenstraße 5"], ["Bad/3", "Bad/5"]],
  [
    "the end of a compound",
    ["Fassadenputz", "Fassadendämmung"],
    ["Fassade./-putz", "Fassade./-dämmung"],
  ],
  [
    "two words where one is not enough",
    ["Wohnung EG links", "Wohnung EG rechts", "Wohnung DG links", "Wohnung DG rechts"],
    ["EG/links", "EG/rechts", "DG/links", "DG/rechts"],
  ],
  [
    "a number when all else is equal",
    ["Bad|Weber", "Bad|Weber", "Bad|Roth", "Bad|Roth"],
    ["Bad/#1", "Bad/#2", "Bad/#3", "Bad/#4"],
  ],
])("identifies projects by %s", (_name, projects, expectedLabels) => {
  expect(listLabels(projects)).toEqual(expectedLabels);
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
  ["Gerüst", ["Gerüst", ""]],
  ["Fliesenschneider", ["Fliesen-", "schneid."]],
  ["Bautrockner", ["Bau-", "trockner"]],
  ["Airless-Gerät", ["Airless", "Gerät"]],
  ["Tile cutter", ["Tile", "cutter"]],
])("breaks the reservation %s into %j", (name, expectedLabel) => {
  expect(buildReservationLabel(name, MAX_LENGTH)).toEqual(expectedLabel);
});
