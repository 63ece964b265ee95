import { DAY_MS, HOUR_MS } from "@tare/rules";

import { store } from "../../store";
import { readStored, writeStored } from "../storage";

const STORED_NAME = "writes";

export const CODE_FIELD = "twoFactorCode";

// The server remembers a key for a day. After that, a retry would act again.
const KEY_LIFETIME_MS = DAY_MS - HOUR_MS;

// The phone's clock may have been set back since.
export const hasExpired = ({ startedAtMs }) =>
  Math.abs(Date.now() - startedAtMs) > KEY_LIFETIME_MS;

const withoutCode = (variables) =>
  variables?.[CODE_FIELD]
    ? { ...variables, [CODE_FIELD]: undefined }
    : variables;

/** Keeps the signed-in user's writes whose outcome is unknown, in case the app is killed. */
export function storeWrites(writes) {
  const items = writes
    .filter(({ isKept, status }) => isKept && status !== "refused")
    .map(({ name, variables, idempotencyKey, startedAtMs }) => ({
      name,
      variables: withoutCode(variables),
      idempotencyKey,
      startedAtMs,
    }));

  const { userId } = store.getState().session;
  return writeStored(STORED_NAME, items.length > 0 ? { userId, items } : null);
}

export async function readStoredWrites(userId) {
  const stored = await readStored(STORED_NAME);
  if (stored?.userId !== userId) return [];

  return stored.items.filter((write) => !hasExpired(write));
}
