import * as ExpoNotifications from "expo-notifications";
import { t } from "i18next";
import { Platform } from "react-native";

import type { Notifications } from "../../types/device";
import { runExternalActivity } from "../externalActivity";

const CHANNEL_ID = "reminders";

// Without a handler, a notification that is due while the app is open is discarded.
ExpoNotifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

async function obtainPermission(): Promise<boolean> {
  // Android 13 shows its permission prompt only once a channel exists.
  if (Platform.OS === "android") {
    await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: t("time.reminder.channel"),
      importance: ExpoNotifications.AndroidImportance.HIGH,
    });
  }
  const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
  if (granted || !canAskAgain) {
    return granted;
  }
  return (await runExternalActivity(() => ExpoNotifications.requestPermissionsAsync())).granted;
}

export const notifications: Notifications = {
  async scheduleNotification({ id, title, body, date }) {
    if (await obtainPermission()) {
      const type = ExpoNotifications.SchedulableTriggerInputTypes.DATE;
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: { type, date, channelId: CHANNEL_ID },
      });
    }
  },

  async cancelNotification(id) {
    await ExpoNotifications.cancelScheduledNotificationAsync(id);
    await ExpoNotifications.dismissNotificationAsync(id);
  },
};
