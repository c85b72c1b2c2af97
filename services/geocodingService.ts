import type { ApiClient } from "./apiClient";
import { ConnectionError } from "./apiErrors";
import { type Address, formatAddress } from "../domain/address";
import type { Schemas } from "../types/records";

/** The user is waiting, and the maps app can search without the result. */
const GEOCODING_TIMEOUT_MS = 3_000;

/** Rejects with the code `address_not_found`, or with a `ConnectionError` after the timeout. */
export function geocodeAddress(
  api: ApiClient,
  address: Address,
): Promise<Schemas["GeocodeResult"]> {
  const query = { address: formatAddress(address), countryCode: address.countryCode };
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new ConnectionError(`geocoding exceeded timeoutMs=${GEOCODING_TIMEOUT_MS}`)),
      GEOCODING_TIMEOUT_MS,
    );
    void api
      .sendRequest<Schemas["GeocodeResult"]>({ method: "GET", path: "/geocode", query })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
