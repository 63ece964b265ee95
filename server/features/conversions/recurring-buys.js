import {
  FREQUENCIES,
  MAX_RECURRING_BUYS,
  notFound,
  Refusal,
  statusOf,
  symbolOf,
} from "@tare/rules";
import { z } from "zod";
import { idParams, input, output, toList } from "../../http/index.js";
import { rootedFields } from "../../trading/index.js";
import {
  changeAccount,
  confirmRootedTrade,
  findLiveSubaccounts,
} from "../../users/index.js";

const Frequency = z.enum(FREQUENCIES);

const RecurringBuy = z
  .object({
    id: output.id,
    subaccountId: output.id,
    asset: z.string(),
    amount: output.decimal.describe("In USDT, fees included"),
    frequency: Frequency,
    paused: z.boolean(),
    dueAt: output.time.describe("Of the next buy, unless it is paused then"),
    lastOutcome: z.enum(["made", "skipped"]).nullable(),
    lastAt: output.time.nullable(),
    createdAt: output.time,
  })
  .meta({ id: "RecurringBuy" });

// One whose subaccount was deleted has ended. Its row goes when it next falls due.
const OWN = `
  user_id = $1 AND subaccount_id IN (SELECT id FROM subaccounts WHERE user_id = $1 AND deleted_at IS NULL)`;

const listOwn = (db, userId) =>
  db.rows(`SELECT * FROM recurring_buys WHERE ${OWN} ORDER BY id DESC`, [
    userId,
  ]);

function requireOnOffer({ markets }, { asset, amount }) {
  const symbol = symbolOf("spot", asset);
  if (!markets.prices(symbol))
    throw new Refusal("unknown_asset", { case: "market", asset }, "asset");

  const { instrument } = markets.find(symbol);
  const { refusesAll, refusesOpening } = statusOf(instrument);
  const bar = refusesAll ?? refusesOpening;
  if (bar) throw new Refusal(bar);

  const { minNotional: least, quote } = instrument;
  if (amount < least)
    throw new Refusal(
      "below_min_notional",
      { case: "recurring", least, asset: quote },
      "amount",
    );
}

async function startBuying(context, call) {
  const { subaccountId, asset, amount, frequency, twoFactorCode } = call.body;
  requireOnOffer(context, call.body);
  await confirmRootedTrade(context, call.caller, twoFactorCode);

  return changeAccount(call, async (tx, { userId }) => {
    await findLiveSubaccounts(tx, userId, subaccountId);

    const limit = MAX_RECURRING_BUYS;
    if ((await listOwn(tx, userId)).length >= limit)
      throw new Refusal("too_many_recurring_buys", { limit });

    const now = new Date(context.clock.now());
    return tx.row(
      `INSERT INTO recurring_buys (user_id, subaccount_id, asset, amount, frequency, due_at, try_at, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $6, $6) RETURNING *`,
      [userId, subaccountId, asset, amount, frequency, now],
    );
  });
}

/** `statement` has the user as $1 and the recurring buy as $2. */
const changeOwn = (call, statement, ...values) =>
  changeAccount(call, async (tx, { userId }) => {
    const buy = await tx.row(
      `${statement} WHERE ${OWN} AND id = $2 RETURNING *`,
      [userId, call.params.id, ...values],
    );
    if (!buy) throw notFound("recurring buy");

    return buy;
  });

async function pauseOrResume(context, call) {
  const { paused, twoFactorCode } = call.body;
  if (!paused) await confirmRootedTrade(context, call.caller, twoFactorCode);

  return changeOwn(call, "UPDATE recurring_buys SET paused = $3", paused);
}

const CHANGE = { access: "session", keepsAnswer: true, response: RecurringBuy };

export const recurringBuyRoutes = (context) => [
  {
    method: "GET",
    path: "/recurring-buys",
    summary: "List your recurring buys, newest first",
    access: "session",
    response: output.list(RecurringBuy),
    handler: ({ caller }) => listOwn(context.db, caller.userId).then(toList),
  },
  {
    ...CHANGE,
    method: "POST",
    path: "/recurring-buys",
    summary: "Buy an asset with USDT now, and again each day, week or month",
    body: z.strictObject({
      subaccountId: input.id,
      asset: input.asset,
      amount: input.positiveDecimal.describe("In USDT, fees included"),
      frequency: Frequency,
      ...rootedFields,
    }),
    handler: (call) => startBuying(context, call),
  },
  {
    ...CHANGE,
    method: "PATCH",
    path: "/recurring-buys/{id}",
    summary: "Pause or resume a recurring buy",
    params: idParams,
    body: z.strictObject({ paused: z.boolean(), ...rootedFields }),
    handler: (call) => pauseOrResume(context, call),
  },
  {
    ...CHANGE,
    method: "DELETE",
    path: "/recurring-buys/{id}",
    summary: "Delete a recurring buy",
    params: idParams,
    handler: (call) => changeOwn(call, "DELETE FROM recurring_buys"),
  },
];
