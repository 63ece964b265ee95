// A write that got no answer may have been carried out. Until the exchange says, its dialog offers only to send the
// very same request again, under the same idempotency key.

import { HOUR_MS } from "@tare/rules";

// The exchange forgets a key after 24 hours.
const KEY_LIFETIME_MS = 23 * HOUR_MS;

const storageKey = (id) => `tare.console.unsettled ${id}`;

/** Unlike `crypto.randomUUID`, this also works on a page without TLS. */
export const newKey = () =>
  crypto.getRandomValues(new Uint32Array(4)).join("-");

export function recallUnsettled(id) {
  const write = JSON.parse(localStorage.getItem(storageKey(id)));

  return write?.sentAtMs > Date.now() - KEY_LIFETIME_MS ? write : null;
}

export const keepUnsettled = (id, write) =>
  localStorage.setItem(storageKey(id), JSON.stringify(write));

export const forgetUnsettled = (id) => localStorage.removeItem(storageKey(id));
