import { compare, DUST_LIMIT_USD, multiplyUp, Refusal } from "@tare/rules";
import { requireNotFrozen, usdPriceOf } from "../lookup.js";
import { move } from "./ledger.js";
import { removeSubaccount, requireEmpty, requireIdle } from "./subaccounts.js";

/** Refuses as `closeAccount` would. It changes nothing, so it needs no 2FA code. */
export function checkClosing(state, { userId, forfeitDust }) {
  const trader = state.traders.get(userId);
  if (!trader) return null;

  const funds = fundsOf(trader);
  requireNotFrozen(trader);
  trader.subaccounts.forEach(isDust(state, funds) ? requireIdle : requireEmpty);
  if (trader.staked > 0n || trader.unstakes.length > 0) {
    throw new Refusal("stake_not_empty");
  }

  // Last, so that this way out is offered only when it will work.
  if (funds.length > 0 && !forfeitDust) {
    throw new Refusal(
      "subaccount_not_empty",
      { case: "dust", limitUsd: DUST_LIMIT_USD },
      "forfeitDust",
    );
  }

  return null;
}

/** Closing an account that is already closed changes nothing. */
export function closeAccount(state, command) {
  const trader = state.traders.get(command.userId);
  if (!trader) return null;

  checkClosing(state, command);
  for (const { account, asset, available } of fundsOf(trader)) {
    move(state, {
      from: account,
      to: state.house.fees,
      asset,
      amount: available,
      cause: "dust_forfeited",
      referenceId: account.id,
    });
  }

  for (const subaccount of trader.subaccounts)
    removeSubaccount(state, subaccount);
  state.traders.delete(trader.userId);
  trader.closedAt = state.now;
  state.changes.touch(trader);

  return null;
}

/** Sorted, because the order in which balances were first held is lost at a reload. */
const fundsOf = ({ subaccounts }) =>
  subaccounts.flatMap(({ balances }) =>
    balances
      .filter(({ available }) => available > 0n)
      .sort((a, b) => compare(a.asset, b.asset)),
  );

/** An asset without a price may be worth anything. */
function isDust(state, funds) {
  let totalUsd = 0n;

  for (const { asset, available } of funds) {
    const price = usdPriceOf(state, asset);
    if (!price) return false;

    totalUsd += multiplyUp(available, price);
  }

  return totalUsd < DUST_LIMIT_USD;
}
