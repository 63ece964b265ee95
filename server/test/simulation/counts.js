const NOTICE_COUNTS = {
  liquidation: "liquidations",
  deleverage: "deleveragings",
  insurance_loss: "insuranceLosses",
  loan_written_off: "writeOffs",
  margin_warning: "marginWarnings",
  stop_triggered: "stopsFired",
  order_cancelled: "ordersCancelledByRule",
  index_stale: "staleIndexes",
};

const NAMES = [
  "steps",
  "refusals",
  "trades",
  "takeovers",
  ...Object.values(NOTICE_COUNTS),
  "fundings",
  "deposits",
  "withdrawals",
  "rewards",
  "restarts",
  "reloadsCompared",
  "twinSteps",
];

/** How often each thing happened, to show that the checks had something to check. */
export const noCounts = () =>
  Object.fromEntries(NAMES.map((name) => [name, 0]));

export function countRecords(counts, records) {
  const howMany = (rows, status) =>
    rows.filter((row) => row.status === status).length;

  counts.trades += records.fills.filter(
    ({ liquidity }) => liquidity === "taker",
  ).length;
  counts.takeovers += records.liquidations.filter(
    ({ takenOverSize }) => takenOverSize > 0n,
  ).length;
  counts.fundings += records.fundings.length;
  counts.deposits += howMany(records.deposits, "completed");
  counts.withdrawals += howMany(records.withdrawals, "completed");
  counts.rewards += howMany(records.rewards, "paid");

  for (const { kind } of records.notices) counts[NOTICE_COUNTS[kind]] += 1;
}
