import { deserialize, serialize } from "./codec.js";
import { isNews } from "./subjects.js";

/**
 * Carries plain data of any size to the other processes: in order on each subject, and once at most. What one turn of
 * the event loop sends on a subject travels as one parcel.
 *
 * A transport moves parcels, which are `{ subject, reply?, bytes }`. It has `publish(parcel)`, `subscribe(subject,
 * listener)`, `isConnected()`, `cutOffForMs()`, `onDisconnect(listener)`, `patienceMs`, `start(exchangeId)` and `stop()`.
 */
export function createLink({ publish, subscribe, ...transport }, log) {
  let queued = new Map();

  function logFailure(subject, work) {
    try {
      work();
    } catch (err) {
      log.error({ err, subject }, "Message lost");
    }
  }

  // News leaves first, so that whoever gets an answer finds every process up to date.
  function flush() {
    const batches = [...queued.values()];
    batches.sort((a, b) => isNews(b.subject) - isNews(a.subject));

    // A cleared Map's former table would keep every message alive into V8's old space.
    queued = new Map();

    for (const { subject, reply, messages } of batches)
      logFailure(subject, () =>
        publish({ subject, reply, bytes: serialize(messages) }),
      );
  }

  return {
    ...transport,

    /** The message must not change afterwards. A process has one `reply` subject for each subject. */
    send(subject, message, reply) {
      if (queued.size === 0) setImmediate(flush);
      if (!queued.has(subject))
        queued.set(subject, { subject, reply, messages: [] });

      queued.get(subject).messages.push(message);
    },

    /**
     * Calls `listener(message, reply)`, and gives the function that stops it. On a `reply` subject, null says that
     * nobody listened.
     */
    listen: (subject, listener) =>
      subscribe(subject, ({ bytes, reply }) => {
        for (const message of bytes ? deserialize(bytes) : [null])
          logFailure(subject, () => listener(message, reply));
      }),

    stop() {
      flush();
      return transport.stop();
    },
  };
}
