import { randomUUID } from "node:crypto";
import { Refusal, SECOND_MS } from "@tare/rules";
import {
  claimOf,
  createCommitListeners,
  MAX_WAITING_COMMANDS,
  unavailable,
} from "../sequencer/index.js";
import { unpackEvent } from "./events.js";
import { createQuoteVoucher } from "./quote-watch.js";
import { SUBJECTS } from "./subjects.js";

const OVERDUE_CHECK_MS = 250;

/** An engine that works announces a tick every second. */
const SILENCE_LIMIT_MS = 5 * SECOND_MS;

/** A front's or gateway's way to the active engine. It is used as the sequencer is. */
export function createRemoteEngine(context) {
  const { link, log, metrics } = context;
  const answersSubject = SUBJECTS.answers(randomUUID());
  const listeners = createCommitListeners(log);
  const quoteVoucher = createQuoteVoucher(context);

  /** By id, and so the oldest first. */
  const waiting = new Map();

  let requestCount = 0;
  let epoch = null;
  let heardAtMs = -Infinity;
  let overdueTimer;

  const isReachable = () =>
    link.isConnected() && performance.now() - heardAtMs < SILENCE_LIMIT_MS;

  /** `answer` is `{ id, result }` or `{ id, refusal }`. */
  function settle({ id, result, refusal }) {
    const request = waiting.get(id);
    if (!waiting.delete(id)) return;

    metrics.noteAnswer(request.command, request.sentAtMs);
    if (refusal) request.reject(Refusal.from(refusal));
    else request.resolve(result);
  }

  function giveUpWaiting(sentBeforeMs = Infinity) {
    for (const [id, { sentAtMs }] of waiting) {
      if (sentAtMs >= sentBeforeMs) break;
      settle({ id, refusal: unavailable("silent") });
    }
  }

  function hearOf(currentEpoch) {
    if (currentEpoch !== epoch) giveUpWaiting();

    epoch = currentEpoch;
    heardAtMs = performance.now();
  }

  function follow(event) {
    // A replaced engine is ignored while its successor is heard. Otherwise a lower epoch means a restored backup.
    if (event.epoch < epoch && isReachable()) return;

    hearOf(event.epoch);
    listeners.announce(unpackEvent(event));
  }

  return {
    submit: (command, { idempotency } = {}) =>
      new Promise((resolve, reject) => {
        quoteVoucher.note(command);
        if (epoch === null || !link.isConnected())
          throw unavailable("reconnecting");
        if (waiting.size >= MAX_WAITING_COMMANDS) throw unavailable("busy");

        const id = (requestCount += 1);
        const claim = claimOf(command, idempotency);
        waiting.set(id, {
          command,
          sentAtMs: performance.now(),
          resolve,
          reject,
        });
        link.send(
          SUBJECTS.commands(epoch),
          { id, command, claim },
          answersSubject,
        );
      }),

    onCommit: listeners.add,
    isActive: () => false,
    isWarm: () => false,
    isReachable,
    queueDepth: () => waiting.size,

    /** Without a `knownEpoch`, commands are refused until the engine's next event. */
    start(knownEpoch) {
      if (knownEpoch) hearOf(knownEpoch);

      link.onDisconnect(giveUpWaiting);
      link.listen(SUBJECTS.events, follow);
      link.listen(answersSubject, (answer) =>
        answer ? settle(answer) : giveUpWaiting(),
      );
      quoteVoucher.start();
      overdueTimer = setInterval(
        () => giveUpWaiting(performance.now() - link.patienceMs),
        OVERDUE_CHECK_MS,
      );
    },

    stop() {
      quoteVoucher.stop();
      clearInterval(overdueTimer);
    },
  };
}
