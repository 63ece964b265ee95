// On NATS, each comes after the exchange's own prefix.
export const SUBJECTS = {
  bus: "bus",
  events: "events",

  /** An engine that has been replaced, and does not know it yet, hears no more commands. */
  commands: (epoch) => `commands.${epoch}`,

  answers: (gatewayId) => `answers.${gatewayId}`,
};

export const isNews = (subject) =>
  subject === SUBJECTS.events || subject === SUBJECTS.bus;
