import type { Project } from "../types/records";

export type Address = Pick<Project, "address" | "postalCode" | "city" | "countryCode">;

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
