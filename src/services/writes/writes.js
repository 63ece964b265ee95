import { nanoid } from "@reduxjs/toolkit";
import i18next from "i18next";

import { ApiError } from "../api/ApiError";
import { createKeyedStore } from "../keyedStore";
import {
  CODE_FIELD,
  hasExpired,
  readStoredWrites,
  storeWrites,
} from "./storedWrites";

/** Writes that are "sending", "checking" or "refused", by name. They outlive their screens. */
export const writes = createKeyedStore();

// The server gives these before it looks up the key, so they do not say whether an earlier try went through.
const TURNED_AWAY_STATUSES = [401, 429];

const RESTORED = { status: "checking", isKept: true, isRestored: true };

const isCurrent = (write) =>
  writes.get(write.name)?.idempotencyKey === write.idempotencyKey;

const ownRefusal = (code) =>
  new ApiError(422, { code, reason: i18next.t(`status:write.${code}`) });

function setWrite(name, write) {
  writes.set(name, write);
  return storeWrites(writes.all());
}

function replaceWrites(replacements) {
  for (const { name } of writes.all()) writes.set(name, undefined);
  for (const write of replacements) writes.set(write.name, write);
}

export function forgetWrite(name) {
  setWrite(name, undefined);
}

export function forgetWrites() {
  replaceWrites([]);
  return storeWrites([]);
}

/** Brings back what an earlier run left unsettled for this user, and erases anyone else's. Nothing is sent. */
export async function restoreWrites(userId) {
  const stored = await readStoredWrites(userId);

  if (stored.length === 0) await forgetWrites();
  else replaceWrites(stored.map((write) => ({ ...write, ...RESTORED })));
}

function succeed(write, result) {
  if (!isCurrent(write)) return;

  forgetWrite(write.name);
  write.onSuccess?.(result, write.variables);
}

const refuse = (write, error) =>
  setWrite(write.name, { ...write, status: "refused", error });

function fail(write, error) {
  if (!isCurrent(write)) return;
  if (!(error instanceof ApiError)) {
    forgetWrite(write.name);
    throw error;
  }

  const isUnknown =
    error.outcomeUnknown ||
    (write.isRetry && TURNED_AWAY_STATUSES.includes(error.status));

  // A restored write has no code, and the server asks for one only if it has never seen the key.
  const neverArrived = write.isRestored && error.field === CODE_FIELD;

  if (isUnknown) setWrite(write.name, { ...write, status: "checking" });
  else refuse(write, neverArrived ? ownRefusal("neverArrived") : error);
}

async function attempt(write) {
  const { name, send, variables, idempotencyKey } = write;

  // The key is on the disk before the request leaves.
  await setWrite(name, { ...write, status: "sending" });
  if (!isCurrent(write)) return;

  let result;
  try {
    result = await send(variables, { idempotencyKey });
  } catch (error) {
    fail(write, error);
    return;
  }
  succeed(write, result);
}

/** Sends `{ name, isKept, send, variables, onSuccess }` under a new key, unless that name's last write is unsettled. */
export async function startWrite(write) {
  const earlier = writes.get(write.name);
  if (earlier && earlier.status !== "refused") return;

  await attempt({
    ...write,
    idempotencyKey: nanoid(),
    startedAtMs: Date.now(),
  });
}

/** Sends the same request under the same key, so that it can never act twice. */
export async function retryWrite({ name, send, onSuccess }) {
  const write = writes.get(name);
  if (write?.status !== "checking") return;

  if (hasExpired(write)) await refuse(write, ownRefusal("tooOld"));
  else await attempt({ send, ...write, onSuccess, isRetry: true });
}

/** An order carries its key as `clientOrderId`, so the socket can settle a write before its reply. */
export function settleWritesBy(orders) {
  for (const write of writes.all()) {
    const order = orders.find(
      ({ clientOrderId }) => clientOrderId === write.idempotencyKey,
    );
    if (order) succeed(write, order);
  }
}
