import { phone } from "../phone";

export const AndroidImportance = { DEFAULT: 3, HIGH: 4 };
export const AuthorizationStatus = { DENIED: 0, AUTHORIZED: 1 };
export const EventType = { PRESS: 1, DELIVERED: 3 };

const observers = new Set();

export default {
  requestPermission: async () => ({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
  }),

  createChannel: async ({ id }) => id,

  async displayNotification(notification) {
    const count = phone.notifications.push(notification);
    observers.forEach((observer) =>
      observer({ type: EventType.DELIVERED, detail: { notification } }),
    );

    return notification.id ?? String(count);
  },

  onBackgroundEvent() {},

  onForegroundEvent(observer) {
    observers.add(observer);
    return () => observers.delete(observer);
  },
};
