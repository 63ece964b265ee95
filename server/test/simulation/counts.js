const NOTICE_COUNTS = {
  deleverage: "deleveragings",
  loan_written_off: "writeOffs",
  margin_warning: "marginWarnings",
  stop_triggered: "stopsFired",
  order_cancelled: "ordersCancelledByRule",
  index_stale: "staleIndexes",
};

const NAMES = [
  "steps",
  "slices",
  "refusals",
  "trades",
  "fillsUnderConfirmedLimit",
  "batchesCompared",
  "edits",
  "filledWhole",
  "reversals",
  "conversions",
  "bracketsArmed",
  "lossLimitsReached",
  "liquidations",
  "liquidationsWithoutGap",
  "commandsWhileDue",
  "insuranceLosses",
  ...Object.values(NOTICE_COUNTS),
  "stopsStillTrying",
  "fundings",
  "changesWhileCharging",
  "delistings",
  "deposits",
  "withdrawals",
  "rewards",
  "restarts",
  "restartsAmidWork",
  "reloadsCompared",
  "twinSteps",
  "standbyRounds",
  "standbysCompared",
];

/** How often each thing happened, to show that the checks had something to check. */
export const noCounts = () =>
  Object.fromEntries(NAMES.map((name) => [name, 0]));

export function countRecords(counts, records) {
  counts.liquidations += records.liquidations.length;
  counts.fundings += records.fundings.length;

  for (const { liquidity } of records.fills) {
    if (liquidity === "taker") counts.trades += 1;
  }
  for (const { kind } of records.notices) {
    if (kind in NOTICE_COUNTS) counts[NOTICE_COUNTS[kind]] += 1;
  }
}
