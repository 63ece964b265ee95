// Funding and interest are paid in slices, but on what was held when they fell due.

import { ceiling, signed, UNIT } from "./arithmetic.js";
import { ensure } from "./violation.js";

const HOUR_MS = 3_600_000;

const add = (sums, id, amount) => sums.set(id, (sums.get(id) ?? 0n) + amount);

export function carryCheck(exchange, counts) {
  /** The positions that stood at the full hours that are not yet paid for: those up to `untilMs`. */
  let hours = [];
  let lastHour = null;
  const unpaidFunding = new Map();
  const unpaidInterest = new Map();

  function noteHour(nowMs, changed, earlier) {
    const positions = [...exchange.tables.positions.values()]
      .filter(({ id }) => !earlier.has(id))
      .concat(changed.flatMap(({ id }) => earlier.get(id) ?? []));
    const rate = exchange.setting("hourlyInterestRate");

    hours.push({ untilMs: nowMs, positions });
    for (const { id, userId, symbol, side, loan, cost, margin } of positions) {
      if (userId === null || loan === 0n || rate === 0n) continue;
      if (exchange.markets.get(symbol).instrument.status === "delisted")
        continue;

      // At least this much. A short's loan is valued at a mark, and it pays only from what it holds.
      add(
        unpaidInterest,
        id,
        side === "long"
          ? ceiling(loan * rate, UNIT)
          : BigInt(cost + margin > 0n),
      );
    }
  }

  function noteFunding({ symbol, rate, markPrice, fundedAt }) {
    const { positions } = hours.find(({ untilMs }) => untilMs >= fundedAt);

    for (const position of positions) {
      if (position.symbol !== symbol) continue;

      const owed = signed(position, position.size * markPrice * rate);
      add(
        unpaidFunding,
        position.id,
        owed > 0n ? ceiling(owed, UNIT * UNIT) : owed / (UNIT * UNIT),
      );
    }
  }

  function notePayments({ ledger, positions }) {
    for (const {
      cause,
      fromAccountId: from,
      toAccountId: to,
      amount,
    } of ledger) {
      if (cause === "interest") add(unpaidInterest, from, -amount);
      if (cause !== "funding") continue;

      if (positions.some(({ id }) => id === from))
        add(unpaidFunding, from, -amount);
      if (positions.some(({ id }) => id === to)) add(unpaidFunding, to, amount);
    }
  }

  function checkAllPaid() {
    for (const [positionId, unpaid] of unpaidFunding)
      ensure(
        unpaid === 0n,
        "a position pays funding on its size at the funding time",
        { positionId, unpaid },
      );
    for (const [positionId, unpaid] of unpaidInterest)
      ensure(
        unpaid <= 0n,
        "a loan pays interest for each full hour that it sees",
        { positionId, unpaid },
      );

    hours = [];
    unpaidFunding.clear();
    unpaidInterest.clear();
  }

  return ({ command, records, earlier, nowMs, isIdle }) => {
    const hour = Math.floor(nowMs / HOUR_MS);
    if (hour !== lastHour) noteHour(nowMs, records.positions, earlier);
    lastHour = hour;

    records.fundings.forEach(noteFunding);
    notePayments(records);

    if (hours.length + unpaidFunding.size === 0) return;
    if (command.type !== "work" && records.positions.length > 0)
      counts.changesWhileCharging += 1;
    if (isIdle) checkAllPaid();
  };
}
