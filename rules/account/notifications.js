/** What a new user is told, by topic and channel. Security mail is no topic: it always goes. */
export const DEFAULT_NOTIFICATIONS = {
  fills: { mail: false, inApp: true },
  funds: { mail: true, inApp: true },
  rewards: { mail: false, inApp: true },
  risk: { mail: true, inApp: true },
};

export const NOTIFICATION_TOPICS = Object.keys(DEFAULT_NOTIFICATIONS);
