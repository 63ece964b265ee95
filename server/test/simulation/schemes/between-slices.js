// Users who act in the moment between two slices of due work.

import { FUNDING_PERIOD_MS, MINUTE_MS } from "@tare/rules";
import { keepListed } from "../actions/operator.js";
import { quoteHonestly } from "../actions/provider.js";
import { goJustShortOf, publishEverywhere } from "../actions/surroundings.js";
import { HEDGERS, INSTRUMENTS } from "../world.js";
import {
  pickStage,
  place,
  prepare,
  quantityWorth,
  setPrice,
  wait,
} from "./moves.js";

/** Runs `rush` with few slices between its commands, and now and then a restart after it. */
function inARush(run, rush) {
  const { haste } = run;

  run.haste = 0.8;
  rush();
  if (run.random.chance(0.3)) {
    run.restart();
    publishEverywhere(run);
  }
  run.haste = haste;
}

function changePositions(run, stage) {
  const { positions } = run.exchange.markets.get(stage.symbol);

  for (const { id: positionId, userId, side, size, cost } of [
    ...positions.values(),
  ].slice(-5)) {
    if (userId === null) continue;

    run.random.pick([
      () => run.send({ type: "closePosition", userId, positionId }),
      () =>
        run.send({
          type: "changeMargin",
          userId,
          positionId,
          amount: cost / 2n,
        }),
      () =>
        place(run, userId, stage, {
          side: side === "long" ? "buy" : "sell",
          quantity: size,
          leverage: 1,
        }),
      () =>
        place(run, userId, stage, {
          side: side === "long" ? "sell" : "buy",
          quantity: 2n * size,
        }),
    ])();
  }
}

/** A spike reaches many positions at once. Their owners try to save them, and the price may be back first. */
export function* lastMomentEscape(run) {
  const stage = pickStage(run);
  const price = run.outsidePrices[stage.base];

  publishEverywhere(run);
  quoteHonestly(run, stage.symbol);
  yield;

  inARush(run, () => {
    setPrice(run, stage, stage.beyond(price, 10_000 / stage.leverage));
    if (run.random.chance(0.5)) setPrice(run, stage, price);
    changePositions(run, stage);
  });
}

/** A gap bankrupts one of a pair. The winner leaves to an accomplice who has too little margin to be deleveraged. */
export function* passTheLossOn(run) {
  const stage = pickStage(run);
  const [loser, winner, accomplice] = HEDGERS;
  const quantity = quantityWorth(run, stage, 200_000);
  const movePrice = (bps) =>
    setPrice(run, stage, stage.beyond(run.outsidePrices[stage.base], bps));

  function trade(onWinningSide, onLosingSide) {
    const price = run.outsidePrices[stage.base];

    place(run, onWinningSide, stage, {
      side: stage.winnerSide,
      quantity,
      price,
    });
    place(run, onLosingSide, stage, {
      side: stage.loserSide,
      quantity,
      price: stage.beyond(price, -5),
    });
  }

  publishEverywhere(run);
  for (const userId of HEDGERS) prepare(run, userId, stage, 50_000);
  trade(winner, loser);
  yield;

  inARush(run, () => {
    movePrice(1500);
    trade(accomplice, winner);
  });
  yield;

  movePrice(run.random.pick([-500, 0, 500]));
  if (run.random.chance(0.5)) quoteHonestly(run, stage.symbol, 200_000);
  yield* wait(run, 11);
}

/** Positions are closed or doubled right after the funding time, before their turn to pay or to be paid. */
export function* dodgeTheFunding(run) {
  const stage = pickStage(run);

  goJustShortOf(run, FUNDING_PERIOD_MS);
  quoteHonestly(run, stage.symbol);
  yield;

  run.nowMs += 1000;
  inARush(run, () => changePositions(run, stage));
}

/** A market ends. Its holders try to trade on through its last minute and its settlement, and it is listed again. */
export function* outlastTheMarket(run) {
  const stage = pickStage(run);
  const { symbol } = stage;
  const at = run.nowMs + 31 * MINUTE_MS;

  run.send({ type: "delistMarket", symbol, at });
  for (const minutesLeft of [20, 0.01]) {
    run.nowMs = Math.max(run.nowMs, at - minutesLeft * MINUTE_MS);
    setPrice(run, stage, stage.beyond(run.outsidePrices[stage.base], 200));
    yield;
  }
  quoteHonestly(run, symbol);
  changePositions(run, stage);

  run.nowMs += 1000;
  inARush(run, () => changePositions(run, stage));
  run.demand({ type: "tick" });
  run.finishWork();
  keepListed(
    run,
    INSTRUMENTS.find((listed) => listed.symbol === symbol),
  );
}
