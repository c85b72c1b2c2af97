import { buildMailUrl, buildPhoneUrl } from "./contacts";

it.each([
  ["069 / 90009-214", "tel:06990009214"],
  ["+49 (0)69 90009 214", "tel:+496990009214"],
  ["(069) 90009 214", "tel:06990009214"],
])("dials %s as %s", (phoneNumber, expected) => {
  expect(buildPhoneUrl(phoneNumber)).toBe(expected);
});

it("keeps header syntax in an e-mail address as text", () => {
  expect(buildMailUrl("a@b.example?bcc=c")).toBe("mailto:a@b.example%3Fbcc%3Dc");
});
