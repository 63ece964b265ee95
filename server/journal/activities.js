// An activity is one thing that happened to a user: `{ id, createdAt, kind, cause }` and, by its kind,
//
// - `trade`, `positionFill`: `accountId, symbol, quantity, paid, fee`; the second also `price, realizedPnl`
// - `margin`, `charge`: `accountId, symbol`, and the `amount` by which the position's margin grew
// - `external`, `internal`, `reward`, `fee`: `fromId, toId, asset, amount, price, txHash`
//
// A sale's quantity and payment are negative. The end of a move that is not among the accounts read is null.

import { COLLATERAL, INTERNAL_HASH_PREFIX, multiplyDown } from "@tare/rules";
import { CAUSES } from "./causes.js";

const CAUSES_OF_FILLS = Object.keys(CAUSES).filter(
  (cause) => CAUSES[cause] === "ofFill",
);

const IN_SPAN = "id BETWEEN $2 AND $3";

const FILLS = `
  SELECT id, ts AS created_at, subaccount_id AS account_id, origin AS cause,
    symbol, mode, side, price, qty, fee, realized_pnl
  FROM fills WHERE subaccount_id = ANY($1) AND ${IN_SPAN}`;

const CHARGES = `
  SELECT id, created_at, subaccount_id AS account_id, 'charge' AS kind, cause, symbol, amount
  FROM position_charges WHERE subaccount_id = ANY($1) AND ${IN_SPAN}`;

// A delivery's coins are the row before its payment.
const MOVES = `
  SELECT move.*, price, symbol, coalesce(deposits.tx_hash, withdrawals.tx_hash) AS tx_hash,
    arrival.account_id AS own_recipient_id, departure.id IS NOT NULL AS is_from_self, coins.amount AS delivered
  FROM (
    SELECT * FROM ledger WHERE from_account_id = ANY($1) AND ${IN_SPAN} AND cause <> ALL($4)
    UNION
    SELECT * FROM ledger WHERE to_account_id = ANY($1) AND ${IN_SPAN} AND cause <> ALL($4)
  ) AS move
  LEFT JOIN ledger_prices ON ledger_prices.id = move.id
  LEFT JOIN positions ON positions.id = move.reference_id
  LEFT JOIN deposits ON move.cause = 'deposit' AND deposits.id = move.reference_id
  LEFT JOIN withdrawals ON move.cause = 'withdrawal' AND withdrawals.id = move.reference_id
  LEFT JOIN deposits AS arrival ON withdrawals.internal
    AND (arrival.network, arrival.tx_hash, arrival.user_id) = (withdrawals.network, withdrawals.tx_hash, withdrawals.user_id)
  LEFT JOIN withdrawals AS departure ON departure.user_id = deposits.user_id
    AND departure.id = substring(deposits.tx_hash FROM '^${INTERNAL_HASH_PREFIX}([0-9]{1,15})$')::bigint
  LEFT JOIN ledger AS coins ON move.cause = 'settlement'
    AND (coins.to_account_id, coins.id, coins.cause) = (move.from_account_id, move.id - 1, move.cause)`;

// Rows become activities in place: a copy of each with more keys would fill V8's old space with hidden classes.

function ofFill(fill) {
  const sign = fill.side === "buy" ? 1n : -1n;

  return Object.assign(fill, {
    kind: fill.mode === "spot" ? "trade" : "positionFill",
    quantity: sign * fill.qty,
    paid: sign * multiplyDown(fill.qty, fill.price),
  });
}

/** By the kind of its cause: what a move needs to be an activity, or false if it is none. */
const READINGS = {
  margin: ({ fromId, toId, amount }) => ({
    accountId: fromId ?? toId,
    amount: fromId ? amount : -amount,
  }),

  delivery: ({ fromId, asset, amount, delivered }) =>
    asset === COLLATERAL && {
      kind: "trade",
      accountId: fromId,
      quantity: delivered ?? 0n,
      paid: amount,
      fee: 0n,
    },

  /** A withdrawal to one's own deposit address is a transfer, and its deposit no second thing. */
  external({ ownRecipientId, isFromSelf }, { isWholeUser }) {
    if (!isWholeUser) return {};
    if (ownRecipientId) return { kind: "internal", toId: ownRecipientId };

    return !isFromSelf && {};
  },
};

function ofMove(move, scope) {
  const { cause, fromAccountId, toAccountId } = move;
  if (!CAUSES[cause])
    throw new Error(`The ledger's cause ${cause} has no meaning`);

  move.kind = CAUSES[cause];
  move.fromId = scope.isOwn(fromAccountId) ? fromAccountId : null;
  move.toId = scope.isOwn(toAccountId) ? toAccountId : null;

  const reading = READINGS[move.kind]?.(move, scope);
  return reading !== false && Object.assign(move, reading);
}

/** Those of one span, oldest first. */
export async function selectActivities(db, accounts, { firstId, lastId }) {
  const { accountIds, isWholeUser } = accounts;
  const own = new Set(accountIds);
  const scope = { isOwn: (id) => own.has(id), isWholeUser };
  const span = [accountIds, firstId, lastId];

  const fills = await db.rows(FILLS, span);
  const charges = await db.rows(CHARGES, span);
  const moves = await db.rows(MOVES, [...span, CAUSES_OF_FILLS]);

  return [
    ...fills.map(ofFill),
    ...charges,
    ...moves.map((move) => ofMove(move, scope)).filter(Boolean),
  ].sort((a, b) => a.id - b.id);
}
