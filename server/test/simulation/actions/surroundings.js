// What happens to traders: prices, time, lost replies and restarts.

import { DAY_MS, HOUR_MS, MINUTE_MS, clamp, multiplyDown } from "@tare/rules";
import { COINS, CONNECTIONS, FIRST_PRICES, INDEX_PROVIDERS } from "../world.js";

export function indexReports({ outsidePrices: { SOL, XRP } }) {
  return INDEX_PROVIDERS.map((userId) => ({
    type: "publishIndex",
    userId,
    prices: { SOL, XRP },
  }));
}

export function publishEverywhere(run) {
  for (const report of indexReports(run)) run.demand(report);
}

function moveOutsidePrice({ random, outsidePrices }, percent) {
  const coin = random.pick(COINS);
  const moved = random.percentOf(
    outsidePrices[coin],
    100 - percent,
    100 + percent,
  );

  outsidePrices[coin] = clamp(
    moved,
    FIRST_PRICES[coin] / 4n,
    FIRST_PRICES[coin] * 4n,
  );
}

export function drift(run) {
  moveOutsidePrice(run, run.random.pick([0, 0, 1]));
  run.demand(run.random.pick(indexReports(run)));
}

export function gap(run) {
  moveOutsidePrice(run, run.random.pick([6, 25, 60]));
  publishEverywhere(run);
}

export function tick(run) {
  run.nowMs += 1000;
  run.demand({ type: "tick" });
}

/** Long enough for the index to go stale. The next command, whatever it is, sets off the timed work. */
export function pause(run) {
  run.nowMs += run.random.pick([
    31_000,
    MINUTE_MS,
    HOUR_MS,
    9 * HOUR_MS,
    2 * DAY_MS,
  ]);
}

/** Stops a second before a period ends, so that it does so with a fresh index. */
export function goJustShortOf(run, periodMs) {
  run.nowMs += periodMs - ((run.nowMs + 1000) % periodMs);
  publishEverywhere(run);
}

export function nearBoundary(run) {
  goJustShortOf(run, run.random.pick([HOUR_MS, 8 * HOUR_MS, DAY_MS]));
}

export function repeatRequest(run) {
  run.send(run.random.pick(run.recentCommands));
}

export function restart(run) {
  run.restart();
}

/** Restarts on tables as a release without fees would have left them: no resting buy holds one. */
export function raiseTheFees(run) {
  const { tables } = run;

  for (const order of tables.orders.values()) {
    const notional = multiplyDown(
      order.quantity - order.filledQty,
      order.price ?? 0n,
    );
    if (order.mode !== "spot" || order.side !== "buy" || order.hold <= notional)
      continue;

    const fee = order.hold - notional;
    const balance = tables.balance(order.subaccountId, "USDT");
    run.exchange.rewrite({
      orders: [{ ...order, hold: notional }],
      balances: [
        {
          ...balance,
          available: balance.available + fee,
          locked: balance.locked - fee,
        },
      ],
    });
  }
  run.restart();
}

/** Lets all that is never stored run out (quotes, reports, the mark's average), so that a twin must act the same. */
export function startTwin(run) {
  for (const connectionId of CONNECTIONS)
    run.demand({ type: "endQuotes", connectionId });
  run.nowMs += 3 * MINUTE_MS;
  run.demand({ type: "tick" });
  run.finishWork();

  run.startTwin();
  publishEverywhere(run);
}
