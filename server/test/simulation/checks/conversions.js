import { ceiling, UNIT } from "./arithmetic.js";
import { ensure } from "./violation.js";

/** What the ledger moved into an account, less what it moved out. */
const gainIn = (ledger, accountId, asset) =>
  ledger
    .filter((entry) => entry.asset === asset)
    .reduce(
      (sum, { fromAccountId, toAccountId, amount }) =>
        sum +
        (toAccountId === accountId ? amount : 0n) -
        (fromAccountId === accountId ? amount : 0n),
      0n,
    );

const paysTakerFee = ({ price, qty, fee }) =>
  fee === ceiling(price * qty * 5n, 10_000n * UNIT);

export const conversionsCheck =
  (exchange, counts) =>
  ({ command, result, records: { ledger, fills } }) => {
    if (command.type !== "convert" || !result) return;

    const { subaccountId, from, to, amount, minReceive } = command;
    const { spent, received, leftover } = result;
    const told = { USDT: leftover, [from]: -spent, [to]: received };
    const own = fills.filter((fill) => fill.subaccountId === subaccountId);

    ensure(
      spent <= amount && received >= minReceive && leftover >= 0n,
      "a conversion keeps to what was confirmed",
      result,
    );
    ensure(
      Object.entries(told).every(
        ([asset, gain]) => gainIn(ledger, subaccountId, asset) === gain,
      ),
      "a conversion's answer is what the ledger moved",
      result,
    );
    ensure(
      own.every(paysTakerFee) || result.fee === 0n,
      "a conversion pays the usual fees",
      own,
    );
    counts.conversions += 1;
  };
