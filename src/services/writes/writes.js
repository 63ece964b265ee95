import { nanoid } from "@reduxjs/toolkit";
import { DAY_MS, HOUR_MS, SECOND_MS } from "@tare/rules";
import i18next from "i18next";

import { selectIsOnline, selectUserId, store, watch } from "../../store";
import { ApiError } from "../api/ApiError";
import { reportError } from "../crashReports/reporter";
import { showToast } from "../device/toast";
import { createKeyedStore } from "../keyedStore";
import { markChanged } from "../query/markChanged";
import { api } from "../session/api";
import { stopAll } from "../stopAll";
import { readStoredWrites, storeWrites } from "./storedWrites";

export const CODE_FIELD = "twoFactorCode";

const CHECK_INTERVAL_MS = 2 * SECOND_MS;
const NO_REQUEST = { send: undefined, variables: undefined };

// The server remembers a key for a day. After that it would deny a write that it had applied.
const KEY_LIFETIME_MS = DAY_MS - HOUR_MS;

/**
 * The writes that have not simply succeeded, by `writeId`. They outlive their screens and their sessions.
 *
 * | Status    | Meaning                                                      |
 * | sending   | On its way                                                   |
 * | checking  | No answer came, and the server is being asked                |
 * | refused   | Turned down, with an `error`                                 |
 * | missed    | It was not applied, and now never will be                    |
 * | applied   | It was applied, but its result cannot be had any more        |
 * | forgotten | It is too old to ask about                                   |
 */
export const writes = createKeyedStore();

/** How each form that is in view takes a success. It may have replaced the form that sent the write. */
export const formsInView = new Map();

/** The `{ id }` of each `WriteStatus` that is in view. */
export const statusesInView = new Set();

export const writeId = ({ userId, name }) => `${userId}:${name}`;

export const isUnsettled = (write) =>
  write?.status === "sending" || write?.status === "checking";

const checksByKey = new Map();

/** The write as it stands now, unless it has been settled since. */
function stillOpen({ idempotencyKey, ...owner }) {
  const write = writes.get(writeId(owner));

  return write?.idempotencyKey === idempotencyKey && isUnsettled(write)
    ? write
    : undefined;
}

const storeUnsettled = () => storeWrites(writes.all().filter(isUnsettled));

function setWrite(id, write) {
  writes.set(id, write);
  return storeUnsettled();
}

function update(sent, changes) {
  const write = stillOpen(sent);
  if (write) writes.set(writeId(write), { ...write, ...changes });
}

function succeed(write, result) {
  if (!stillOpen(write)) return;

  const id = writeId(write);
  setWrite(id, undefined);
  (formsInView.get(id) ?? write.onSuccess)(result, write.variables);
}

function conclude(write, status) {
  if (!stillOpen(write)) return;
  if (status !== "missed") markChanged();

  // A private request may hold a password, so it is kept only for a form that can offer Retry.
  const id = writeId(write);
  update(write, {
    status,
    ...(!write.isKept && !formsInView.has(id) && NO_REQUEST),
  });
  storeUnsettled();
  if ([...statusesInView].some((view) => view.id === id)) return;

  const news = i18next.t(`status:write.news.${status}`);
  showToast([news, write.description].filter(Boolean).join("\n"));
}

async function askServer(write) {
  const { userId, idempotencyKey, send, recover = send, variables } = write;

  // The phone's clock may have been set back since.
  if (Math.abs(Date.now() - write.startedAtMs) > KEY_LIFETIME_MS)
    return conclude(write, "forgotten");

  const { applied } = await api.post(userId ? "/outcomes" : "/auth/outcomes", {
    key: idempotencyKey,
  });
  if (!applied) return conclude(write, "missed");
  if (!recover || !isAskable(write)) return conclude(write, "applied");

  try {
    // Under a key that is used up, a request only fetches its answer.
    return succeed(write, await recover(variables, { idempotencyKey }));
  } catch (error) {
    if (error.outcomeUnknown !== false) throw error;
    return conclude(write, "applied");
  }
}

const isAskable = ({ userId }) =>
  !userId || userId === selectUserId(store.getState());

/** One question at a time for each write. One that fails is asked again by `keepWritesSettled`. */
function check(write) {
  const key = write.idempotencyKey;

  if (!checksByKey.has(key) && stillOpen(write) && isAskable(write)) {
    const asking = askServer(write)
      .catch((error) => error instanceof ApiError || reportError(error))
      .finally(() => checksByKey.delete(key));
    checksByKey.set(key, asking);
  }
  return checksByKey.get(key);
}

async function fail(write, error) {
  if (!stillOpen(write)) return;

  if (error.outcomeUnknown === false) {
    await setWrite(writeId(write), { ...write, status: "refused", error });
    return;
  }

  if (!(error instanceof ApiError)) reportError(error);
  update(write, { status: "checking", progress: undefined });
  await check(write);
}

/** Sends a write under a new key, unless the last one of that name is unsettled. */
export async function startWrite(request) {
  const id = writeId(request);
  if (isUnsettled(writes.get(id))) return;

  const idempotencyKey = nanoid();
  const write = { ...request, idempotencyKey, startedAtMs: Date.now() };
  const onProgress = (progress) => update(write, { progress });

  // The key is on the disk before the request leaves.
  await setWrite(id, { ...write, status: "sending" });

  let result;
  try {
    result = await write.send(write.variables, { idempotencyKey, onProgress });
  } catch (error) {
    await fail(write, error);
    return;
  }
  succeed(write, result);
}

/** Sends the same request again, but only once the server has said that the first will never be applied. */
export async function retryWrite(id) {
  if (writes.get(id)?.status === "checking") await check(writes.get(id));

  const write = writes.get(id);
  if (write?.status === "missed" && write.send && !write.isEdited)
    await startWrite(write);
}

/** The user has seen how the write ended. One that has not ended cannot be dismissed. */
export function dismissWrite(id) {
  const write = writes.get(id);
  if (write && !isUnsettled(write)) setWrite(id, undefined);
}

/** The form no longer shows what was sent, so Retry must not send it. */
export function noteEdit(id) {
  dismissWrite(id);
  if (writes.get(id)) update(writes.get(id), { isEdited: true });
}

/** An order carries its key as `clientOrderId`, so the socket can settle a write before its reply. */
export function settleWritesBy(orders) {
  for (const write of writes.all().filter(({ send }) => send)) {
    const order = orders.find(
      ({ clientOrderId }) => clientOrderId === write.idempotencyKey,
    );
    if (order) succeed(write, order);
  }
}

const toChecking = (write) => ({ ...write, isKept: true, status: "checking" });

/** Brings back what earlier runs left unsettled. Nothing is ever sent again. */
export async function restoreWrites() {
  for (const write of await readStoredWrites())
    writes.set(writeId(write), toChecking(write));
}

/** Signing out erases what was asked for. The keys stay, or the user could come back and pay again. */
function keepOnlyKeys() {
  for (const write of writes.all()) {
    const { userId, name, idempotencyKey, startedAtMs } = write;
    const key = toChecking({ userId, name, idempotencyKey, startedAtMs });

    writes.set(
      writeId(write),
      write.isKept && isUnsettled(write) ? key : undefined,
    );
  }
  storeUnsettled();
}

/** Asks about every write without an answer until it has one. Returns the function that stops it. */
export function keepWritesSettled() {
  function checkAll() {
    if (!selectIsOnline(store.getState())) return;

    for (const write of writes.all())
      if (write.status === "checking") check(write);
  }

  checkAll();
  const timer = setInterval(checkAll, CHECK_INTERVAL_MS);

  return stopAll(
    () => clearInterval(timer),
    watch(selectIsOnline, checkAll),
    watch(selectUserId, checkAll),
    watch(
      ({ session }) => session.status,
      (status) => status === "signedOut" && keepOnlyKeys(),
    ),
  );
}
