import { MINUTE_MS, Refusal } from "@tare/rules";
import { formatJson } from "../formats.js";
import { fingerprintOf } from "./idempotency.js";

const QUARANTINE_MS = MINUTE_MS;

export const setAsideRefusal = () =>
  new Refusal("internal_error", { case: "set_aside" });

/** Finds the command or the lane of due work that fails its batches, and keeps it from reloading the engine in a loop. */
export function createQuarantine({ clock, alertOperator }) {
  const fingerprints = new Set();
  const faults = [];
  let endsAtMs = 0;

  const isOn = () => clock.now() < endsAtMs;

  return {
    /** While it is on, commands and lanes are written one at a time. */
    isOn,

    /** The lanes that the next engine must suspend. */
    faults,

    holds: (command) => isOn() && fingerprints.has(fingerprintOf(command)),

    suspect({ lane, command }, error) {
      if (!isOn()) fingerprints.clear();

      if (lane) {
        faults.push({ lane, problem: error.message });
        if (fingerprints.size === 0) endsAtMs = 0;
        return;
      }

      endsAtMs = clock.now() + QUARANTINE_MS;
      if (!command) return;

      fingerprints.add(fingerprintOf(command));
      alertOperator({
        kind: "command_set_aside",
        subject: `A ${command.type} command was set aside`,
        text: `It changed nothing, and the engine was reloaded.\n\n${formatJson(command)}\n\n${error.stack}`,
      });
    },
  };
}
