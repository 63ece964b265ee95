import { groupBy } from "../group-by.js";

/** About a third of a millisecond of writing. */
const MIN_SLICE = 20;

/** A slice grows with the backlog, so that the backlog cannot grow without end. */
const SLICES_PER_BACKLOG = 200;

function sendToEach(subscriptions, channel, message) {
  const clients = subscriptions
    .filter(({ isActive }) => isActive)
    .map(({ client }) => client);

  if (typeof message === "function") {
    for (const client of clients) {
      const own = message(client);
      if (own) client.link.send(channel, own);
    }
    return;
  }

  for (const [sendToAll, ofTransport] of groupBy(
    clients.map(({ link }) => link),
    (link) => link.sendToAll,
  ))
    sendToAll(ofTransport, channel, message);
}

/**
 * Gives a function that sends messages in order, a slice of the audience in each turn of the event loop. In place of
 * one message for all it takes a function that gives each client its own, or null.
 */
export function createBroadcaster() {
  const queue = [];
  let backlog = 0;

  function sendSlice() {
    let allowance = Math.max(
      MIN_SLICE,
      Math.ceil(backlog / SLICES_PER_BACKLOG),
    );

    while (allowance > 0 && queue.length > 0) {
      const { audience, channel, message } = queue[0];
      const slice = audience.splice(-allowance);
      sendToEach(slice, channel, message);

      allowance -= slice.length;
      backlog -= slice.length;
      if (audience.length === 0) queue.shift();
    }

    if (backlog > 0) setImmediate(sendSlice);
  }

  return (audience, channel, message) => {
    if (audience.length === 0) return;
    if (backlog === 0) setImmediate(sendSlice);

    queue.push({ audience, channel, message });
    backlog += audience.length;
  };
}
