import { COLLATERAL, ONE, TOKEN } from "@tare/rules";
import { z } from "zod";
import { selectHouseBalances } from "../../../audit/house-balances.js";
import {
  CustodyBalance,
  selectCustodyBalances,
} from "../../../custody/balances.js";
import { output, ROLES } from "../../../http/index.js";
import { findFailingChecks } from "../../../monitoring/readiness.js";

const MOST_COUNTED = 1000;

/** What waits, by queue. Each has an index of its own in the order of ids. */
const QUEUES = {
  alerts: "operator_alerts WHERE closed_at IS NULL",
  approvals: "approvals WHERE status = 'waiting'",
  identity: "kyc_submissions WHERE status = 'pending'",
  withdrawals: "withdrawals WHERE under_review",
  deposits: "deposits WHERE status = 'held'",
  rebates: "rewards WHERE status = 'under_review'",
};

/** The first-use checklist. Each step tells from the facts whether it is done. */
const STEPS = {
  countries: ({ hasCountries }) => hasCountries,
  assets: ({ hasNetworks }) => hasNetworks,
  markets: ({ markets }) => markets.all().length > 0,
  providers: ({ markets, indexProviders }) =>
    BigInt(indexProviders) * ONE >= markets.settings().indexMinSources,
  insurance: ({ balanceOf }) => balanceOf("insurance", COLLATERAL) > 0n,
  lending: ({ balanceOf }) => balanceOf("lending", COLLATERAL) > 0n,
  rewards: ({ balanceOf }) => balanceOf("rewards", TOKEN) > 0n,
};

const countOf = (rows) =>
  `(SELECT count(*) FROM (SELECT FROM ${rows} ORDER BY id LIMIT ${MOST_COUNTED}) AS counted)`;

const FACTS = `
  SELECT ${Object.entries(QUEUES).map(([name, rows]) => `${countOf(rows)} AS ${name}`)},
    ${countOf("mail_outbox")} AS mail_backlog,
    ARRAY(SELECT asset FROM assets WHERE withdrawals_paused ORDER BY asset) AS paused_assets,
    (SELECT blocked_countries IS NOT NULL FROM compliance) AS has_countries,
    EXISTS (SELECT FROM asset_networks) AS has_networks,
    (SELECT count(*) FROM providers WHERE EXISTS (
      SELECT FROM api_keys WHERE user_id = providers.user_id AND ended_at IS NULL AND 'index' = ANY(scopes) OFFSET 0
    )) AS index_providers`;

const names = z.array(z.string());
const count = z.int().describe(`${MOST_COUNTED} stands for that many or more`);

const Overview = z.object({
  health: z.object({
    failing: names.describe("The checks of /ready that fail"),
    mailBacklog: count,
    staleIndexes: names,
    haltedMarkets: names,
    pausedAssets: names.describe("Whose withdrawals are paused"),
  }),
  queues: z.object(
    Object.fromEntries(Object.keys(QUEUES).map((name) => [name, count])),
  ),
  solvency: z.array(CustodyBalance),
  insurance: z.object({ balance: output.decimal.describe("In USDT") }),
  checklist: z.array(
    z.object({ step: z.enum(Object.keys(STEPS)), done: z.boolean() }),
  ),
});

function describeMarkets(markets) {
  const listed = markets.filter(
    ({ instrument }) => instrument.status !== "delisted",
  );
  const stale = listed.filter(
    ({ instrument, prices }) =>
      !prices.indexFresh &&
      (prices.indexPrice !== null || instrument.maxLeverage > 1),
  );

  return {
    staleIndexes: [...new Set(stale.map(({ instrument }) => instrument.base))],
    haltedMarkets: listed
      .filter(({ instrument }) => instrument.status === "halted")
      .map(({ instrument }) => instrument.symbol),
  };
}

async function describeExchange(context) {
  const { db, markets } = context;
  const [facts, house, solvency, failing] = await Promise.all([
    db.row(FACTS),
    selectHouseBalances(db),
    selectCustodyBalances(db),
    findFailingChecks(context, () => true),
  ]);
  const balanceOf = (account, asset) =>
    house.find((each) => each.account === account && each.asset === asset)
      ?.available ?? 0n;

  return {
    health: { ...facts, ...describeMarkets(markets.all()), failing },
    queues: facts,
    solvency,
    insurance: { balance: balanceOf("insurance", COLLATERAL) },
    checklist: Object.entries(STEPS).map(([step, isDone]) => ({
      step,
      done: isDone({ ...facts, markets, balanceOf }),
    })),
  };
}

export const summaryRoute = (context) => ({
  method: "GET",
  path: "/admin/overview",
  summary:
    "Show the exchange's health, its queues, its solvency and what is left to set up",
  access: "operator",
  roles: ROLES,
  polled: true,
  response: Overview,
  handler: () => describeExchange(context),
});
