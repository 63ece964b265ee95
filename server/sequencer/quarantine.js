import { MINUTE_MS, Refusal } from "@tare/rules";
import { formatJson } from "../formats.js";
import { fingerprintOf } from "./idempotency.js";

const QUARANTINE_MS = MINUTE_MS;

export const setAsideRefusal = () =>
  new Refusal(
    "internal_error",
    "That request could not be carried out, and nothing was changed. We are looking into it.",
  );

/** Finds the command that fails its batches and keeps it out, so that its retries cannot reload the engine in a loop. */
export function createQuarantine({ clock, alertOperator }) {
  const fingerprints = new Set();
  let endsAtMs = 0;

  const isOn = () => clock.now() < endsAtMs;

  return {
    /** While it is on, commands are written one at a time. */
    isOn,

    holds: (command) => isOn() && fingerprints.has(fingerprintOf(command)),

    suspect(commands, error) {
      if (!isOn()) fingerprints.clear();
      endsAtMs = clock.now() + QUARANTINE_MS;
      if (commands.length > 1) return;

      const [command] = commands;
      fingerprints.add(fingerprintOf(command));
      alertOperator({
        kind: "command_set_aside",
        subject: `A ${command.type} command was set aside`,
        text: `It changed nothing, and the engine was reloaded.\n\n${formatJson(command)}\n\n${error.stack}`,
      });
    },
  };
}
