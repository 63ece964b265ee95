// The transport between the processes of one `tare serve`: Node's own channel. The parent passes each parcel on to
// the children that listen for it, unopened.

import { SECOND_MS } from "@tare/rules";
import { SILENCE_LIMIT_MS } from "../database/pool.js";
import { createLink } from "./link.js";

// A send fails only if the other process has ended, which is noticed elsewhere.
const ignore = () => {};

/** `attach(peer)` adds the process at the other end: each child in the parent, and `process` in a child. */
export function createChannel(log) {
  const subjectsByPeer = new Map();
  const listeners = new Map();

  // The parent gets everything.
  const wants = (peer, subject) =>
    peer === process || subjectsByPeer.get(peer).has(subject);

  function publish(parcel, sender) {
    for (const peer of subjectsByPeer.keys()) {
      if (peer !== sender && wants(peer, parcel.subject))
        peer.send(parcel, ignore);
    }
  }

  function attach(peer) {
    const subjects = new Set();
    subjectsByPeer.set(peer, subjects);

    peer.on("disconnect", () => subjectsByPeer.delete(peer));
    peer.on("message", (parcel) => {
      if (parcel.listensFor) subjects.add(parcel.listensFor);
      if (!parcel.bytes) return;

      publish(parcel, peer);
      listeners.get(parcel.subject)?.(parcel);
    });
  }

  const transport = {
    attach,
    publish,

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
        [...subjectsByPeer.keys()].map(
          (peer) => new Promise((resolve) => peer.send({}, resolve)),
        ),
      ),
  };

  return createLink(transport, log);
}
