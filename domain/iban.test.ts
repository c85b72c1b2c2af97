import { formatIban, isValidIban } from "./iban";
import vectors from "../test/vectors/iban.json";

it.each(vectors)("finds validity $isValid for $iban", ({ iban, isValid }) => {
  expect(isValidIban(iban)).toBe(isValid);
});

it("formats an IBAN in groups of four", () => {
  expect(formatIban("AT611904300234573201")).toBe("AT61 1904 3002 3457 3201");
});
