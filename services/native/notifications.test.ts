import * as ExpoNotifications from "expo-notifications";
import { Platform } from "react-native";

import { notifications } from "./notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(ExpoNotifications);
const [[foregroundHandler]] = library.setNotificationHandler.mock.calls;
const reminder = { id: "reminder", title: "Title", body: "Body", date: new Date("2027-01-12") };

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  library.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  library.requestPermissionsAsync.mockResolvedValue({ granted: true });
});

it("schedules under the given id once permission is granted", async () => {
  await notifications.scheduleNotification(reminder);

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "reminder",
    content: { title: "Title", body: "Body", sound: true },
    trigger: { type: "date", date: reminder.date, channelId: "reminders" },
  });
});

it("schedules nothing when permission is refused", async () => {
  library.requestPermissionsAsync.mockResolvedValue({ granted: false });

  await notifications.scheduleNotification(reminder);

  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it("does not ask again after a final refusal", async () => {
  library.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  await notifications.scheduleNotification(reminder);

  expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
});

it("creates the Android channel before it asks for permission", async () => {
  jest.replaceProperty(Platform, "OS", "android");

  await notifications.scheduleNotification(reminder);

  expect(library.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    library.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

it("shows a notification that is due while the app is open", async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it("cancels a notification whether it is pending or already shown", async () => {
  await notifications.cancelNotification("reminder");

  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith("reminder");
  expect(library.dismissNotificationAsync).toHaveBeenCalledWith("reminder");
});
