import { convert } from "./actions/conversions.js";
import * as operator from "./actions/operator.js";
import * as riskFirst from "./actions/risk-first.js";
import * as surroundings from "./actions/surroundings.js";
import * as trading from "./actions/trading.js";
import * as wallet from "./actions/wallet.js";
import {
  dodgeTheFunding,
  lastMomentEscape,
  outlastTheMarket,
  passTheLossOn,
} from "./schemes/between-slices.js";
import { lateOrder, pushTheMark, stopHunt } from "./schemes/far-orders.js";
import { hedgedPair } from "./schemes/hedged-pair.js";
import { lapseAtTheTop, upset } from "./schemes/upsets.js";

const USUAL_WEIGHTS = [
  [trading.placeOddOrder, 15],
  [trading.cancelOrder, 50],
  [trading.cancelAllOrders, 10],
  [trading.cancelAfter, 6],
  [trading.batchOrders, 15],
  [trading.editStop, 10],
  [trading.closePosition, 25],
  [trading.changeMargin, 20],
  [trading.attachStop, 25],
  [trading.replaceQuotes, 50],
  [trading.endQuotes, 4],
  [riskFirst.placeBracket, 100],
  [riskFirst.placeFillOrKill, 30],
  [riskFirst.amendOrder, 40],
  [riskFirst.closeAtLimit, 8],
  [riskFirst.closePositions, 3],
  [riskFirst.reversePosition, 10],
  [riskFirst.setStops, 6],
  [riskFirst.setLimits, 8],
  [convert, 30],
  [wallet.deposit, 15],
  [wallet.transfer, 12],
  [wallet.requestWithdrawal, 6],
  [wallet.advanceWithdrawal, 25],
  [wallet.stake, 5],
  [wallet.unstake, 8],
  [wallet.payRewards, 4],
  [wallet.createSubaccount, 2],
  [wallet.deleteSubaccount, 4],
  [wallet.moveHouseFunds, 3],
  [surroundings.gap, 8],
  [surroundings.tick, 25],
  [surroundings.pause, 1],
  [surroundings.nearBoundary, 2],
  [operator.changeInstrument, 3],
  [operator.changeSetting, 1],
  [operator.haltOrResume, 3],
  [operator.delistOrKeep, 1],
  [operator.freezeUser, 3],
  [surroundings.repeatRequest, 25],
  [surroundings.restart, 1],
  [surroundings.raiseTheFees, 1],
  [surroundings.startTwin, 1],
];

/** Attempts to profit from the exchange's own mechanisms. Each yields wherever others may act in between. */
export const SCHEMES = [
  hedgedPair,
  hedgedPair,
  upset,
  upset,
  lapseAtTheTop,
  lateOrder,
  stopHunt,
  pushTheMark,
  lastMomentEscape,
  dodgeTheFunding,
  outlastTheMarket,
  passTheLossOn,
];

/**
 * A list to draw actions from. Each run leaves some out and favours others, since a fault often hides behind an
 * action that happens to repair it. Orders and prices are always there.
 */
export function pickMix(random) {
  const weights = [
    [trading.placeOrder, 500],
    [surroundings.drift, 120],
    ...USUAL_WEIGHTS.map(([action, weight]) => [
      action,
      weight * random.pick([0, 1, 1, 1, 3]),
    ]),
  ];

  return weights.flatMap(([action, weight]) => Array(weight).fill(action));
}
