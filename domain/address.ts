import type { Project } from "../types/records";

export const ADDRESS_FIELD_NAMES = ["address", "postalCode", "city", "countryCode"] as const;

export type Address = Pick<Project, (typeof ADDRESS_FIELD_NAMES)[number]>;

export function pickAddress({ address, postalCode, city, countryCode }: Address): Address {
  return { address, postalCode, city, countryCode };
}

/** "60325 Frankfurt". */
export function formatLocality({ postalCode, city }: Address): string {
  return `${postalCode} ${city}`.trim();
}

/** "Lindenstraße 14, Frankfurt". */
export function formatShortAddress({ address, city }: Address): string {
  return [address, city].filter(Boolean).join(", ");
}

/** "Lindenstraße 14, 60325 Frankfurt". */
export function formatAddress(address: Address): string {
  return [address.address, formatLocality(address)].filter(Boolean).join(", ");
}

/** Returns the fields that the server clears when `changes` move an address. */
export function clearOutdatedCoordinates(
  address: Address,
  changes: Partial<Address>,
): { lat?: null; lng?: null } {
  const hasMoved = ADDRESS_FIELD_NAMES.some(
    (name) => (changes[name] ?? address[name]) !== address[name],
  );
  return hasMoved ? { lat: null, lng: null } : {};
}
