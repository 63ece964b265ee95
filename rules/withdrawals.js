// What the withdrawal form and the server both check. `terms` are an asset's on a network, with amounts in units.

import { nameProblem } from "./account/names.js";
import { DECIMALS, max, roundDownTo } from "./decimal.js";
import { Refusal, shortfall } from "./refusal.js";
import { DAY_MS } from "./time.js";

const MAX_ADDRESS_NAME_LENGTH = 40;

/** How long a new address waits while the allowlist is on, and how long turning it off takes. */
export const ALLOWLIST_DELAY_MS = DAY_MS;

/** A payment between two accounts of this exchange has no transaction. This and its id stand in for the hash. */
export const INTERNAL_HASH_PREFIX = "internal-";

export const addressNameProblem = nameProblem(MAX_ADDRESS_NAME_LENGTH);

const stepOf = ({ decimals }) =>
  BigInt("1".padEnd(DECIMALS - decimals + 1, "0"));

export function withdrawalAmountProblem(amount, terms) {
  const { asset, minWithdrawal, decimals } = terms;

  if (amount < minWithdrawal)
    return new Refusal(
      "below_min_withdrawal",
      { asset, minWithdrawal },
      "amount",
    );
  if (amount % stepOf(terms) !== 0n)
    return new Refusal("too_precise", { asset, decimals }, "amount");

  return null;
}

/** The fee is charged on top of the amount. */
export function withdrawalShortfall(amount, { asset, fee, available }) {
  const refusal = shortfall(amount + fee, available, asset);
  if (!refusal || fee === 0n) return refusal;

  const params = { ...refusal.params, case: "with_network_fee", fee };
  return new Refusal(refusal.code, params, refusal.field);
}

export const largestWithdrawal = (terms) =>
  roundDownTo(max(terms.available - terms.fee, 0n), stepOf(terms));
