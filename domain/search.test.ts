import { buildSearchText, createSearchMatcher } from "./search";

it.each([
  ["muller", "Müller"],
  ["mueller", "Müller"],
  ["MÜLLER", "Mueller"],
  ["strasse", "Straße"],
  ["sahin", "Şahin"],
  ["frankfurt weber", "Weber, Frankfurt"],
])("%s finds %s", (query, text) => {
  expect(createSearchMatcher(query)(buildSearchText([text]))).toBe(true);
});

it("requires every word of the query", () => {
  expect(createSearchMatcher("weber offenbach")(buildSearchText(["Weber", "Frankfurt"]))).toBe(
    false,
  );
});
