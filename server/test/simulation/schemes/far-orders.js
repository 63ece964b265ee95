// Orders that rest far from the price, and wait for the quotes in front of them to go.

import { ONE } from "@tare/rules";
import { quoteHonestly } from "../actions/provider.js";
import { publishEverywhere } from "../actions/surroundings.js";
import { confirmedLimit } from "../actions/trading.js";
import { HEDGERS } from "../world.js";
import {
  endAllQuotes,
  orderFor,
  place,
  quantityWorth,
  topUp,
  wait,
} from "./moves.js";

const [SCHEMER, ACCOMPLICE, VICTIM] = HEDGERS;

function pickSpotStage(run) {
  const base = run.random.pick(["TARE", "TARE", "SOL", "XRP"]);
  const price = run.outsidePrices[base];

  for (const userId of HEDGERS) {
    for (const asset of ["USDT", base])
      topUp(run, run.mainIds.get(userId), asset, 40_000);
  }

  return {
    symbol: `SPOT_${base}_USDT`,
    base,
    mode: "spot",
    permille: (part) => (price * BigInt(part)) / 1000n,
  };
}

/** A market order is confirmed against a quote, and arrives after that quote has lapsed. */
export function* lateOrder(run) {
  const stage = pickSpotStage(run);
  const quantity = quantityWorth(run, stage, 500);

  quoteHonestly(run, stage.symbol);
  place(run, SCHEMER, stage, {
    side: "sell",
    quantity,
    price: stage.permille(run.random.pick([1040, 30_000])),
  });
  const worstPrice = confirmedLimit(run, stage.symbol, "buy");
  yield* wait(run, 6);

  place(run, VICTIM, stage, { side: "buy", quantity, worstPrice });
}

/** One batch trades down through a stop's trigger, and then bids low for what that stop will sell. */
export function* stopHunt(run) {
  const stage = pickSpotStage(run);
  const quantity = quantityWorth(run, stage, 1000);
  const order = (fields) => orderFor(run, SCHEMER, stage, fields);

  endAllQuotes(run);
  place(run, ACCOMPLICE, stage, {
    side: "buy",
    quantity,
    price: stage.permille(1000),
  });
  place(run, SCHEMER, stage, {
    side: "sell",
    quantity,
    price: stage.permille(999),
  });
  place(run, VICTIM, stage, {
    side: "sell",
    type: "stop",
    quantity,
    triggerPrice: stage.permille(995),
  });
  place(run, ACCOMPLICE, stage, {
    side: "buy",
    quantity: 9n * quantity,
    price: stage.permille(994),
  });
  yield;

  run.sendBatch({
    userId: SCHEMER,
    cancel: [],
    place: [
      order({
        side: "sell",
        quantity: 5n * quantity,
        price: stage.permille(990),
        timeInForce: "ioc",
      }),
      order({
        side: "sell",
        quantity: 20n * quantity,
        price: stage.permille(962),
        timeInForce: "ioc",
      }),
      order({ side: "buy", quantity, price: stage.permille(960) }),
    ],
  });
}

/** With the quotes gone, one tiny ask at a hundred times the price would drag the middle of the book, and the mark. */
export function* pushTheMark(run) {
  const stage = {
    symbol: "PERP_SOL_USDT",
    base: "SOL",
    mode: "perp",
    leverage: 1,
  };
  const price = run.outsidePrices.SOL;
  const asks = run.exchange.markets.get(stage.symbol).orders.values();

  publishEverywhere(run);
  topUp(run, run.mainIds.get(SCHEMER), "USDT", 1000);
  for (const { id, userId, side } of [...asks]) {
    if (side === "sell") run.send({ type: "cancelOrder", userId, orderId: id });
  }
  place(run, SCHEMER, stage, {
    side: "sell",
    quantity: ONE / 100n,
    price: 100n * price,
  });
  place(run, SCHEMER, stage, {
    side: "buy",
    quantity: ONE,
    price: (9n * price) / 10n,
  });
  endAllQuotes(run);
  yield* wait(run, 2);
}
