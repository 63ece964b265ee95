import { beginSession } from "../../../services";
import {
  forgetPassword,
  savePassword,
} from "../../../services/device/savedPassword";

// The password waits here while a code is entered. Route params and the store
// are no place for it, since both can end up in logs.
let attempt = null;

/** `{ email, password, keychainAction? }`, the last being "save" or "forget". */
export function holdAttempt(next) {
  attempt = next;
}

export const heldAttempt = () => attempt;

/** Ends the held attempt with the server's grant. Only now is its password known to be right. */
export async function completeAttempt(grant, options) {
  const { email, password, keychainAction } = attempt;
  attempt = null;

  if (keychainAction === "save") await savePassword({ email, password });
  if (keychainAction === "forget") await forgetPassword(email);

  await beginSession(grant, options);
}
