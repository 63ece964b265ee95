// What is kept of a result under its idempotency key. A record with a row of its own is kept as its id, so a retry
// sees it as it is now.

import { deserialize, serialize } from "node:v8";
import { selectByIds } from "../records/index.js";

const rowOf = (table) => ({
  pack: ({ id }) => String(id),
  unpack: async (id, db) => (await selectByIds(db, table, [id]))[0],
});

const rowsOf = (table) => ({
  pack: (records) => JSON.stringify(records.map(({ id }) => id)),
  unpack: (ids, db) => selectByIds(db, table, JSON.parse(ids)),
});

const shorten = (outcomes) =>
  outcomes.map((outcome) => outcome.order?.id ?? outcome);

async function restore(outcomes, db) {
  const ids = outcomes.filter(Number.isInteger);
  const orders = await selectByIds(db, "orders", ids);

  return outcomes.map((kept) =>
    kept.error ? kept : { order: orders.find(({ id }) => id === kept) },
  );
}

const orderOutcomes = {
  pack: (outcomes) => JSON.stringify(shorten(outcomes)),
  unpack: (text, db) => restore(JSON.parse(text), db),
};

const batchOutcomes = {
  pack: ({ cancel, place }) => JSON.stringify([cancel, place].map(shorten)),

  async unpack(text, db) {
    const [cancel, place] = JSON.parse(text);

    return {
      cancel: await restore(cancel, db),
      place: await restore(place, db),
    };
  },
};

const whole = {
  pack: (result) => serialize(result).toString("base64"),
  unpack: (text) => deserialize(Buffer.from(text, "base64")),
};

const FORMS = {
  placeOrder: rowOf("orders"),
  closePosition: rowOf("orders"),
  attachStop: rowOf("orders"),
  setStops: rowsOf("orders"),
  amendOrder: rowOf("orders"),
  cancelOrder: rowOf("orders"),
  cancelAllOrders: rowsOf("orders"),
  batchOrders: batchOutcomes,
  closePositions: orderOutcomes,
  reversePosition: rowsOf("orders"),
  changeMargin: rowOf("positions"),
  requestWithdrawal: rowOf("withdrawals"),
};

export const resultForm = (commandType) => FORMS[commandType] ?? whole;
