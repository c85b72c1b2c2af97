import { act, fireEventAsync, renderAsync, screen } from "@testing-library/react-native";
import { useState } from "react";
import { AppState, TextInput } from "react-native";

import { AppLockGate } from "./AppLockGate";
import { AppProviders } from "../../navigation/AppProviders";
import { runExternalActivity } from "../../services/externalActivity";
import { savePreferences } from "../../store/thunks/preferenceThunks";
import { expireSession } from "../../store/thunks/sessionThunks";
import { startTestPhone } from "../../test/testPhone";

const appStateListeners = new Set();

beforeEach(() => {
  AppState.currentState = "active";
  jest.spyOn(AppState, "addEventListener").mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

async function emitAppStates(...appStates) {
  for (const appState of appStates) {
    await act(async () => appStateListeners.forEach((listener) => listener(appState)));
  }
}

function NoteField() {
  const [note, setNote] = useState("");
  return <TextInput aria-label="Note" value={note} onChangeText={setNote} />;
}

/** The first prompt ends with `isFirstPromptConfirmed`; all later ones are cancelled. */
async function renderGate({ isAppLockEnabled = true, isFirstPromptConfirmed = true } = {}) {
  const phone = await startTestPhone();
  await phone.store.dispatch(savePreferences({ isAppLockEnabled }));
  phone.device.biometrics.authenticateUser
    .mockResolvedValue(false)
    .mockResolvedValueOnce(isFirstPromptConfirmed);
  await renderAsync(
    <AppProviders runtime={phone.runtime}>
      <AppLockGate>
        <NoteField />
      </AppLockGate>
    </AppProviders>,
  );
  return phone;
}

function isContentVisible() {
  return screen.queryByLabelText("Note") !== null;
}

it("never prompts while the lock is off", async () => {
  const phone = await renderGate({ isAppLockEnabled: false });

  await emitAppStates("background", "active");

  expect(phone.device.biometrics.authenticateUser).not.toHaveBeenCalled();
});

it.each([true, false])(
  "after a first prompt with success=%s shows the content only on success",
  async (isConfirmed) => {
    await renderGate({ isFirstPromptConfirmed: isConfirmed });

    expect(isContentVisible()).toBe(isConfirmed);
  },
);

it("locks in the background", async () => {
  await renderGate();

  await emitAppStates("inactive", "background", "active");

  expect(isContentVisible()).toBe(false);
});

it("keeps typed text while it is locked", async () => {
  const phone = await renderGate();
  await fireEventAsync.changeText(screen.getByLabelText("Note"), "Grout missing");
  await emitAppStates("background", "active");
  phone.device.biometrics.authenticateUser.mockResolvedValue(true);

  await fireEventAsync.press(screen.getByRole("button", { name: "Unlock" }));

  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Grout missing");
});

it("stays unlocked when a picker moves the app to the background", async () => {
  await renderGate();

  await runExternalActivity(() => emitAppStates("background"));
  await emitAppStates("active");

  expect(isContentVisible()).toBe(true);
});

it("locks when the user returns to an open picker after an hour", async () => {
  await renderGate();
  await runExternalActivity(() => emitAppStates("background"));
  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + 3_600_000);

  await emitAppStates("active");
  clock.mockRestore();

  expect(isContentVisible()).toBe(false);
});

it("hides the content in the app switcher", async () => {
  await renderGate();

  await emitAppStates("inactive");

  expect(isContentVisible()).toBe(false);
});

it.each([
  [true, [[true]]],
  [false, []],
])("hides the thumbnail only for isAppLockEnabled=%s", async (isAppLockEnabled, expectedCalls) => {
  const phone = await renderGate({ isAppLockEnabled });

  expect(phone.device.appSwitcher.setThumbnailHidden.mock.calls).toEqual(expectedCalls);
});

it("shows the thumbnail again when the lock is turned off", async () => {
  const phone = await renderGate();

  await act(() => phone.store.dispatch(savePreferences({ isAppLockEnabled: false })));

  expect(phone.device.appSwitcher.setThumbnailHidden).toHaveBeenLastCalledWith(false);
});

it("stays unlocked after the app switcher", async () => {
  await renderGate();

  await emitAppStates("inactive", "active");

  expect(isContentVisible()).toBe(true);
});

it("does not prompt again when a cancelled prompt closes", async () => {
  const phone = await renderGate({ isFirstPromptConfirmed: false });

  await emitAppStates("inactive", "active");

  expect(phone.device.biometrics.authenticateUser).toHaveBeenCalledTimes(1);
});

it("unlocks and turns itself off on a device that lost its passcode", async () => {
  const phone = await renderGate();
  phone.device.biometrics.checkAvailability.mockResolvedValue(false);

  await emitAppStates("background", "active");

  expect(isContentVisible()).toBe(true);
  expect(phone.state.preferences.isAppLockEnabled).toBe(false);
});

it("unlocks for signing in when the session ends", async () => {
  const phone = await renderGate({ isFirstPromptConfirmed: false });

  await act(() => phone.store.dispatch(expireSession()));

  expect(isContentVisible()).toBe(true);
});
