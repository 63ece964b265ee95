// The transport between the processes of one `tare serve`: Node's own channel. The parent passes each parcel on to
// the children that listen for it, unopened.

import { SECOND_MS } from "@tare/rules";
import { SILENCE_LIMIT_MS } from "../database/pool.js";
import { deserialize, serialize } from "./codec.js";
import { createLink } from "./link.js";
import { isNews } from "./subjects.js";

// A send fails only if the other process has ended, which is noticed elsewhere.
const ignore = () => {};

// Node keeps a Buffer that it has sent until the next full garbage collection, and so brings one on for every 64 MB.
const toText = (parcels) => serialize(parcels).toString("latin1");
const fromText = (text) => deserialize(Buffer.from(text, "latin1"));

function createPeer(other, newsDelayMs) {
  const subjects = new Set();
  const held = [];
  let timer = null;
  let isDue = false;

  function flush(onSent = ignore) {
    clearTimeout(timer);
    timer = null;
    isDue = false;
    other.send(toText(held.splice(0)), onSent);
  }

  // A batch's event and its answers then cost one write, and wake the other process once.
  function flushSoon() {
    if (!isDue) process.nextTick(flush);
    isDue = true;
  }

  return {
    subjects,
    flush,

    offer(parcel) {
      const isParent = other === process;
      if (!isParent && !subjects.has(parcel.subject)) return;

      held.push(parcel);
      if (newsDelayMs && isNews(parcel.subject))
        timer ??= setTimeout(flush, newsDelayMs);
      else flushSoon();
    },
  };
}

/**
 * `attach(other, newsDelayMs?)` adds the process at the other end: each child in the parent, and `process` in a child.
 * With a delay, news does not wake that process by itself until the time is up.
 */
export function createChannel(log) {
  const peers = new Set();
  const listeners = new Map();

  function publish(parcel, sender) {
    for (const peer of peers) if (peer !== sender) peer.offer(parcel);
  }

  function receive(parcel, sender) {
    if (parcel.listensFor) {
      sender.subjects.add(parcel.listensFor);
    } else {
      publish(parcel, sender);
      listeners.get(parcel.subject)?.(parcel);
    }
  }

  const transport = {
    publish,

    attach(other, newsDelayMs) {
      const peer = createPeer(other, newsDelayMs);
      peers.add(peer);

      other.on("disconnect", () => peers.delete(peer));
      other.on("message", (message) => {
        if (typeof message !== "string") return;

        for (const parcel of fromText(message)) receive(parcel, peer);
      });
    },

    subscribe(subject, listener) {
      listeners.set(subject, listener);
      publish({ listensFor: subject });

      return () => listeners.delete(subject);
    },

    // Nothing is lost here, so an answer is awaited for as long as a write may take.
    patienceMs: SILENCE_LIMIT_MS + 5 * SECOND_MS,
    isConnected: () => true,
    cutOffForMs: () => 0,
    onDisconnect: ignore,
    start: ignore,

    /** Resolves once all that was sent has left this process. */
    stop: () =>
      Promise.all(
        [...peers].map(({ flush }) => new Promise((resolve) => flush(resolve))),
      ),
  };

  return createLink(transport, log);
}
