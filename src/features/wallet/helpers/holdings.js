import { COLLATERAL, compare, multiplyDown, parseUnits } from "@tare/rules";

import { percentOf, sumOf } from "../../../helpers/amounts";

const MOST_SLICES = 5;

const NOTHING_HELD = {
  available: "0",
  locked: "0",
  inPositions: "0",
  staked: "0",
};

function partsOf(rows, asset) {
  const row = { ...NOTHING_HELD, ...rows.find((held) => held.asset === asset) };

  return {
    available: parseUnits(row.available),
    locked: parseUnits(row.locked),
    inPositions: parseUnits(row.inPositions),
    staked: parseUnits(row.staked),
  };
}

function partsInSubaccount({ portfolio, subaccountId, balances }, asset) {
  const parts = partsOf(balances, asset);
  const worth = portfolio.subaccounts.find(
    (row) => row.subaccountId === subaccountId,
  );
  if (asset !== COLLATERAL || !worth) return parts;

  const inPositions =
    parseUnits(worth.marginUsd) + parseUnits(worth.unrealizedPnlUsd);
  return { ...parts, inPositions };
}

/** Null for coins that nothing gives a price, so that they are never shown as worthless. */
function valueOf(total, priceUsd) {
  if (total === 0n) return 0n;
  return priceUsd ? multiplyDown(total, parseUnits(priceUsd)) : null;
}

const largestFirst = (a, b) =>
  compare(b.valueUsd ?? 0n, a.valueUsd ?? 0n) ||
  compare(b.total, a.total) ||
  compare(a.asset, b.asset);

/** Every listed asset with what is held of it: in one subaccount, given its `balances`, or else in all. */
export function listHoldings({ assets, ...scope }) {
  const { portfolio, subaccountId } = scope;

  return assets
    .map(({ asset, name }) => {
      const parts = subaccountId
        ? partsInSubaccount(scope, asset)
        : partsOf(portfolio.assets, asset);
      const total = sumOf(Object.values(parts));
      const priceUsd = portfolio.assets.find(
        (row) => row.asset === asset,
      )?.priceUsd;

      return {
        id: asset,
        asset,
        name,
        parts,
        total,
        valueUsd: valueOf(total, priceUsd),
      };
    })
    .sort(largestFirst);
}

/** The ring's slices, largest first. A slice with no `asset` stands for all the small ones. */
export function allocate(portfolio) {
  const priced = portfolio.assets
    .map(({ asset, valueUsd }) => ({
      asset,
      valueUsd: parseUnits(valueUsd ?? "0"),
    }))
    .filter(({ valueUsd }) => valueUsd > 0n);
  const worthOf = (rows) => sumOf(rows.map(({ valueUsd }) => valueUsd));

  const slices =
    priced.length > MOST_SLICES
      ? [
          ...priced.slice(0, MOST_SLICES - 1),
          { valueUsd: worthOf(priced.slice(MOST_SLICES - 1)) },
        ]
      : priced;

  return slices.map(({ asset, valueUsd }) => ({
    asset,
    percent: percentOf(valueUsd, worthOf(priced)),
  }));
}
