import { ONE, parseUnits } from "../decimal.js";
import { SECOND_MS } from "../time.js";

const setting = (initial, least, most, meaning) => ({
  initial: parseUnits(initial),
  least: parseUnits(least),
  most: parseUnits(most),
  meaning,
});

/** The numbers that an operator may change. Rates are fractions. */
export const RULE_SETTINGS = {
  perpBandRate: setting(
    "0.03",
    "0.001",
    "0.5",
    "How far beyond the mark a perpetual may trade",
  ),
  spotBandRate: setting(
    "0.05",
    "0.001",
    "0.5",
    "How far beyond the index spot and margin may trade",
  ),
  marketSlippageRate: setting(
    "0.01",
    "0",
    "0.5",
    "How far beyond the best price a market order goes",
  ),
  hourlyInterestRate: setting(
    "0.00001",
    "0",
    "0.001",
    "Interest on margin loans, each hour",
  ),
  indexMinSources: setting(
    "2",
    "1",
    "100",
    "Providers that must agree on an index price",
  ),
  indexToleranceRate: setting(
    "0.01",
    "0.0001",
    "0.5",
    "How near the median a provider must be to agree",
  ),
  fundingCapRate: setting(
    "0.00375",
    "0",
    "0.03",
    "The largest funding rate for one period",
  ),
  impactNotional: setting(
    "4000",
    "1",
    "100000000",
    "The USDT size at which the funding premium is measured",
  ),
  insuranceBudgetRate: setting(
    "0.1",
    "0",
    "1",
    "The share of the insurance fund that one market may cost it in 24 hours",
  ),
  positionCapUsd: setting(
    "1000000",
    "0",
    "1000000000000",
    "USDT of positions and their orders that a user may have in a market with no cap of its own",
  ),
  deleverageDelaySeconds: setting(
    "10",
    "0",
    "3600",
    "How long the book has to take a liquidated perpetual before deleveraging",
  ),
  reopeningSeconds: setting(
    "5",
    "0",
    "60",
    "The longest that stops and the fund's sales wait for an emptied book to refill",
  ),
  stakingApr: setting("0.05", "0", "1", "Yearly reward on staked TARE"),
  userRebateReview: setting(
    "2000",
    "0",
    "1000000000000",
    "TARE of rebates in a day above which a user's wait for review",
  ),
  dailyRebateReview: setting(
    "200000",
    "0",
    "1000000000000",
    "TARE of all rebates in a day above which the largest wait for review",
  ),
  rebateStakeReviewRate: setting(
    "0.001",
    "0",
    "1000",
    "Share of the stake above which a day's rebate, if mostly earned with other fee-free customers, waits for review",
  ),
  withdrawalReviewUsd: setting(
    "50000",
    "0",
    "1000000000000",
    "USD in 24 hours above which a user's withdrawals wait for review",
  ),
};

export const DEFAULT_SETTINGS = Object.fromEntries(
  Object.entries(RULE_SETTINGS).map(([name, { initial }]) => [name, initial]),
);

/** For a setting that is in seconds. */
export const settingMs = (seconds) =>
  Number((seconds * BigInt(SECOND_MS)) / ONE);
