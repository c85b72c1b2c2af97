import { ConnectionError } from "./apiErrors";
import { geocodeAddress } from "./geocodingService";
import { buildProject } from "../test/factories";

jest.useFakeTimers();

it("gives up after three seconds without a response", async () => {
  const unresponsiveApi = { sendRequest: () => new Promise(() => {}) };

  const result = geocodeAddress(unresponsiveApi, buildProject());
  jest.advanceTimersByTime(3_000);

  await expect(result).rejects.toBeInstanceOf(ConnectionError);
});
