import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";

import { biometrics } from "./biometrics";

jest.mock("expo-local-authentication", () => ({
  ...jest.requireActual("expo-local-authentication"),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

it.each([
  ["NONE", false],
  ["SECRET", true],
  ["BIOMETRIC_STRONG", true],
])("at security level %s has availability %s", async (levelName, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel[levelName]);

  expect(await biometrics.checkAvailability()).toBe(expected);
});

it.each([
  [{ success: true }, true],
  [{ success: false, error: "user_cancel" }, false],
])("resolves the result %j to %s", async (result, expected) => {
  jest.mocked(authenticateAsync).mockResolvedValue(result);

  expect(await biometrics.authenticateUser("Unlock")).toBe(expected);
});
