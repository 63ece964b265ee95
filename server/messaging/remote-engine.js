import { randomUUID } from "node:crypto";
import { Refusal, SECOND_MS } from "@tare/rules";
import { createCommitListeners, unavailable } from "../sequencer/index.js";
import { createQuoteVoucher } from "./quote-watch.js";
import { SUBJECTS } from "./subjects.js";

const ANSWER_TIMEOUT_MS = 5 * SECOND_MS;

/** An engine that works announces a tick every second. */
const SILENCE_LIMIT_MS = 5 * SECOND_MS;

/** A gateway's way to the active engine. It is used as the sequencer is. */
export function createRemoteEngine(context) {
  const { nats, log, metrics } = context;
  const gatewayId = randomUUID();
  const listeners = createCommitListeners(log);
  const quoteVoucher = createQuoteVoucher(context);
  const resolversBySubject = new Map();

  let requestCount = 0;
  let epoch = null;
  let heardAtMs = -Infinity;

  const isReachable = () =>
    nats.isConnected() && performance.now() - heardAtMs < SILENCE_LIMIT_MS;

  function giveUpWaiting() {
    for (const resolve of resolversBySubject.values()) resolve(null);
  }

  function follow(event) {
    // A replaced engine is ignored while its successor is heard. Otherwise a lower epoch means a restored backup.
    if (event.epoch < epoch && isReachable()) return;

    if (event.epoch !== epoch) giveUpWaiting();

    epoch = event.epoch;
    heardAtMs = performance.now();
    listeners.announce(event);
  }

  /** Gives `{ result }`, `{ refusal }`, or null if no answer is coming. */
  async function ask(request) {
    requestCount += 1;
    const replyTo = SUBJECTS.answers(gatewayId, requestCount);
    nats.send(SUBJECTS.commands(epoch), request, replyTo);

    let timer;
    const answer = await new Promise((resolve) => {
      resolversBySubject.set(replyTo, resolve);
      timer = setTimeout(resolve, ANSWER_TIMEOUT_MS, null);
    });

    clearTimeout(timer);
    resolversBySubject.delete(replyTo);
    return answer;
  }

  return {
    async submit(command, options) {
      quoteVoucher.note(command);
      if (epoch === null || !nats.isConnected())
        throw unavailable("reconnecting");

      const startedAtMs = performance.now();
      const answer = await ask({ command, options });
      metrics.noteAnswer(command, startedAtMs);

      if (!answer) throw unavailable("silent");
      if (!answer.refusal) return answer.result;

      throw Refusal.from(answer.refusal);
    },

    onCommit: listeners.add,
    isActive: () => false,
    isReachable,
    queueDepth: () => resolversBySubject.size,

    start() {
      nats.onDisconnect(giveUpWaiting);
      nats.listen(SUBJECTS.events, follow);
      nats.listen(SUBJECTS.answers(gatewayId, "*"), (answer, { subject }) =>
        resolversBySubject.get(subject)?.(answer),
      );
      quoteVoucher.start();
    },

    stop: quoteVoucher.stop,
  };
}
