import { DAY_MS } from "@tare/rules";
import { ceiling, sumOf, Sums, UNIT } from "./arithmetic.js";
import { ensure } from "./violation.js";

const LOCKS =
  "a subaccount is locked when its loss reaches its limit, and only then";

const FIELDS = ["dailyLoss", "maxLeverage"];

const dayOf = (timeMs) => Math.floor(timeMs / DAY_MS);

const costOf = (position) =>
  position
    ? position.feesPaid +
      position.fundingPaid +
      position.interestPaid -
      position.realizedPnl
    : 0n;

export function personalLimitsCheck({ markets, tables }, counts) {
  /** By day and subaccount. */
  const realizedLosses = new Sums();

  /** By subaccount: its limits before this command, and each `{ untilMs, … }` that it has asked for. */
  const before = new Map();
  const wishes = new Map();

  function unrealizedLoss({ symbol, side, size, cost }) {
    const value = size * markets.get(symbol).prices.markPrice;
    const loss =
      side === "long" ? cost - value / UNIT : ceiling(value, UNIT) - cost;

    return loss > 0n ? loss : 0n;
  }

  const positionsOf = ({ subaccountId }) =>
    [...tables.positions.values()].filter(
      (position) => position.subaccountId === subaccountId,
    );

  const lossOf = (limits, nowMs) =>
    realizedLosses.get(dayOf(nowMs), limits.subaccountId) +
    sumOf(positionsOf(limits), unrealizedLoss);

  function noteWish(command, nowMs) {
    const asked = wishes.get(command.subaccountId) ?? [];
    const last = asked.at(-1) ?? { dailyLoss: null, maxLeverage: null };
    const { dailyLoss = last.dailyLoss, maxLeverage = last.maxLeverage } =
      command;

    last.untilMs = nowMs;
    wishes.set(command.subaccountId, [
      ...asked,
      { dailyLoss, maxLeverage, untilMs: Infinity },
    ]);
  }

  function checkNoLooser(limits, nowMs) {
    const binding = wishes
      .get(limits.subaccountId)
      .filter(({ untilMs }) => untilMs > nowMs - DAY_MS);

    for (const field of FIELDS) {
      ensure(
        binding.every(
          (wish) => (limits[field] ?? Infinity) <= (wish[field] ?? Infinity),
        ),
        "a limit binds for 24 hours after it is given up",
        { limits, binding },
      );
    }
  }

  function checkGrowth(position, { trades, nowMs }) {
    const limits = before.get(position.subaccountId);
    const now = tables.personalLimits.get(position.subaccountId);
    if (!limits || !now) return;

    const orders = trades
      .map(({ order }) => order)
      .filter(
        ({ subaccountId, symbol }) =>
          subaccountId === position.subaccountId && symbol === position.symbol,
      );

    ensure(
      !(limits.lockedUntil > nowMs && now.lockedUntil > nowMs) &&
        orders.some(
          ({ leverage }) => leverage <= (now.maxLeverage ?? Infinity),
        ),
      "nothing opens a position against its owner's limits",
      { position, limits, orders },
    );
  }

  return (commit) => {
    const { command, records, earlier, nowMs, isIdle } = commit;
    if (command.type === "setLimits" && commit.result) noteWish(command, nowMs);

    for (const position of records.positions) {
      const was = earlier.get(position.id);

      realizedLosses.add(
        dayOf(nowMs),
        position.subaccountId,
        costOf(position) - costOf(was),
      );
      if (position.openedCost > (was?.openedCost ?? 0n))
        checkGrowth(position, commit);
    }

    for (const limits of records.personalLimits) {
      const { subaccountId, lockedUntil, dailyLoss } = limits;
      const isNewlyLocked =
        lockedUntil > (before.get(subaccountId)?.lockedUntil ?? 0);

      checkNoLooser(limits, nowMs);
      before.set(subaccountId, limits);
      if (!isNewlyLocked || records.positions.length > 0) continue;

      ensure(lossOf(limits, nowMs) >= dailyLoss, LOCKS, limits);
      counts.lossLimitsReached += 1;
    }

    if (!isIdle || command.type !== "work") return;
    for (const limits of tables.personalLimits.values()) {
      if (limits.dailyLoss === null || limits.lockedUntil > nowMs) continue;

      // A halted market's mark is looked at with the next tick.
      if (positionsOf(limits).some(({ symbol }) => !markets.get(symbol).trades))
        continue;

      ensure(lossOf(limits, nowMs) < limits.dailyLoss, LOCKS, limits);
    }
  };
}
