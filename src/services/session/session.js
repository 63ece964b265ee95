import { sessionExpired, signedIn, signedOut, store } from "../../store";
import { send } from "../api/http";
import { readSecret, writeSecret } from "../device/keychain";
import { queryClient } from "../query/queryClient";
import { queryKeys } from "../query/queryKeys";
import { eraseCache } from "../query/storedCache";
import { forgetWrites, restoreWrites } from "../writes/writes";
import { getTokens, setTokens } from "./tokens";

const deviceTokenName = (email) => `device.${email}`;

/** The proof that this phone has signed in to that account before. It outlives sign-out. */
export const readDeviceToken = (email) => readSecret(deviceTokenName(email));

/** Takes the answer of `/auth/login` or `/auth/verify-email`. */
export async function beginSession(grant, { isNewAccount = false } = {}) {
  const { user, accessToken, refreshToken, deviceToken } = grant;
  const { id: userId, email } = user;

  await writeSecret(deviceTokenName(email), deviceToken);
  await setTokens({ userId, email, accessToken, refreshToken });

  if (store.getState().session.userId !== userId) await restoreWrites(userId);
  queryClient.removeQueries();
  queryClient.setQueryData(queryKeys.me(), user);
  store.dispatch(signedIn({ userId, email, isNewAccount }));
}

async function leave(action) {
  // The tokens go first: without them, nothing that the action stops can save the cache again.
  const erasingTokens = setTokens(undefined);
  store.dispatch(action);

  await Promise.all([erasingTokens, eraseCache()]);
}

/** The server ended the session. The user's place and forms wait for their return. */
export const expireSession = () => leave(sessionExpired());

/** The user ended the session. Nothing of theirs is kept. */
export async function endSession() {
  const accessToken = getTokens()?.accessToken;
  await Promise.all([forgetWrites(), leave(signedOut())]);

  // Leaving never waits for the network. With its tokens erased, a session that
  // the server did not hear about is of no use to anyone, and expires by itself.
  send("POST", "/auth/logout", { accessToken }).catch(() => {});
}
