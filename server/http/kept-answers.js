// Idempotency for writes that do not pass through the engine. Their keys share its table, but never an id with it:
// a row that appeared under the engine's feet would fail a whole batch.

import { hash } from "node:crypto";
import { Refusal } from "@tare/rules";
import { presenterOf } from "../records/index.js";

const UUID_DIGITS = 32;
const COMPARED_CHARACTERS = 64 * 1024;
const CLOSED = "0".repeat(UUID_DIGITS);

// Whoever learns a key could otherwise guess at its request's password or code, past the locks on those.
const MAX_MISMATCHES = 5;

const idOf = (caller, key) =>
  hash("sha256", `answer:${caller?.userId ?? caller?.operatorId}:${key}`).slice(
    0,
    UUID_DIGITS,
  );

// Reading every byte of three photos would double the time for which an upload holds up other callers.
const abridge = (_, value) =>
  typeof value === "string" && value.length > COMPARED_CHARACTERS
    ? [value.length, value.slice(-COMPARED_CHARACTERS)]
    : value;

/** The answer to this very request, or undefined if its key is free. */
async function recall({ db, vault }, { id, fingerprint }) {
  const kept = await db.row(
    `WITH kept AS (SELECT * FROM idempotency_keys WHERE id = $1),
     mismatches AS (
       INSERT INTO attempts (kind, subject, count, expires_at)
       SELECT 'repeat', id, (fingerprint <> $2)::int, created_at + interval '2 days' FROM kept
       ON CONFLICT (kind, subject) DO UPDATE SET count = attempts.count + excluded.count
       RETURNING count
     )
     SELECT fingerprint = $2 AND count < $3 AS is_repeat, fingerprint = $4 AS is_closed, result FROM kept, mismatches`,
    [id, fingerprint, MAX_MISMATCHES, CLOSED],
  );
  if (!kept) return undefined;
  if (kept.isClosed) throw new Refusal("key_closed");
  if (!kept.isRepeat) throw new Refusal("idempotency_conflict");

  return JSON.parse(vault.decrypt(Buffer.from(kept.result, "base64"), id));
}

/** Whether the key was free. It waits for any transaction that is storing the same one. */
async function insertKept(db, { id, fingerprint, result }, nowMs) {
  const { rowCount } = await db.query(
    `INSERT INTO idempotency_keys (id, fingerprint, created_at, result) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING`,
    [id, fingerprint, new Date(nowMs), result],
  );
  return rowCount === 1;
}

/**
 * Gives a route's presented answer, and runs its handler unless the call's key has one already. The handler makes its effect in
 * `call.commit((tx) => answer)`, which stores the answer with it, encrypted, since it may hold a secret.
 */
export async function answerOnce(context, route, request, call) {
  const { db, vault, clock } = context;
  const present = (answer) => presenterOf(route.response)(answer, context);
  const handle = (commit) => route.handler({ ...call, commit });

  const key = call.idempotencyKey;
  if (!key) return present(await handle(db.transaction));

  const id = idOf(call.caller, key);
  // A body may hold a password. The key, which is stored nowhere, salts it.
  const fingerprint = vault
    .digest(
      JSON.stringify([key, request.method, request.url, request.body], abridge),
    )
    .toString("hex", 0, UUID_DIGITS / 2);
  let isKept = false;

  const commit = (work) =>
    db.transaction(async (tx) => {
      const answer = await work(tx);
      const json = JSON.stringify(present(answer) ?? {});
      const result = vault.encrypt(json, id).toString("base64");

      isKept = await insertKept(tx, { id, fingerprint, result }, clock.now());
      if (!isKept) throw new Refusal("idempotency_conflict");
      return answer;
    });

  const earlier = await recall(context, { id, fingerprint });
  if (earlier) return earlier;

  try {
    const answer = await handle(commit);

    // An answer that hides whether anything was done must not be given away by its key.
    if (!isKept) await commit(() => answer);
    return present(answer);
  } catch (error) {
    // A repeat that ran beside its first try may be refused for the very code which that one has spent.
    const kept =
      error instanceof Refusal && (await recall(context, { id, fingerprint }));
    if (!kept) throw error;

    return kept;
  }
}

/** Whether a write was carried out under the key. If none was, none can be from now on. */
export async function closeAnswerKey({ db, clock }, caller, key) {
  const id = idOf(caller, key);
  await insertKept(db, { id, fingerprint: CLOSED, result: "" }, clock.now());

  const { rowCount } = await db.query(
    "SELECT FROM idempotency_keys WHERE id = $1 AND fingerprint <> $2",
    [id, CLOSED],
  );
  return rowCount === 1;
}
