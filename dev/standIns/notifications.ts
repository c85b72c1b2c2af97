import type { Notifications } from "../../types/device";

const timersById = new Map<string, number>();

export const notifications: Notifications = {
  async scheduleNotification({ id, title, body, date }) {
    window.clearTimeout(timersById.get(id));
    const delayMs = date.getTime() - Date.now();
    timersById.set(
      id,
      window.setTimeout(() => window.alert(`${title}\n${body}`), delayMs),
    );
  },

  cancelNotification: async (id) => window.clearTimeout(timersById.get(id)),
};
