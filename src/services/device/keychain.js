import * as Keychain from "react-native-keychain";

import { reportError } from "../crashReports/reporter";

const lastCalls = new Map();

/** Android queues reads and writes but erases at once, so a sign-out could be undone by the write before it. */
function inTurn({ service }, call) {
  const result = Promise.resolve(lastCalls.get(service)).then(call);
  lastCalls.set(service, result.then(Boolean, Boolean));

  return result;
}

export const readEntry = (options) =>
  inTurn(options, () => Keychain.getGenericPassword(options));

export const writeEntry = (options, username, password) =>
  inTurn(options, () =>
    Keychain.setGenericPassword(username, password, options),
  );

export const eraseEntry = (options) =>
  inTurn(options, () => Keychain.resetGenericPassword(options));

const entryOf = (name) => ({ service: `tare.${name}` });

/** A secret that the system can no longer decrypt, as after a restore, reads as missing. */
export async function readSecret(name) {
  try {
    const entry = await readEntry(entryOf(name));
    return entry ? JSON.parse(entry.password) : undefined;
  } catch (error) {
    reportError(error);
    return undefined;
  }
}

export function writeSecret(name, value) {
  // A refresh may finish just after the screen locks.
  const accessible = Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;

  return writeEntry(
    { ...entryOf(name), accessible },
    name,
    JSON.stringify(value),
  ).catch(reportError);
}

export const eraseSecret = (name) =>
  eraseEntry(entryOf(name)).catch(reportError);
