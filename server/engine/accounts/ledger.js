import { Refusal, shortfall } from "@tare/rules";

function takeAvailable(balance, amount) {
  balance.available -= amount;

  if (balance.available < 0n && balance.account.customerId !== null) {
    throw new Error(
      `Account ${balance.account.id} overdrew its ${balance.asset}`,
    );
  }
}

/** The only way in which money changes hands. A negative amount moves the other way. */
export function move(state, { from, to, asset, amount, cause, referenceId }) {
  if (amount === 0n) return;
  if (amount < 0n) {
    move(state, {
      from: to,
      to: from,
      asset,
      amount: -amount,
      cause,
      referenceId,
    });
    return;
  }

  const debited = from.balanceOf(asset);
  const credited = to.balanceOf(asset);
  takeAvailable(debited, amount);
  credited.available += amount;

  state.changes.touchBalance(debited);
  state.changes.touchBalance(credited);
  state.changes.records.ledger.push({
    id: state.newId(),
    fromAccountId: from.id,
    toAccountId: to.id,
    asset,
    amount,
    cause,
    referenceId,
    createdAt: state.now,
  });
}

/** Holds funds for an order or a withdrawal. A negative amount frees them. */
export function lock(state, balance, amount) {
  takeAvailable(balance, amount);
  balance.locked += amount;
  state.changes.touchBalance(balance);
}

/** The same for a quote, which changes nothing that is stored. */
export function lockForQuote(balance, amount) {
  takeAvailable(balance, amount);
  balance.quoted += amount;
}

export function requireAvailable({ available, asset }, amount, field) {
  const refusal = shortfall(amount, available, asset, field);

  if (refusal) throw refusal;
}

/** A request may name any asset, so this makes no balance for one that the account never had. */
export function requireFunds(account, asset, amount, field) {
  const balance = account.findBalance(asset) ?? { available: 0n, asset };

  requireAvailable(balance, amount, field);
}

/** For an amount that a request names itself. */
export function requirePositive(amount) {
  if (amount <= 0n) throw new Refusal("invalid_amount", {}, "amount");
}

export function requireSpendable(account, asset, amount) {
  requirePositive(amount);
  requireFunds(account, asset, amount);
}
