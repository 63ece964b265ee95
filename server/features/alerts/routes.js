import {
  alertDirection,
  MAX_PRICE_ALERTS,
  notFound,
  Refusal,
  TRIGGER_DIRECTIONS,
} from "@tare/rules";
import { z } from "zod";
import { idParams, input, output, toList } from "../../http/index.js";
import { changeAccount } from "../../users/index.js";
import { figuresOf } from "../../market-data/tickers.js";

const Direction = z.enum(TRIGGER_DIRECTIONS);

const Alert = z
  .object({
    id: output.id,
    symbol: z.string(),
    price: output.decimal,
    direction: Direction.describe(
      "It fires at the first trade at the price, or beyond it this way",
    ),
    createdAt: output.time,
  })
  .meta({ id: "Alert" });

const INSERT = `
  WITH watched AS (
    INSERT INTO watched_trades (symbol, last_id, last_ts)
    SELECT $2, next_id - 1, $5 FROM engine_state
    ON CONFLICT DO NOTHING
  )
  INSERT INTO price_alerts (user_id, symbol, price, direction, from_fill_id, created_at)
  SELECT $1, $2, $3, $4, next_id, $5 FROM engine_state
  RETURNING *`;

function setAlert({ markets, clock }, call) {
  const { symbol, price } = call.body;
  const { status, last } = figuresOf(markets.find(symbol));
  if (status === "delisted") throw new Refusal("market_delisted");

  const direction = call.body.direction ?? alertDirection(price, last);

  return changeAccount(call, async (tx, { userId }) => {
    const { count } = await tx.row(
      "SELECT count(*) FROM price_alerts WHERE user_id = $1",
      [userId],
    );
    if (count >= MAX_PRICE_ALERTS)
      throw new Refusal("too_many_alerts", { limit: MAX_PRICE_ALERTS });

    const now = new Date(clock.now());
    return tx.row(INSERT, [userId, symbol, price, direction, now]);
  });
}

async function deleteAlert(tx, { caller, params }) {
  const alert = await tx.row(
    "DELETE FROM price_alerts WHERE id = $1 AND user_id = $2 RETURNING *",
    [params.id, caller.userId],
  );
  if (!alert) throw notFound("alert");

  return alert;
}

const CHANGE = { access: "session", keepsAnswer: true, response: Alert };

export const alertRoutes = (context) => [
  {
    method: "GET",
    path: "/alerts",
    summary: "List your waiting price alerts, newest first",
    access: "session",
    response: output.list(Alert),
    handler: ({ caller }) =>
      context.db
        .rows(
          "SELECT * FROM price_alerts WHERE user_id = $1 ORDER BY id DESC",
          [caller.userId],
        )
        .then(toList),
  },
  {
    ...CHANGE,
    method: "POST",
    path: "/alerts",
    summary: "Be told once, when a market trades at a price",
    body: z.strictObject({
      symbol: input.symbol,
      price: input.positiveDecimal,
      direction: Direction.optional().describe(
        "If left out, the side of the last price that `price` is on",
      ),
    }),
    handler: (call) => setAlert(context, call),
  },
  {
    ...CHANGE,
    method: "DELETE",
    path: "/alerts/{id}",
    summary: "Delete a waiting price alert",
    params: idParams,
    handler: (call) => call.commit((tx) => deleteAlert(tx, call)),
  },
];
