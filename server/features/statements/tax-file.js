// Koinly's universal template. docs/results.md has its rules, and where they come from.

import {
  abs,
  COLLATERAL,
  FORCED_ORIGINS,
  formatUnits,
  multiplyDown,
  splitSymbol,
} from "@tare/rules";
import { formatTime } from "../../formats.js";
import { selectActivities, walkSpans } from "../../journal/index.js";

export const TAX_COLUMNS = [
  "Date",
  "Sent Amount",
  "Sent Currency",
  "Received Amount",
  "Received Currency",
  "Fee Amount",
  "Fee Currency",
  "Net Worth Amount",
  "Net Worth Currency",
  "Label",
  "Description",
  "TxHash",
];

const inUsdt = (amount, label, what) => ({
  changes: [{ asset: COLLATERAL, amount }],
  label,
  what,
});

function ofMove({ fromId, toId, asset, amount, cause, txHash }, fields) {
  if (fromId && toId) return [];

  const changes = [{ asset, amount: toId ? amount : -amount }];
  return [{ changes, what: cause.replaceAll("_", " "), txHash, ...fields }];
}

/** By an activity's kind. Koinly takes a fee only on a trade, so any other fee is a row of its own. */
const TRANSACTIONS = {
  trade({ symbol, quantity, paid, fee }) {
    const { base, quote } = splitSymbol(symbol);
    const changes = [
      { asset: base, amount: quantity },
      { asset: quote, amount: -paid },
    ];

    return [{ changes, fee, what: `trade ${symbol}` }];
  },

  positionFill({ symbol, cause, realizedPnl, fee }) {
    const closing = FORCED_ORIGINS.includes(cause) ? cause : "close";

    return [
      inUsdt(realizedPnl, "realized gain", `${closing} ${symbol}`),
      inUsdt(-fee, "margin fee", `trading fee ${symbol}`),
    ];
  },

  charge({ symbol, cause, amount }) {
    const label = cause === "interest" ? "loan fee" : "realized gain";

    return [inUsdt(amount, label, `${cause} ${symbol}`)];
  },

  // Koinly may have no price for the exchange's own token.
  reward: (move) =>
    ofMove(move, {
      label: "reward",
      worthUsd: move.price && multiplyDown(move.amount, move.price),
    }),
  fee: (move) => ofMove(move, { label: "cost" }),
  external: ofMove,
  internal: ofMove,
  margin: () => [],
};

/** Koinly wants a decimal point in every amount. */
function moneyCells({ amount, asset } = {}) {
  if (!amount) return [null, null];

  const text = formatUnits(abs(amount));
  return [text.includes(".") ? text : `${text}.00`, asset];
}

function toCells(activity, transaction, nameOf) {
  const { id, createdAt, accountId, fromId, toId } = activity;
  const { changes, fee, worthUsd, label, what, txHash } = transaction;

  return [
    formatTime(createdAt).slice(0, 19).replace("T", " "),
    ...moneyCells(changes.find(({ amount }) => amount < 0n)),
    ...moneyCells(changes.find(({ amount }) => amount > 0n)),
    ...moneyCells({ amount: fee, asset: COLLATERAL }),
    ...moneyCells({ amount: worthUsd, asset: "USD" }),
    label,
    `${what} #${id} in ${nameOf(accountId ?? fromId ?? toId)}`,
    txHash,
  ];
}

export async function* readTaxRows({ db, accounts, range, nameOf }) {
  for await (const span of walkSpans(db, accounts.accountIds, range)) {
    // A span of transfers has no row, by which the stream would notice that its reader has gone.
    range.signal?.throwIfAborted();

    for (const activity of await selectActivities(db, accounts, span)) {
      for (const transaction of TRANSACTIONS[activity.kind](activity)) {
        if (transaction.changes.some(({ amount }) => amount !== 0n))
          yield toCells(activity, transaction, nameOf);
      }
    }
  }
}
