// A charge is fixed at its hour, in one step, and then taken from the market's positions one at a time.

import {
  COLLATERAL,
  FUNDING_PERIOD_MS,
  HOUR_MS,
  periodStart,
} from "@tare/rules";
import { move } from "../accounts/ledger.js";
import { inEachLane } from "../lanes.js";
import { owesCharges } from "./carry.js";
import { chargeUnlessBreached } from "./guards.js";
import { liquidate } from "./liquidation.js";
import { changeRisk } from "./market-risk.js";

/** The last settled hour is stored with its charges, so missed hours are caught up and none is charged twice. */
const SETTLED_HOUR = "settled_hour";

export function firstUnchargedHour({ checkpoints, now }) {
  return checkpoints.has(SETTLED_HOUR)
    ? Number(checkpoints.get(SETTLED_HOUR)) + HOUR_MS
    : periodStart(now, HOUR_MS);
}

export function fixCharges(state) {
  const firstHour = firstUnchargedHour(state);
  if (firstHour > state.now) return;

  inEachLane(state.markets.values(), (market) =>
    fixCharge(state, market, firstHour),
  );
  state.setCheckpoint(SETTLED_HOUR, String(periodStart(state.now, HOUR_MS)));
  state.wakeAll();
}

/** Fixes what the market's positions owe for the full hours from `firstHour` until now. */
export function fixCharge(state, market, firstHour) {
  const lastHour = periodStart(state.now, HOUR_MS);
  if (firstHour > lastHour) return;

  market.pricesChanged = true;
  const charge = market.paysFunding
    ? takeFunding(state, market, firstHour, lastHour)
    : interestCharge(market, firstHour, lastHour);
  if (charge === null) return;

  changeRisk(state, market, {
    charges: [
      ...market.risk.charges,
      { ...charge, markPrice: market.markPrice, id: null },
    ],
  });
  market.uncharged = null;
}

function interestCharge(
  { positions, settings, isDelisted },
  firstHour,
  lastHour,
) {
  if (positions.size === 0 || isDelisted) return null;

  return { firstHour, lastHour, rate: settings.hourlyInterestRate };
}

/** Of several funding times, only the first can have samples. */
function takeFunding(state, market, firstHour, lastHour) {
  const hour =
    periodStart(firstHour - 1, FUNDING_PERIOD_MS) + FUNDING_PERIOD_MS;
  if (hour > lastHour || market.premiumSamples === 0) return null;

  const rate = market.fundingRate;
  market.forgetPremiums();
  state.changes.touch(market);

  return { firstHour: hour, lastHour: hour, rate };
}

export function chargeNext(state, market) {
  const { charges } = market.risk;
  if (charges.length === 0) return false;

  if (market.paysFunding) recordFundings(state, market);

  market.uncharged ??= market.positions.values();
  const { value: position, done } = market.uncharged.next();

  if (done) endCharges(state, market);
  else if (owesCharges(position)) bringUpToDate(state, position);

  return true;
}

function recordFundings(state, { symbol, risk }) {
  for (const charge of risk.charges.filter(({ id }) => id === null)) {
    charge.id = state.newId();
    state.changes.touch(risk);

    const { id, rate, markPrice, lastHour: fundedAt } = charge;
    state.changes.records.fundings.push({
      id,
      symbol,
      rate,
      markPrice,
      fundedAt,
    });
  }
}

/** Funding leaves the clearing account as it was: the fund gets what rounding has left there. */
function endCharges(state, market) {
  const { charges, fundingInClearing } = market.risk;

  move(state, {
    from: state.house.clearing,
    to: state.house.insurance,
    asset: COLLATERAL,
    amount: fundingInClearing,
    cause: "funding",
    referenceId: charges.at(-1).id,
  });
  changeRisk(state, market, { charges: [], fundingInClearing: 0n });
  market.uncharged = null;
}

/** Does to one position all that is due. Says whether it is still open. */
export function bringUpToDate(state, position) {
  const breach = chargeUnlessBreached(state, position);
  if (breach) liquidate(state, position, breach);

  return breach === null;
}
