import { nanoid } from "@reduxjs/toolkit";

import { ApiError } from "./api/ApiError";
import { createKeyedStore } from "./keyedStore";

/** Writes that are "sending", "checking" or "refused", by name. They outlive their screens. */
export const writes = createKeyedStore();

// These are answered before the key is looked up, so they tell nothing of an earlier try.
const TURNED_AWAY_STATUSES = [401, 429];

const isCurrent = (write) =>
  writes.get(write.name)?.idempotencyKey === write.idempotencyKey;

export const forgetWrite = (name) => writes.set(name, undefined);

export function forgetWrites() {
  for (const [name] of writes.entries()) forgetWrite(name);
}

function succeed(write, result) {
  if (!isCurrent(write)) return;

  forgetWrite(write.name);
  write.onSuccess(result, write.variables);
}

function fail(write, error) {
  if (!isCurrent(write)) return;
  if (!(error instanceof ApiError)) {
    forgetWrite(write.name);
    throw error;
  }

  const isUnknown =
    error.outcomeUnknown ||
    (write.isRetry && TURNED_AWAY_STATUSES.includes(error.status));

  writes.set(
    write.name,
    isUnknown
      ? { ...write, status: "checking" }
      : { ...write, status: "refused", error },
  );
}

async function attempt(write) {
  const { name, send, variables, idempotencyKey } = write;
  writes.set(name, { ...write, status: "sending" });

  let result;
  try {
    result = await send(variables, { idempotencyKey });
  } catch (error) {
    return fail(write, error);
  }
  return succeed(write, result);
}

/** Sends `{ name, send, variables, onSuccess }` under a new key, unless that name's last write is unsettled. */
export async function startWrite(write) {
  const earlier = writes.get(write.name);
  if (earlier && earlier.status !== "refused") return;

  await attempt({ ...write, idempotencyKey: nanoid(), isRetry: false });
}

/** Sends the same request under the same key, so that it can never act twice. */
export async function retryWrite(name, onSuccess) {
  const write = writes.get(name);
  if (write?.status !== "checking") return;

  await attempt({ ...write, onSuccess, isRetry: true });
}

/** An order carries its key as `clientOrderId`, so the socket can settle a write before its reply. */
export function settleWritesBy(orders) {
  for (const [, write] of writes.entries()) {
    const order = orders.find(
      ({ clientOrderId }) => clientOrderId === write.idempotencyKey,
    );
    if (order) succeed(write, order);
  }
}
