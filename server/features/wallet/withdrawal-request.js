import { randomUUID } from "node:crypto";
import {
  DAY_MS,
  Refusal,
  symbolOf,
  withdrawalAmountProblem,
} from "@tare/rules";
import { dayAveragePrice } from "../../market-data/average-price.js";
import { recallResult } from "../../sequencer/index.js";
import {
  requireWithdrawalsAllowed,
  spendTwoFactorCode,
} from "../../users/index.js";
import { findNetwork } from "./assets.js";
import { checkDestination } from "./destinations.js";

/** Refuses all that is wrong with a request whatever its amount, or gives its network's `terms` and its `destination`. */
export async function checkRoute(context, userId, request) {
  await requireWithdrawalsAllowed(context, userId);

  const terms = await findNetwork(context.db, request);
  const destination = await checkDestination(context, userId, request);
  if (terms.withdrawalsPaused)
    throw new Refusal("withdrawals_paused", { asset: terms.asset }, "asset");

  return { terms, destination };
}

/** The fields of the engine's command. */
async function prepare(context, userId, request) {
  const { terms, destination } = await checkRoute(context, userId, request);
  const problem = withdrawalAmountProblem(request.amount, terms);
  if (problem) throw problem;

  return {
    ...request,
    ...destination,
    userId,
    networkFee: terms.withdrawalFee,
  };
}

/** What the engine needs from the tables to tell whether a withdrawal waits for review. */
async function readReviewFacts(context, { userId, asset }) {
  const { db, clock, markets } = context;
  const facts = await db.row(
    `SELECT requested_usd - (
       SELECT coalesce(sum(value_usd), 0) FROM withdrawals WHERE user_id = $1 AND created_at > $2 AND status <> 'failed'
     ) AS lapsed_usd
     FROM traders WHERE user_id = $1`,
    [userId, new Date(clock.now() - DAY_MS)],
  );

  const symbol = symbolOf("spot", asset);
  const prices = markets.prices(symbol);
  if (!prices || prices.indexFresh) return facts;

  const { instrument } = markets.find(symbol);
  return { ...facts, averagePrice: await dayAveragePrice(context, instrument) };
}

export async function previewWithdrawal(context, userId, request) {
  const withdrawal = await prepare(context, userId, request);
  const terms = await context.engine.submit({
    type: "checkWithdrawal",
    ...withdrawal,
    ...(await readReviewFacts(context, withdrawal)),
  });

  return { ...withdrawal, ...terms };
}

/** The 2FA code is spent last, so that a request refused for anything else leaves it good. */
async function submitWithdrawal(context, attempt) {
  const { engine } = context;
  const { userId, request, idempotencyKey } = attempt;
  const withdrawal = await prepare(context, userId, request);
  await engine.submit({ type: "checkWithdrawal", ...withdrawal });
  await spendTwoFactorCode(context, attempt);

  return engine.submit(
    {
      type: "requestWithdrawal",
      ...withdrawal,
      ...(await readReviewFacts(context, withdrawal)),
      custodyId: randomUUID(),
    },
    { idempotency: { key: idempotencyKey, request } },
  );
}

export async function requestWithdrawal(context, attempt) {
  const { userId, idempotencyKey, request } = attempt;
  const findEarlier = () =>
    recallResult(
      context,
      { type: "requestWithdrawal", userId },
      { key: idempotencyKey, request },
    );

  try {
    return (await findEarlier()) ?? (await submitWithdrawal(context, attempt));
  } catch (error) {
    // A retry that runs beside its first try may be refused for the very funds which that one has just taken.
    const earlier = error instanceof Refusal && (await findEarlier());
    if (!earlier) throw error;

    return earlier;
  }
}
