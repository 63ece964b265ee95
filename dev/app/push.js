import notifee, { EventType } from "@notifee/react-native";

const CHANNEL = { id: "account", name: "Trades and rewards" };

/** @type {import("../../src/services/notices/PushService").PushService} */
export const localPushService = {
  async register() {
    await notifee.requestPermission();
    await notifee.createChannel(CHANNEL);
  },

  onMessage(callback) {
    async function onEvent({ type, detail }) {
      if (type === EventType.PRESS) callback(detail.notification);
    }

    // A tap that brings the app back is a background event. Their one handler can only be replaced.
    notifee.onBackgroundEvent(onEvent);
    const stop = notifee.onForegroundEvent(onEvent);

    return () => {
      stop();
      notifee.onBackgroundEvent(async () => {});
    };
  },

  async showLocal(title, body, data = {}) {
    await notifee.displayNotification({
      title,
      body,
      data,
      android: { channelId: CHANNEL.id, pressAction: { id: "default" } },
    });
  },
};
