import {
  DAY_MS,
  DEFAULT_SETTINGS,
  max,
  MINUTE_MS,
  roundDownTo,
  SECOND_MS,
} from "@tare/rules";
import { HOUSE_ACCOUNT_IDS, OPERATOR_ACCOUNTS } from "../../engine/index.js";
import { keepListed, liftPositionCap } from "./actions/operator.js";
import { publishEverywhere } from "./actions/surroundings.js";
import { fund, withdrawalRequest } from "./actions/wallet.js";
import { ensure } from "./checks/violation.js";
import { ASSETS, CONNECTIONS, INSTRUMENTS, worth } from "./world.js";

const LAST_RESORT = "last-resort";
const MAY_KEEP_FUNDS = ["custody", ...OPERATOR_ACCOUNTS].map(
  (name) => HOUSE_ACCOUNT_IDS[name],
);

const rowsOf = ({ tables }, table) => [...tables[table].values()];

/** Everyone leaves, by the commands that users have. Whatever was stuck or double-counted shows here. */
export function windDown(run) {
  run.haste = 0;
  liftRestrictions(run);
  cancelEverything(run);
  closeEverything(run);
  withdrawEverything(run);

  for (const { userId } of rowsOf(run, "traders"))
    run.demand({ type: "closeAccount", userId });

  const leftovers = [
    ...[
      "orders",
      "positions",
      "withdrawals",
      "stakeChanges",
      "subaccounts",
    ].flatMap((table) => rowsOf(run, table)),
    ...run.tables
      .allBalances()
      .filter(
        ({ accountId, locked }) =>
          locked !== 0n || !MAY_KEEP_FUNDS.includes(accountId),
      ),
  ];
  ensure(
    leftovers.length === 0,
    "holds, loans and clearing reach zero",
    leftovers,
  );
}

function liftRestrictions(run) {
  for (const { name } of rowsOf(run, "settings")) {
    run.demand({ type: "saveSetting", name, value: DEFAULT_SETTINGS[name] });
  }
  for (const { userId, frozen } of rowsOf(run, "traders")) {
    if (frozen) run.demand({ type: "freezeUser", userId, frozen: false });
  }
  run.demand({ type: "tick" });
  for (const instrument of INSTRUMENTS) {
    keepListed(run, instrument);
    run.demand({ type: "resumeMarket", symbol: instrument.symbol });
    run.demand({
      type: "saveInstrument",
      instrument: { ...instrument, maxPositionSize: null },
    });
  }
}

function cancelEverything(run) {
  for (const connectionId of CONNECTIONS)
    run.demand({ type: "endQuotes", connectionId });
  for (const { id, userId } of rowsOf(run, "subaccounts")) {
    run.demand({ type: "cancelAllOrders", userId, subaccountId: id });
  }
}

/** One rich provider takes the other side of everything. Longs equal shorts, so it ends with no position itself. */
function closeEverything(run) {
  const provider = { userId: LAST_RESORT, connectionId: LAST_RESORT };
  const { id: subaccountId } = run.demand({ type: "openAccount", ...provider });
  for (const asset of ASSETS) fund(run, subaccountId, asset, worth(1e9, asset));
  liftPositionCap(run, LAST_RESORT);
  fund(run, HOUSE_ACCOUNT_IDS.insurance, "USDT", worth(1e9, "USDT"));

  // A scheme may have left a price so low that no tick is near enough to it for the fund.
  for (const { base, tickSize } of INSTRUMENTS)
    run.outsidePrices[base] = max(run.outsidePrices[base], 200n * tickSize);
  publishEverywhere(run);

  for (const { symbol, base, tickSize } of INSTRUMENTS) {
    const bid = roundDownTo(run.outsidePrices[base], tickSize);
    const size = worth(1e7, base);

    run.demand({
      type: "replaceQuotes",
      ...provider,
      subaccountId,
      symbol,
      ttlMs: MINUTE_MS,
      bids: [[bid, size]],
      asks: [[bid + tickSize, size]],
    });
  }

  // The fund sells what it has taken over, at the latest when its wait ends.
  run.nowMs += 15 * SECOND_MS;
  run.demand({ type: "tick" });

  for (const { id, userId } of rowsOf(run, "positions")) {
    if (![null, LAST_RESORT].includes(userId) && run.tables.positions.has(id))
      run.demand({ type: "closePosition", userId, positionId: id });
  }
}

function withdrawEverything(run) {
  for (const { userId, staked } of rowsOf(run, "traders")) {
    if (staked > 0n) run.demand({ type: "unstake", userId, amount: staked });
  }
  run.nowMs += 5 * DAY_MS;
  run.demand({ type: "tick" });

  for (const { id: withdrawalId, internal } of rowsOf(run, "withdrawals")) {
    if (internal) run.demand({ type: "cancelWithdrawal", withdrawalId });
  }

  for (const { accountId, asset, available } of run.tables.allBalances()) {
    const subaccount = run.tables.subaccounts.get(accountId);

    if (subaccount && available > 0n)
      run.demand(withdrawalRequest(subaccount, asset, available, 0n));
  }

  for (const { id: withdrawalId, status, underReview } of rowsOf(
    run,
    "withdrawals",
  )) {
    if (underReview) run.demand({ type: "releaseWithdrawal", withdrawalId });
    if (status === "pending")
      run.demand({ type: "sendWithdrawal", withdrawalId });
    run.demand({ type: "settleWithdrawal", withdrawalId, status: "completed" });
  }
}
