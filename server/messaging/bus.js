import { EventEmitter } from "node:events";
import { SUBJECTS } from "./subjects.js";

/**
 * Carries messages between the processes of an exchange, if it has several. One can be lost on its way to another
 * machine, so whatever matters is in the database too.
 */
export function createBus({ link, parent }) {
  const topics = new EventEmitter();
  const tellOthers = (topic, message) =>
    link?.send(SUBJECTS.bus, { topic, message });

  return {
    tellOthers,

    /** Tells this process too. In a front, it resolves once the others have been sent it. */
    publish(topic, message) {
      tellOthers(topic, message);
      topics.emit(topic, message);

      return parent?.caughtUp();
    },

    subscribe(topic, listener) {
      topics.on(topic, listener);
    },

    start() {
      link?.listen(SUBJECTS.bus, ({ topic, message }) =>
        topics.emit(topic, message),
      );
    },
  };
}
