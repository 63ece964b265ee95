import assert from "node:assert/strict";
import { COLLATERAL, parseUnits } from "@tare/rules";

const PARTS = ["trading", "fees", "funding", "interest", "rewards"];

/** For files whose cells hold no comma. */
export function readCsv(text) {
  const [header, ...lines] = text
    .trimEnd()
    .split("\n")
    .map((line) => line.split(","));

  return lines.map((cells) =>
    Object.fromEntries(header.map((name, at) => [name, cells[at]])),
  );
}

export const sumOf = (rows, field) =>
  rows.reduce((sum, row) => sum + parseUnits(row[field] || "0"), 0n);

/** Sums `[key, amount]` pairs by key, and leaves out what comes to zero. */
export function totalsOf(pairs) {
  const totals = {};
  for (const [key, amount] of pairs) totals[key] = (totals[key] ?? 0n) + amount;

  return Object.fromEntries(
    Object.entries(totals).filter(([, total]) => total !== 0n),
  );
}

const taxTotals = (rows) =>
  totalsOf(
    rows.flatMap((row) =>
      Object.entries({ Received: 1n, Sent: -1n, Fee: -1n }).map(
        ([column, sign]) => [
          row[`${column} Currency`],
          sign * sumOf([row], `${column} Amount`),
        ],
      ),
    ),
  );

/** A position's margin is still its owner's, so with none open this is the user's balances and stake. */
function ownedTotals({ assets, subaccounts }) {
  return totalsOf([
    ...assets.map((share) => [
      share.asset,
      parseUnits(share.total) - parseUnits(share.inPositions),
    ]),
    [COLLATERAL, sumOf(subaccounts, "marginUsd")],
  ]);
}

function assertRunningBalances(entries) {
  const balances = {};

  for (const { subaccountId, asset, amount, balance } of entries.toReversed()) {
    const key = `${subaccountId} ${asset}`;
    balances[key] = (balances[key] ?? 0n) + parseUnits(amount);
    assert.equal(parseUnits(balance), balances[key]);
  }
}

async function readLedger(user) {
  const entries = [];

  for (let cursor = ""; cursor !== null;) {
    const { items, next } = await user.get(`/ledger?limit=200${cursor}`);
    entries.push(...items);
    cursor = next && `&cursor=${next}`;
  }
  return entries;
}

async function assertDaysAddUp(user, query, totalUsd) {
  const { items: days } = await user.get(`/portfolio/history${query}`);
  const split = await user.get(`/portfolio/pnl${query}`);
  const pnlUsd = sumOf(days, "pnlUsd");

  assert.equal(days[0].totalUsd, totalUsd);
  assert.deepEqual(
    [
      parseUnits(split.pnlUsd),
      PARTS.reduce((sum, part) => sum + parseUnits(split[`${part}Usd`]), 0n),
      sumOf(split.markets, "pnlUsd"),
      sumOf(split.subaccounts, "pnlUsd"),
    ],
    [pnlUsd, pnlUsd, pnlUsd, pnlUsd],
  );
  return split;
}

/** The tax file, the statement and the days each end at what the user owns now. */
export async function assertResultsAddUp(user) {
  const portfolio = await user.get("/portfolio");

  const taxRows = readCsv(await user.get("/tax/export"));
  assert.deepEqual(taxTotals(taxRows), ownedTotals(portfolio));

  const entries = await readLedger(user);
  const margins = entries.filter(({ cause }) =>
    /^(margin|position)_/.test(cause),
  );
  assertRunningBalances(entries);
  assert.equal(
    sumOf(entries, "pnl") - sumOf(margins, "amount"),
    sumOf(portfolio.subaccounts, "marginUsd"),
  );

  const split = await assertDaysAddUp(user, "", portfolio.totalUsd);
  for (const { subaccountId, totalUsd } of portfolio.subaccounts) {
    const query = `?subaccountId=${subaccountId}`;
    const { pnlUsd } = await assertDaysAddUp(user, query, totalUsd);
    const share = split.subaccounts.find(
      (each) => each.subaccountId === subaccountId,
    );

    assert.equal(share?.pnlUsd ?? "0", pnlUsd);
  }

  return { taxRows, entries, split };
}
