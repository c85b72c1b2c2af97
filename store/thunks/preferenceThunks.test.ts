import { restorePreferences, savePreferences } from "./preferenceThunks";
import { startTestPhone } from "../../test/testPhone";

async function restartWithPreferences(preferences) {
  const phone = await startTestPhone();
  await phone.store.dispatch(savePreferences(preferences));
  phone.device.crashReporting.setEnabled.mockClear();
  await phone.restartApp();
  await phone.store.dispatch(restorePreferences());
  return phone;
}

it("restores saved preferences after a restart", async () => {
  const phone = await restartWithPreferences({ language: "de", isAppLockEnabled: true });

  expect(phone.state.preferences).toMatchObject({ language: "de", isAppLockEnabled: true });
});

it.each([true, false])("starts the crash reporter with isEnabled=%s", async (isEnabled) => {
  const phone = await restartWithPreferences({ isCrashReportingEnabled: isEnabled });

  expect(phone.device.crashReporting.setEnabled.mock.calls).toEqual([[isEnabled]]);
});
