import { Decoder, Encoder } from "socket.io-parser";

/** About a third of a millisecond of writing. */
const MIN_SLICE = 20;

/** A slice grows with the backlog, so that the backlog cannot grow without end. */
const SLICES_PER_BACKLOG = 200;

/** Encodes a message once, however many slices it goes out in. */
class RememberingEncoder extends Encoder {
  #encoded = new WeakMap();

  encode(packet) {
    const message = packet.data?.[1];
    if (!message) return super.encode(packet);

    if (!this.#encoded.has(message))
      this.#encoded.set(message, super.encode(packet));
    return this.#encoded.get(message);
  }
}

export const parser = { Encoder: RememberingEncoder, Decoder };

/** Gives a function that sends messages in order, a slice of the audience in each turn of the event loop. */
export function createBroadcaster(io) {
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
      const socketIds = slice
        .filter(({ isActive }) => isActive)
        .map(({ socket }) => socket.id);

      // To socket.io an empty list means everyone.
      if (socketIds.length > 0) io.to(socketIds).emit(channel, message);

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
