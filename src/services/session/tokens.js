import { eraseSecret, readSecret, writeSecret } from "../device/keychain";

const SECRET_NAME = "session";

const listeners = new Set();
let tokens;

/** `{ userId, email, accessToken, refreshToken }`, or undefined when signed out. */
export const getTokens = () => tokens;

export async function restoreTokens() {
  tokens = await readSecret(SECRET_NAME);
  return tokens;
}

export async function setTokens(next) {
  tokens = next;
  if (next) listeners.forEach((listener) => listener(next));

  await (next ? writeSecret(SECRET_NAME, next) : eraseSecret(SECRET_NAME));
}

export function onNewTokens(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
