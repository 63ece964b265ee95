import notifee, { EventType } from "@notifee/react-native";

const CHANNEL = { id: "account", name: "Trades and rewards" };

/** @type {import("../../src/services/notices/PushService").PushService} */
export const localPushService = {
  async register() {
    await notifee.requestPermission();
    await notifee.createChannel(CHANNEL);
  },

  onMessage: (callback) =>
    notifee.onForegroundEvent(({ type, detail }) => {
      if (type === EventType.PRESS) callback(detail.notification);
    }),

  async showLocal(title, body, data = {}) {
    await notifee.displayNotification({
      title,
      body,
      data,
      android: { channelId: CHANNEL.id, pressAction: { id: "default" } },
    });
  },
};
