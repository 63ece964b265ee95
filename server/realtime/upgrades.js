import { setImmediate as endOfTurn } from "node:timers/promises";
import { SECOND_MS } from "@tare/rules";
import PQueue from "p-queue";
import { addressOf, ownerOf } from "../http/index.js";
import { rest } from "../spare-time.js";

/** After so long a wait, a phone's prices matter more than the others' milliseconds. */
export const HURRY_AFTER_MS = 5 * SECOND_MS;

/** The app gives up after 15 s. In a line longer than that, whoever is first would always be about to. */
export const MAX_WAIT_MS = 12 * SECOND_MS;

const NO_ROOM =
  "HTTP/1.1 503 Service Unavailable\r\nConnection: close\r\nContent-Length: 0\r\n\r\n";

/** A client that is turned away here tries again by itself. */
const turnAway = (connection) =>
  connection.end(NO_ROOM, () => connection.destroy());

/** Gives `inTurn(owner, task)`. Tasks run one at a time, each owner's in order, and the owners in rotation. */
function createRotation() {
  const firsts = new PQueue({ concurrency: 1 });
  const lines = new Map();

  return (owner, task) => {
    if (!lines.has(owner))
      lines.set(
        owner,
        new PQueue({ concurrency: 1 }).on("idle", () => lines.delete(owner)),
      );

    return lines.get(owner).add(() => firsts.add(task));
  };
}

/**
 * Gives the listener for a server's upgrades. A socket's first second costs as much as several orders, and after a
 * restart all phones come together. So they `open` one at a time, with rests between them.
 */
export function queueUpgrades(hub, open) {
  const { context, admission } = hub;
  const inTurn = createRotation();

  return (request, connection, head) => {
    connection.on("error", () => {});

    const address = addressOf(context, request);
    if (!admission.hasRoom(address)) return turnAway(connection);

    const stopWaiting = admission.onWaiting(address);
    const arrivedAtMs = performance.now();

    return inTurn(ownerOf(address), async () => {
      const waitedMs = performance.now() - arrivedAtMs;
      const isHurried = waitedMs > HURRY_AFTER_MS;

      // A socket that opened after the others were closed would keep the server from ever stopping.
      const mayOpen = () =>
        connection.readable && waitedMs < MAX_WAIT_MS && !hub.isStopping();

      if (mayOpen()) await (isHurried ? endOfTurn() : hub.awaitTurn());
      stopWaiting();
      if (!mayOpen()) return turnAway(connection);

      const resting = isHurried ? null : rest();
      open(request, connection, head);
      return resting;
    });
  };
}
