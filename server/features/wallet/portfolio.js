import {
  COLLATERAL,
  compare,
  max,
  multiplyDown,
  parseUnits,
  TOKEN,
  unrealizedPnl,
  usdPrice,
} from "@tare/rules";
import { z } from "zod";
import { groupBy } from "../../group-by.js";
import { output } from "../../http/index.js";
import { findLiveSubaccounts } from "../../users/index.js";

const { decimal } = output;

const AssetShare = z.object({
  asset: z.string(),
  available: decimal,
  locked: decimal,
  inPositions: decimal,
  staked: decimal,
  total: decimal,
  priceUsd: decimal.nullable(),
  valueUsd: decimal.nullable(),
});

const SubaccountShare = z.object({
  subaccountId: output.id,
  name: z.string(),
  isMain: z.boolean(),
  balancesUsd: decimal,
  marginUsd: decimal,
  unrealizedPnlUsd: decimal,
  totalUsd: decimal,
});

const StakingShare = z.object({
  staked: decimal,
  unstaking: decimal,
  valueUsd: decimal.nullable(),
});

const Portfolio = z
  .object({
    totalUsd: decimal,
    unpricedAssets: z.array(z.string()),
    assets: z.array(AssetShare),
    subaccounts: z.array(SubaccountShare),
    staking: StakingShare,
  })
  .meta({ id: "Portfolio" });

// One statement sees one moment, so money that moves into a position or a stake is counted once.
const HOLDINGS = `
  SELECT part.kind, account_id AS subaccount_id, asset, part.amount, NULL::json AS position
  FROM balances, LATERAL (VALUES ('available', available), ('locked', locked)) AS part (kind, amount)
  WHERE account_id IN (SELECT id FROM subaccounts WHERE user_id = $1) AND part.amount <> 0
  UNION ALL
  SELECT 'margin', subaccount_id, $2, margin,
    json_build_object('symbol', symbol, 'side', side, 'size', size::text, 'cost', cost::text)
  FROM positions
  WHERE subaccount_id IN (SELECT id FROM subaccounts WHERE user_id = $1) AND closing_sequence IS NULL
  UNION ALL
  SELECT part.kind, NULL, $3, part.amount, NULL
  FROM traders, LATERAL (VALUES ('staked', staked), ('unstaking', unstaking)) AS part (kind, amount)
  WHERE user_id = $1 AND part.amount <> 0`;

function pnlOf(context, { symbol, side, size, cost }) {
  const { markPrice } = context.markets.prices(symbol);

  return markPrice
    ? unrealizedPnl(
        { side, size: parseUnits(size), cost: parseUnits(cost) },
        markPrice,
      )
    : 0n;
}

/** All that a user owns, as `{ kind, subaccountId, asset, amount, priceUsd }`. */
async function loadHoldings(context, userId) {
  const rows = await context.db.rows(HOLDINGS, [userId, COLLATERAL, TOKEN]);
  // A position is isolated: it loses its margin at most.
  const gains = rows
    .filter(({ position }) => position)
    .map((row) => ({
      ...row,
      kind: "pnl",
      amount: max(pnlOf(context, row.position), -row.amount),
    }));

  return [...rows, ...gains].map((holding) => ({
    ...holding,
    priceUsd: usdPrice(holding.asset, context.markets.prices),
  }));
}

const ofKind = (holdings, ...kinds) =>
  holdings.filter(({ kind }) => kinds.includes(kind));
const amountOf = (holdings) =>
  holdings.reduce((sum, { amount }) => sum + amount, 0n);

/** Rounded once for each asset of each account, so that placing an order does not change the total. */
function valueOf(holdings) {
  const piles = groupBy(
    holdings,
    ({ subaccountId, asset }) => `${subaccountId} ${asset}`,
  );

  return [...piles.values()].reduce(
    (sum, pile) => sum + multiplyDown(amountOf(pile), pile[0].priceUsd ?? 0n),
    0n,
  );
}

const valueIfPriced = (holdings) =>
  holdings.every(({ priceUsd }) => priceUsd) ? valueOf(holdings) : null;

function shareOfAsset(holdings, asset) {
  const own = holdings.filter((holding) => holding.asset === asset);

  return {
    asset,
    available: amountOf(ofKind(own, "available")),
    locked: amountOf(ofKind(own, "locked")),
    inPositions: amountOf(ofKind(own, "margin", "pnl")),
    staked: amountOf(ofKind(own, "staked", "unstaking")),
    total: amountOf(own),
    priceUsd: own[0].priceUsd,
    valueUsd: valueIfPriced(own),
  };
}

function shareOfSubaccount(holdings, { id, name, isMain }) {
  const own = holdings.filter(({ subaccountId }) => subaccountId === id);

  return {
    subaccountId: id,
    name,
    isMain,
    balancesUsd: valueOf(ofKind(own, "available", "locked")),
    marginUsd: valueOf(ofKind(own, "margin")),
    unrealizedPnlUsd: valueOf(ofKind(own, "pnl")),
    totalUsd: valueOf(own),
  };
}

const largestFirst = (a, b) =>
  compare(b.valueUsd ?? 0n, a.valueUsd ?? 0n) || compare(a.asset, b.asset);

function describePortfolio(holdings, subaccounts) {
  const assets = [...new Set(holdings.map(({ asset }) => asset))]
    .map((asset) => shareOfAsset(holdings, asset))
    .sort(largestFirst);

  return {
    totalUsd: valueOf(holdings),
    unpricedAssets: assets
      .filter(({ priceUsd }) => !priceUsd)
      .map(({ asset }) => asset),
    assets,
    subaccounts: subaccounts.map((subaccount) =>
      shareOfSubaccount(holdings, subaccount),
    ),
    staking: {
      staked: amountOf(ofKind(holdings, "staked")),
      unstaking: amountOf(ofKind(holdings, "unstaking")),
      valueUsd: valueIfPriced(ofKind(holdings, "staked", "unstaking")),
    },
  };
}

export const portfolioRoutes = (context) => [
  {
    method: "GET",
    path: "/portfolio",
    summary: "Show what you own in USD, by asset and by subaccount",
    access: "read",
    response: Portfolio,
    async handler({ caller }) {
      const holdings = await loadHoldings(context, caller.userId);
      const subaccounts = await findLiveSubaccounts(
        context.db,
        caller.userId,
        caller.subaccountId,
      );
      const isVisible = ({ subaccountId }) =>
        !caller.keyId || subaccountId === caller.subaccountId;

      return describePortfolio(holdings.filter(isVisible), subaccounts);
    },
  },
];
