import assert from "node:assert/strict";
import { formatUnits, parseUnits } from "@tare/rules";
import { HOUSE_ACCOUNT_IDS } from "../../../engine/index.js";
import { formatTime } from "../../../formats.js";
import { waitFor } from "../../support/index.js";
import { assertNothingLostOrDoubled } from "../../support/load.js";

// A batch that is lost hands its ids to the next, so a record is known by its content too.
const STORED_BY_MESSAGE_PART = {
  orders: "SELECT id::text, client_order_id, created_at FROM orders",
  fills: "SELECT id::text, order_id::text, price, qty, ts FROM fills",
  items: "SELECT id::text, price, qty, ts FROM fills",
  transfers: "SELECT id::text, amount, created_at FROM transfers",
  withdrawals: "SELECT id::text, amount, created_at FROM withdrawals",
  deposits: "SELECT id::text, tx_hash, created_at FROM deposits",
  positions: "SELECT id::text, symbol, created_at FROM positions",
};

// Ids are selected as text, so each number is a time.
const FORMATS = { bigint: formatUnits, number: formatTime };

const asBroadcast = (row) =>
  Object.fromEntries(
    Object.entries(row).map(([name, value]) => [
      name,
      FORMATS[typeof value]?.(value) ?? value,
    ]),
  );

async function assertBroadcastsWereCommitted({ exchange, broadcasts }) {
  for (const [part, select] of Object.entries(STORED_BY_MESSAGE_PART)) {
    const rows = await exchange.db.rows(select);
    const rowsById = new Map(rows.map((row) => [row.id, asBroadcast(row)]));
    const heard = broadcasts.flatMap((message) => message[part] ?? []);
    assert.notEqual(heard.length, 0, `No ${part} were broadcast`);

    for (const record of heard) {
      assert.ok(rowsById.has(record.id), `No row for ${part} ${record.id}`);
      assert.deepEqual(record, { ...record, ...rowsById.get(record.id) });
    }
  }
}

async function assertCustodySettlesOnce({ exchange, deposits }) {
  const { db, custodian, context } = exchange;
  const txHashes = deposits.map(({ txHash }) => txHash);

  await waitFor(async () => {
    const { credited, unfinished } = await db.row(
      `SELECT (SELECT count(*) FROM deposits WHERE status = 'completed' AND tx_hash = ANY($1)) AS credited,
         (SELECT count(*) FROM withdrawals WHERE status <> 'completed') AS unfinished`,
      [txHashes],
    );
    return credited === txHashes.length && unfinished === 0;
  }, "deposits and withdrawals to settle");

  const sent = custodian
    .withdrawals()
    .map(({ id, amount, txHash }) => ({
      id,
      amount: parseUnits(amount),
      txHash,
    }))
    .sort((a, b) => (a.id < b.id ? -1 : 1));
  assert.deepEqual(
    await db.rows(
      `SELECT custody_id AS id, amount, tx_hash FROM withdrawals ORDER BY custody_id COLLATE "C"`,
    ),
    sent,
  );

  const { owed } = await db.row(
    "SELECT -available AS owed FROM balances WHERE account_id = $1 AND asset = 'USDT'",
    [HOUSE_ACCOUNT_IDS.custody],
  );
  const { balances } = await context.custody.getBalances();
  assert.equal(owed, balances.USDT);
}

/** The subjects of all mail that has arrived or is sure to, without the commas that group digits. */
export async function mailSubjects({ db, mailCatcher }) {
  const queued = await db.rows("SELECT subject FROM mail_outbox");

  return new Set(
    [...queued, ...mailCatcher.messages()].map(({ subject }) =>
      subject.replaceAll(",", ""),
    ),
  );
}

async function assertSettlementsAreMailed({ exchange }) {
  const expected = await exchange.db.rows(
    `SELECT format('Your withdrawal of %s USDT was sent', trim_scale(amount)) AS subject FROM withdrawals
     UNION ALL
     SELECT format('Your deposit of %s USDT has arrived', trim_scale(amount)) FROM deposits WHERE network = 'tron'`,
  );

  await waitFor(async () => {
    const subjects = await mailSubjects(exchange);
    return expected.every(({ subject }) => subjects.has(subject));
  }, "a mail about each deposit and withdrawal");
}

/** All that must hold after any fault. */
export async function assertIntact(scene, requests) {
  assert.deepEqual(
    requests
      .filter(({ statuses }) => statuses.includes(500))
      .map(({ key }) => key),
    [],
    "An outage is a 503, never a 500",
  );

  await assertCustodySettlesOnce(scene);
  await assertNothingLostOrDoubled(scene.exchange.db, requests);
  await assertBroadcastsWereCommitted(scene);
  await assertSettlementsAreMailed(scene);
}

/** Such as `{ "perp accepted": 80, "/transfers unknown": 1, repeated: 6 }`. */
export function tally(requests) {
  const counts = {};

  for (const { path, body, outcome, answer } of requests) {
    const label = `${body.mode ?? path} ${answer?.code ?? outcome}`;
    counts[label] = (counts[label] ?? 0) + 1;
  }

  return {
    ...Object.fromEntries(Object.entries(counts).sort()),
    repeated: requests.filter(({ tries }) => tries > 1).length,
  };
}
