/** What a user is told, by topic and channel, until they choose otherwise. "security" has no switches. */
export const DEFAULT_NOTIFICATIONS = {
  fills: { mail: false, inApp: true },
  funds: { mail: true, inApp: true },
  news: { mail: false, inApp: true },
  prices: { mail: true, inApp: true },
  rewards: { mail: false, inApp: true },
  risk: { mail: true, inApp: true },
};

export const NOTIFICATION_TOPICS = Object.keys(DEFAULT_NOTIFICATIONS);

/** Every switch, from those that a user has chosen. */
export const notificationSettings = (chosen) =>
  Object.fromEntries(
    NOTIFICATION_TOPICS.map((topic) => [
      topic,
      { ...DEFAULT_NOTIFICATIONS[topic], ...chosen[topic] },
    ]),
  );

export const isWanted = (chosen, topic, channel) =>
  chosen?.[topic]?.[channel] ?? DEFAULT_NOTIFICATIONS[topic]?.[channel] ?? true;
