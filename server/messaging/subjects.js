export const SUBJECTS = {
  bus: "tare.bus",
  events: "tare.events",

  /** An engine that has been replaced, and does not know it yet, hears no more commands. */
  commands: (epoch) => `tare.commands.${epoch}`,

  answers: (gatewayId, requestId) => `tare.answers.${gatewayId}.${requestId}`,
};
