import { sessionExpired, signedIn, signedOut, store } from "../../store";
import { readSecret, writeSecret } from "../device/keychain";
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

async function leave(action) {
  const erasingTokens = setTokens(undefined);
  store.dispatch(action);

  await Promise.all([erasingTokens, eraseCache()]);
}

/** The server ended the session, with a refusal's `code`. If the user can return, their place and forms wait. */
export const expireSession = (code) =>
  leave(FINAL_ENDINGS.includes(code) ? signedOut(code) : sessionExpired());

/** The user ended the session. Leaving never waits for the network. */
export async function endSession() {
  const tokens = getTokens();

  await Promise.all([leave(signedOut()), tokens && signOutOnServer(tokens)]);
}
