// What a user held at a snapshot, worked out from their wallet and their statement, and never from the proof.

import { max, min, parseUnits, ratioUp } from "../decimal.js";
import { MINUTE_MS } from "../time.js";
import { COLLATERAL, loanFor, unrealizedPnl } from "../trading/index.js";

/** A snapshot has all that happened before its `takenAt`, and nothing from more than this after it. */
export const SNAPSHOT_WITHIN_MS = MINUTE_MS;

const ENTRIES_PER_PAGE = 200;
const MAX_PAGES = 10;

/** These move coins to and from the user's own stake, which counts either way. */
const STAKE_CAUSES = ["stake", "unstake"];

/** The server names the first entry that it left out, and is believed only within the snapshot's minute. */
function isLater({ id, createdAt }, { takenAt, nextEntryId }) {
  const afterMs = Date.parse(createdAt) - Date.parse(takenAt);

  return (
    afterMs > SNAPSHOT_WITHIN_MS ||
    (afterMs >= 0 && Number(id) >= Number(nextEntryId))
  );
}

/** Oldest first, or null if there are too many. */
async function readLaterEntries(read, moment) {
  const entries = [];
  let cursor;

  for (let count = 0; count < MAX_PAGES; count += 1) {
    const page = await read("/ledger", { limit: ENTRIES_PER_PAGE, cursor });
    const later = page.items.filter((entry) => isLater(entry, moment));

    entries.push(...later);
    if (!page.next || later.length < page.items.length)
      return entries.reverse();
    cursor = page.next;
  }
  return null;
}

/** The statement is read before and after the rest, so it is known which entries the rest may or may not show. */
export async function readAccount(read, moment) {
  const [newest] = (await read("/ledger", { limit: 1 })).items;
  const { assets, subaccounts } = await read("/portfolio");
  const lists = await Promise.all(
    subaccounts
      .filter(({ marginUsd }) => marginUsd !== "0")
      .map(({ subaccountId }) =>
        read("/positions", { subaccountId, state: "open" }),
      ),
  );

  return {
    assets,
    positions: lists.flatMap(({ items }) => items),
    shownUpToId: Number(newest?.id ?? 0),
    entries: await readLaterEntries(read, moment),
  };
}

function balanceThen({ assets, entries, shownUpToId }, asset) {
  const now = assets.find((holding) => holding.asset === asset);
  let balance = ["available", "locked", "staked"]
    .map((part) => parseUnits(now?.[part] ?? "0"))
    .reduce((sum, units) => sum + units);
  let least = balance;

  for (const entry of entries) {
    if (entry.asset !== asset || STAKE_CAUSES.includes(entry.cause)) continue;

    balance -= parseUnits(entry.amount);
    least = Number(entry.id) > shownUpToId ? min(least, balance) : balance;
  }
  return max(0n, least);
}

/** By asset. A margin long holds coins, so it is owed those that are left once its loan is repaid. */
function equityOf({ symbol, mode, side, ...figures }, marks) {
  const [size, cost, margin] = ["size", "cost", "margin"].map((name) =>
    parseUnits(figures[name]),
  );
  const position = { side, size, cost, margin };
  const mark = parseUnits(marks[symbol]);

  if (mode !== "margin" || side !== "long")
    return { [COLLATERAL]: margin + unrealizedPnl(position, mark) };

  const [, base] = symbol.split("_");
  return {
    [COLLATERAL]: margin - cost,
    [base]: size - ratioUp(loanFor(position), mark),
  };
}

/** The least that the snapshot must count. A position that has changed since can no longer be valued, and adds nothing. */
export function leastOwed(account, asset, marks) {
  const isUnchanged = ({ subaccountId, symbol }) =>
    !account.entries.some(
      (entry) => entry.subaccountId === subaccountId && entry.symbol === symbol,
    );

  return account.positions
    .filter(isUnchanged)
    .map((position) => max(0n, equityOf(position, marks)[asset] ?? 0n))
    .reduce((sum, equity) => sum + equity, balanceThen(account, asset));
}
