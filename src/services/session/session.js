import { sessionExpired, signedIn, signedOut, store } from "../../store";
import { readSecret, writeSecret } from "../device/keychain";
import { forgetPassword, movePassword } from "../device/savedPassword";
import { eraseSharedFiles } from "../device/sharedFiles";
import { queryClient } from "../query/queryClient";
import { queryKeys } from "../query/queryKeys";
import { eraseCache } from "../query/storedCache";
import { signOutOnServer } from "./signOuts";
import { getTokens, setTokens } from "./tokens";

const FINAL_ENDINGS = ["account_closed", "account_locked"];

const deviceTokenName = (email) => `device.${email}`;

/** The proof that this phone has signed in to that account before. It outlives sign-out. */
export const readDeviceToken = (email) => readSecret(deviceTokenName(email));

/** Takes the answer of `/auth/login` or `/auth/verify-email`. */
export async function beginSession(grant, { isNewAccount = false } = {}) {
  const { user, accessToken, refreshToken, deviceToken } = grant;
  const { id: userId, email } = user;

  await writeSecret(deviceTokenName(email), deviceToken);
  await setTokens({ userId, email, accessToken, refreshToken });

  queryClient.removeQueries();
  queryClient.setQueryData(queryKeys.me(), user);
  store.dispatch(signedIn({ userId, email, isNewAccount }));
}

/** What this phone keeps under the user's address moves with it. */
export async function followEmail(email) {
  const { userId, email: oldEmail } = getTokens() ?? {};
  if (!userId || email === oldEmail) return;

  store.dispatch(signedIn({ userId, email }));
  movePassword(oldEmail, email);
  await setTokens({ ...getTokens(), email });

  const deviceToken = await readDeviceToken(oldEmail);
  if (deviceToken) await writeSecret(deviceTokenName(email), deviceToken);
}

async function leave(action) {
  const erasingTokens = setTokens(undefined);
  store.dispatch(action);

  await Promise.all([erasingTokens, eraseCache(), eraseSharedFiles()]);
}

/** The server ended the session, with a refusal's `code`. If the user can return, their place and forms wait. */
export async function expireSession(code) {
  const { email } = store.getState().session;

  await leave(
    FINAL_ENDINGS.includes(code) ? signedOut(code) : sessionExpired(),
  );
  if (code === "account_closed") await forgetPassword(email);
}

/** The user ended the session. Leaving never waits for the network. */
export async function endSession() {
  const tokens = getTokens();

  await Promise.all([leave(signedOut()), tokens && signOutOnServer(tokens)]);
}
