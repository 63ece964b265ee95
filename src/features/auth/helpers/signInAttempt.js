import { beginSession } from "../../../services";
import {
  forgetPassword,
  savePassword,
} from "../../../services/device/savedPassword";

// The password waits here while a code is entered. Route params and the store
// are no place for it, since both can end up in logs.
let attempt = null;

/** `{ email, password, savesPassword?, wasSaved? }` */
export function holdAttempt(next) {
  attempt = next;
}

export const heldAttempt = () => attempt;

/** Ends an attempt with the server's grant. Only now is its password known to be right. */
export async function completeAttempt(
  grant,
  { email, password, savesPassword, wasSaved },
  options,
) {
  attempt = null;

  if (!savesPassword) await forgetPassword(email);
  else if (!wasSaved) await savePassword({ email, password });

  await beginSession(grant, options);
}
