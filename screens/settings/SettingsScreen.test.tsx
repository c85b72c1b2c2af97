import { act, fireEventAsync, screen } from "@testing-library/react-native";

import { SettingsScreen } from "./SettingsScreen";
import { sendMessage } from "../../store/thunks/chatOutboxThunks";
import { loadChannel } from "../../store/thunks/chatStorageThunks";
import { buildProject } from "../../test/factories";
import { fillFields, pressButton } from "../../test/interactions";
import { renderScreen } from "../../test/renderScreen";

function setSwitch(label, value) {
  return fireEventAsync(screen.getByLabelText(label), "valueChange", value);
}

async function requestSignOutWithUnsentName() {
  const phone = await renderScreen(SettingsScreen);
  await pressButton(/Anna Becker/);
  await fillFields({ "Your name": "Anna Weber" });
  await pressButton("Save");
  await pressButton("Sign out");
  return phone;
}

it("shows a worker no company settings", async () => {
  await renderScreen(SettingsScreen, { role: "worker" });

  expect(screen.queryByText("Company details")).toBeNull();
});

it("stays signed in until the loss of unsent work is confirmed", async () => {
  const phone = await requestSignOutWithUnsentName();

  expect(screen.getByText(/1 change has not reached the server/)).toBeOnTheScreen();
  expect(phone.state.session.account).not.toBeNull();
});

it("asks before signing out while a chat message is unsent", async () => {
  const project = buildProject();
  const phone = await renderScreen(SettingsScreen, { records: { projects: [project] } });
  await act(async () => {
    await phone.store.dispatch(loadChannel(project.id));
    await phone.store.dispatch(sendMessage(project.id, "Moin", null));
  });

  await pressButton("Sign out");

  expect(screen.getByText(/1 change has not reached the server/)).toBeOnTheScreen();
});

it("turns crash reports off", async () => {
  const phone = await renderScreen(SettingsScreen);

  await setSwitch("Crash reports", false);

  expect(phone.device.crashReporting.setEnabled).toHaveBeenLastCalledWith(false);
});

it.each([true, false])("sets the app lock to the prompt's result %s", async (isConfirmed) => {
  const phone = await renderScreen(SettingsScreen);
  phone.device.biometrics.authenticateUser.mockResolvedValue(isConfirmed);

  await setSwitch("App lock", true);

  expect(phone.state.preferences.isAppLockEnabled).toBe(isConfirmed);
});

it("explains that the app lock needs a passcode", async () => {
  const phone = await renderScreen(SettingsScreen);
  phone.device.biometrics.checkAvailability.mockResolvedValue(false);

  await setSwitch("App lock", true);

  expect(screen.getByText("Set a passcode first")).toBeOnTheScreen();
});
