import { EventEmitter } from "node:events";

/** Carries JSON messages to every process of an exchange, the sender included. This one serves an exchange of one process. */
export function createLocalBus() {
  const topics = new EventEmitter();

  return {
    async publish(topic, message) {
      topics.emit(topic, message);
    },

    subscribe(topic, listener) {
      topics.on(topic, listener);
    },
  };
}
