import { EventEmitter } from "node:events";
import { SUBJECTS } from "./subjects.js";

/**
 * Carries messages between the processes of an exchange; without NATS there are no others. One can be lost on its
 * way to another process, so whatever matters is in the database too.
 */
export function createBus({ nats }) {
  const topics = new EventEmitter();
  const tellOthers = (topic, message) =>
    nats?.send(SUBJECTS.bus, { topic, message });

  return {
    tellOthers,

    /** Tells this process too. */
    publish(topic, message) {
      tellOthers(topic, message);
      topics.emit(topic, message);
    },

    subscribe(topic, listener) {
      topics.on(topic, listener);
    },

    start() {
      nats?.listen(SUBJECTS.bus, ({ topic, message }) =>
        topics.emit(topic, message),
      );
    },
  };
}
