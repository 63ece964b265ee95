import { recallResult } from "../sequencer/index.js";
import { confirmRootedTrade } from "../users/index.js";

const commandOf = (caller, type, fields) => ({
  type,
  userId: caller.userId,
  keySubaccountId: caller.subaccountId,
  ...fields,
});

/** Submits a command in the name of a route's caller, under the call's idempotency key if it has one. */
export const submitAsCaller = (
  { engine },
  { caller, idempotencyKey },
  type,
  fields,
) =>
  engine.submit(commandOf(caller, type, fields), {
    idempotency: { key: idempotencyKey },
  });

// A late retry carries a stale code, so its key is looked up first.
async function submitWithCode(context, call, type, fields) {
  const { caller, body, idempotencyKey } = call;

  const earlier = await recallResult(context, commandOf(caller, type, fields), {
    key: idempotencyKey,
  });
  if (earlier) return earlier;

  await confirmRootedTrade(context, caller, body.twoFactorCode);
  return submitAsCaller(context, call, type, fields);
}

/** The same for a command that a rooted device confirms with a 2FA code. */
export function submitTrade(context, call, type, fields) {
  const submit = call.caller.rooted ? submitWithCode : submitAsCaller;

  return submit(context, call, type, fields);
}

/** The engine knows only what is open. This catches its "not found", for `explain` to look in the tables. */
export const ifNotLive = (explain) => (error) => {
  if (error.code !== "not_found") throw error;

  return explain();
};
