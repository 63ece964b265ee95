/**
 * What a ledger row means to the user whose account it changes, by its cause.
 *
 * - `external`: it crosses the exchange's border, so it is neither gain nor loss
 * - `internal`: it stays among the user's own accounts
 * - `reward` and `fee`: a gain and a cost outside any market
 * - `margin`: between a subaccount and its position
 * - `delivery`: a leg of a purchase without a fill, when a delisting pays a margin long in coins
 * - `ofFill`: its fill says it all
 */
export const CAUSES = {
  deposit: "external",
  withdrawal: "external",
  house_transfer: "external",
  transfer: "internal",
  stake: "internal",
  unstake: "internal",
  staking_reward: "reward",
  trade_rebate: "reward",
  referral_rebate: "reward",
  withdrawal_fee: "fee",
  dust_forfeited: "fee",
  margin_posted: "margin",
  margin_added: "margin",
  margin_removed: "margin",
  position_closed: "margin",
  settlement: "delivery",
  trade: "ofFill",
  trading_fee: "ofFill",
};
