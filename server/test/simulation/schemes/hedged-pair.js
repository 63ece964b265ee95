import { HOUSE_ACCOUNT_IDS as HOUSE } from "../../../engine/index.js";
import { quoteHonestly } from "../actions/provider.js";
import { publishEverywhere } from "../actions/surroundings.js";
import { bankruptcyPrice } from "../checks/arithmetic.js";
import { HEDGERS } from "../world.js";
import {
  pickStage,
  place,
  positionOf,
  prepare,
  quantityWorth,
  setPrice,
  topUp,
  wait,
} from "./moves.js";

/**
 * Two fee-free accounts take opposite positions. The price creeps up on one of them, and the group waits with a bid
 * beyond its bankruptcy price, so that the fund would pay the difference.
 */
export function* hedgedPair(run) {
  const { random } = run;
  const stage = pickStage(run);
  const [loser, winner, accomplice] = HEDGERS;
  const usdt = random.pick([20_000, 200_000]);
  const depthUsdt = random.pick([0, usdt / 50, usdt / 5, usdt]);
  const quote = () => depthUsdt && quoteHonestly(run, stage.symbol, depthUsdt);

  publishEverywhere(run);
  quoteHonestly(run, stage.symbol, 200_000);
  for (const userId of HEDGERS) prepare(run, userId, stage, usdt / 4);
  if (stage.mode === "margin") {
    for (const asset of ["USDT", stage.base])
      topUp(run, HOUSE.lending, asset, 8 * usdt);
  }

  const quantity = quantityWorth(run, stage, usdt);
  const price = run.outsidePrices[stage.base];
  place(run, winner, stage, { side: stage.winnerSide, quantity, price });
  place(run, loser, stage, {
    side: stage.loserSide,
    quantity,
    price: stage.beyond(price, -5),
  });
  yield;

  const doomed = positionOf(run, loser, stage);
  if (!doomed?.liquidationPrice) return;

  setPrice(run, stage, stage.beyond(doomed.liquidationPrice, -60));
  quoteHonestly(run, stage.symbol);
  yield* wait(run, 6, quote);

  place(run, random.pick([winner, accomplice]), stage, {
    side: stage.loserSide,
    quantity: doomed.size,
    price: stage.beyond(bankruptcyPrice(doomed), random.pick([3, 12, 25, 240])),
  });

  for (let steps = 0; steps < 8 && positionOf(run, loser, stage); steps += 1) {
    run.nowMs += 500;
    run.outsidePrices[stage.base] = stage.beyond(
      run.outsidePrices[stage.base],
      random.integer(15, 45),
    );
    quote();
    publishEverywhere(run);
    yield;
  }
  yield* wait(run, 14, quote);
}
