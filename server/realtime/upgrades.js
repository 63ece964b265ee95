import PQueue from "p-queue";
import { addressOf } from "../http/index.js";
import { rest } from "../spare-time.js";

const NO_ROOM =
  "HTTP/1.1 503 Service Unavailable\r\nConnection: close\r\nContent-Length: 0\r\n\r\n";

/** A client that is turned away here tries again by itself. */
const turnAway = (connection) =>
  connection.end(NO_ROOM, () => connection.destroy());

/**
 * Gives the listener for a server's upgrades. A socket's first second costs as much as several orders, and after a
 * restart all phones come together. So they `open` one at a time, first those whose address has the fewest newcomers.
 */
export function queueUpgrades(hub, open) {
  const { context, admission } = hub;
  const queue = new PQueue({ concurrency: 1 });

  return (request, connection, head) => {
    connection.on("error", () => {});

    const address = addressOf(context, request);
    if (!admission.hasRoom(address)) return turnAway(connection);

    const priority = -admission.countNewcomers(address);
    const stopWaiting = admission.onWaiting(address);

    async function takeTurn() {
      // Those that are open already come first.
      await hub.awaitTurn();
      stopWaiting();

      // A socket that opened after the others were closed would keep the server from ever stopping.
      if (hub.isStopping() || !connection.readable) return turnAway(connection);

      const resting = rest();
      open(request, connection, head);
      return resting;
    }

    return queue.add(takeTurn, { priority });
  };
}
