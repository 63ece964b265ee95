import { readStored, writeStored } from "../storage";

const STORED_NAME = "writes";

/** Keeps what is needed to ask about each write and to name it, in case the app is killed. */
export function storeWrites(writes) {
  const items = writes
    .filter(({ isKept }) => isKept)
    .map(({ userId, name, description, idempotencyKey, startedAtMs }) => ({
      userId,
      name,
      description,
      idempotencyKey,
      startedAtMs,
    }));

  return writeStored(STORED_NAME, items.length > 0 ? { items } : null);
}

export async function readStoredWrites() {
  const { userId, items = [] } = (await readStored(STORED_NAME)) ?? {};

  // Release 1.0 named the user once, and kept `variables` in place of a description.
  return items.map((write) => ({ userId, ...write }));
}
