import { secretStorage } from "./secretStorage";
import { PREFERENCES_KEY } from "../storage/keys";

const mockKeychain = new Map();

// Only the native module is replaced, so the library's own checks of keys and values run.
jest.mock("expo-secure-store/build/ExpoSecureStore", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after first unlock, this device only",
  getValueWithKeyAsync: async (key) => mockKeychain.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value, key, options) => mockKeychain.set(key, { value, ...options }),
  deleteValueWithKeyAsync: async (key) => mockKeychain.delete(key),
}));

beforeEach(() => secretStorage.writeSecret(PREFERENCES_KEY, "{}"));

it("reads a written secret", async () => {
  expect(await secretStorage.readSecret(PREFERENCES_KEY)).toBe("{}");
});

it("reads null after a deletion", async () => {
  await secretStorage.deleteSecret(PREFERENCES_KEY);

  expect(await secretStorage.readSecret(PREFERENCES_KEY)).toBeNull();
});

it("keeps a secret readable in the background and bound to the device", () => {
  const { keychainAccessible } = mockKeychain.get(PREFERENCES_KEY);

  expect(keychainAccessible).toBe("after first unlock, this device only");
});
