// A command's `idempotency` is `{ key, request? }`. A retry must repeat `request`, or else the whole command.

import { hash } from "node:crypto";
import { DAY_MS, Refusal } from "@tare/rules";
import { SILENCE_LIMIT_MS } from "../database/pool.js";
import { deleteInSteps } from "../database/pruning.js";
import { createBatcher } from "./batcher.js";
import { resultForm } from "./stored-results.js";

const UUID_DIGITS = 32;

const digest = (text) => hash("sha256", text).slice(0, UUID_DIGITS);

/** Unambiguous like JSON, which has no BigInt and is slow with a replacer. */
function spell(value) {
  if (typeof value === "string") return `${value.length}"${value}`;
  if (typeof value !== "object" || value === null) return `${value}`;

  let text = "{";
  for (const name in value) {
    if (value[name] !== undefined) text += `${name}:${spell(value[name])},`;
  }
  return `${text}}`;
}

export const fingerprintOf = (command, request = command) =>
  digest(command.type + spell(request));

const CLOSING = { type: "closeKey" };
const CLOSED = fingerprintOf(CLOSING);

/** What the sequencer needs of a command's `idempotency`. Null without a key. */
export const claimOf = (command, { key, request } = {}) =>
  key
    ? {
        id: digest(`${command.userId}:${key}`),
        fingerprint: fingerprintOf(command, request),
      }
    : null;

// Not prepared: a plan made while the table was empty would go on scanning all of it.
async function selectKeys(db, ids) {
  const { rows } = await db.query({
    text: "SELECT id, fingerprint, result FROM idempotency_keys WHERE id = ANY($1)",
    values: [`{${ids}}`],
    // Every later command waits behind this one.
    query_timeout: SILENCE_LIMIT_MS,
  });
  const toDigest = (uuid) => uuid.replaceAll("-", "");

  return new Map(
    rows.map(({ id, fingerprint, result }) => [
      toDigest(id),
      { fingerprint: toDigest(fingerprint), result },
    ]),
  );
}

async function replay(db, command, claim, stored) {
  if (stored.fingerprint !== claim.fingerprint) {
    throw new Refusal(
      stored.fingerprint === CLOSED ? "key_closed" : "idempotency_conflict",
    );
  }

  return resultForm(command.type).unpack(stored.result, db);
}

/** The result that is stored under the key, or undefined. It never applies the command. */
export async function recallResult({ db }, command, idempotency) {
  if (!idempotency.key) return undefined;

  const claim = claimOf(command, idempotency);
  const stored = (await selectKeys(db, [claim.id])).get(claim.id);

  return stored && replay(db, command, claim, stored);
}

/**
 * Whether a command was applied under the key. If none was, none can be from now on: the key is spent on a command
 * that does nothing, which takes its turn and is stored like any other.
 */
export async function closeEngineKey({ engine }, userId, key) {
  try {
    await engine.submit(
      { ...CLOSING, userId },
      { idempotency: { key, request: CLOSING } },
    );
    return false;
  } catch (error) {
    if (error.code !== "idempotency_conflict") throw error;
    return true;
  }
}

export const toKeyRecord = ({ command, claim, result }, nowMs) => ({
  id: claim.id,
  fingerprint: claim.fingerprint,
  createdAt: nowMs,
  result: resultForm(command.type).pack(result),
});

/** Like `createKeyGate`, for keys that are all different. A command that needs no look-up waits for those before it. */
function createLookUpQueue(db, enqueue, mayBeStored) {
  let waiting = 0;

  const addTask = createBatcher(async (tasks) => {
    const ids = tasks
      .filter(({ isNew }) => !isNew)
      .map(({ claim }) => claim.id);
    let storedById;
    let failure;

    try {
      if (ids.length > 0) storedById = await selectKeys(db, ids);
    } catch (error) {
      failure = error;
    }

    waiting -= tasks.length;
    for (const task of tasks) {
      const { command, claim, isNew } = task;
      const stored = storedById?.get(claim?.id);

      if (!isNew && failure) task.refusal = failure;
      else if (stored) task.result = replay(db, command, claim, stored);
      else task.result = enqueue(command, claim);
    }
  });

  return (command, claim) => {
    const isNew = !claim || !mayBeStored(claim.id);
    if (isNew && waiting === 0) return enqueue(command, claim);

    waiting += 1;
    return addTask({ command, claim, isNew });
  };
}

/**
 * Gives a function that passes a command and its claim on to `enqueue`, unless its key has been used. Commands keep
 * their order, but for one that reuses the key of a different one that is still under way.
 */
export function createKeyGate(db, enqueue, mayBeStored) {
  const lookUp = createLookUpQueue(db, enqueue, mayBeStored);
  const answersUnderWay = new Map();

  return function answer(command, claim) {
    if (!claim) return lookUp(command, null);

    const earlier = answersUnderWay.get(claim.id);
    if (earlier) {
      const tryAgain = () => answer(command, claim);
      return earlier.fingerprint === claim.fingerprint
        ? earlier.promise
        : earlier.promise.then(tryAgain, tryAgain);
    }

    const promise = lookUp(command, claim);
    const forget = () => answersUnderWay.delete(claim.id);
    answersUnderWay.set(claim.id, { fingerprint: claim.fingerprint, promise });
    promise.then(forget, forget);
    return promise;
  };
}

/** `keysInUse()` gives those of the exchange's own keys that stay, however old they are. */
export async function pruneKeys({ db, clock }, keysInUse, signal) {
  const before = new Date(clock.now() - DAY_MS);
  const kept = await keysInUse();

  await deleteInSteps(db, {
    table: "idempotency_keys",
    where: "created_at < $1 AND id <> ALL($2::uuid[])",
    values: [before, kept.map((key) => claimOf({}, { key }).id)],
    signal,
  });
}
