// NATS limits a message's size, and a market snapshot or a cascade of liquidations can be far larger.

import { randomUUID } from "node:crypto";
import { headers } from "@nats-io/transport-node";

const PART_HEADER = "Tare-Part";
const HEADER_ROOM_BYTES = 128;

/** Gives the `{ data, headers? }` of each NATS message to send. */
export function splitIntoParts(bytes, maxPayloadBytes) {
  if (bytes.length <= maxPayloadBytes) return [{ data: bytes }];

  const partBytes = maxPayloadBytes - HEADER_ROOM_BYTES;
  const count = Math.ceil(bytes.length / partBytes);
  const label = headers();
  label.set(PART_HEADER, `${count} ${randomUUID()}`);

  return Array.from({ length: count }, (_, at) => ({
    data: bytes.subarray(at * partBytes, (at + 1) * partBytes),
    headers: label,
  }));
}

/**
 * Gives a function that takes each part, and gives the whole with the last. NATS keeps a sender's order and never
 * repeats, so counting is enough. A message that has lost a part is lost.
 */
export function createPartJoiner() {
  let currentLabel = null;
  let parts = [];

  return (part) => {
    const label = part.headers?.get(PART_HEADER);
    if (!label) return part.data;

    if (label !== currentLabel) parts = [];
    currentLabel = label;
    parts.push(part.data);

    const isWhole = parts.length === Number.parseInt(label);
    return isWhole ? Buffer.concat(parts.splice(0)) : null;
  };
}
