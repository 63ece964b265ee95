import { createSlicer } from "./slices.js";

/** About a third of a millisecond of writing. */
const MIN_SLICE = 20;

/** Gives the function that sends a client its message. One that is for all is encoded once for each transport. */
function senderOf(channel, message) {
  if (typeof message === "function") {
    return (client) => {
      const own = message(client);
      if (own) client.link.send(channel, own);
    };
  }

  const encodedBy = new Map();

  return ({ link: { encode, write } }) => {
    if (!encodedBy.has(encode)) encodedBy.set(encode, encode(channel, message));
    write(encodedBy.get(encode));
  };
}

/**
 * Gives a function that sends messages in order, a slice of the audience in each turn of the event loop. In place of
 * one message for all it takes a function that gives each client its own, or null.
 */
export function createBroadcaster() {
  const inSlices = createSlicer(MIN_SLICE);

  return (audience, channel, message) => {
    const send = senderOf(channel, message);

    inSlices(audience, ({ client, isActive }) => isActive && send(client));
  };
}
