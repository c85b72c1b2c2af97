import * as ExpoNotifications from "expo-notifications";

import type { Notifications } from "../../types/device";

export const notifications: Notifications = {
  async scheduleNotification({ id, title, body, date }) {
    const { granted } = await ExpoNotifications.requestPermissionsAsync();
    if (granted) {
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body },
        trigger: { type: ExpoNotifications.SchedulableTriggerInputTypes.DATE, date },
      });
    }
  },

  cancelNotification: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),
};
