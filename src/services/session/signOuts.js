// A session that was left without a connection is ended on the server once there is one, in this run or a later one.

import { MINUTE_MS } from "@tare/rules";

import { selectIsOnline, watch } from "../../store";
import { send } from "../api/http";
import { eraseSecret, readSecret, writeSecret } from "../device/keychain";
import { stopAll } from "../stopAll";

const SECRET_NAME = "signOuts";

let waiting = [];

function setWaiting(sessions) {
  waiting = sessions;

  return waiting.length > 0
    ? writeSecret(SECRET_NAME, waiting)
    : eraseSecret(SECRET_NAME);
}

async function logOut({ accessToken, refreshToken }) {
  try {
    await send("POST", "/auth/logout", { accessToken });
  } catch (error) {
    if (error.status !== 401) throw error;

    const pair = await send("POST", "/auth/refresh", {
      body: { refreshToken },
    });
    await send("POST", "/auth/logout", { accessToken: pair.accessToken });
  }
}

async function tryToEnd(session) {
  const hasEnded = await logOut(session).then(
    () => true,
    (error) => error.status === 401,
  );

  if (hasEnded) await setWaiting(waiting.filter((each) => each !== session));
}

const tryAll = () => waiting.forEach(tryToEnd);

/** Resolves once the sign-out is stored, without waiting for the server. */
export async function signOutOnServer({ accessToken, refreshToken }) {
  await setWaiting([...waiting, { accessToken, refreshToken }]);
  tryAll();
}

export async function restoreSignOuts() {
  waiting = (await readSecret(SECRET_NAME)) ?? [];
}

export function keepSigningOut() {
  tryAll();
  const timer = setInterval(tryAll, MINUTE_MS);

  return stopAll(() => clearInterval(timer), watch(selectIsOnline, tryAll));
}
