const IBAN_PATTERN = /^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/;
/** The server also knows the lengths and formats of all other countries. */
const LENGTHS_BY_COUNTRY: Record<string, number> = { AT: 20, CH: 21, DE: 22 };

/** Checks an IBAN without separators against its length and its ISO 7064 check digits. */
export function isValidIban(iban: string): boolean {
  const expectedLength = LENGTHS_BY_COUNTRY[iban.slice(0, 2)] ?? iban.length;
  if (!IBAN_PATTERN.test(iban) || iban.length !== expectedLength) {
    return false;
  }
  const rearranged = iban.slice(4) + iban.slice(0, 4);
  const digits = rearranged.replace(/[A-Z]/g, (letter) => String(Number.parseInt(letter, 36)));
  return [...digits].reduce((remainder, digit) => (remainder * 10 + Number(digit)) % 97, 0) === 1;
}

/** "DE02 1203 0000 0000 2020 51". */
export function formatIban(iban: string): string {
  return iban.replace(/.{4}(?=.)/g, "$& ");
}
