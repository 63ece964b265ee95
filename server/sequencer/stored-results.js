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

const orderOutcomes = {
  pack({ cancel, place }) {
    const shorten = (outcome) => outcome.order?.id ?? outcome;

    return JSON.stringify([cancel.map(shorten), place.map(shorten)]);
  },

  async unpack(text, db) {
    const [cancel, place] = JSON.parse(text);
    const orders = await selectByIds(
      db,
      "orders",
      [...cancel, ...place].filter(Number.isInteger),
    );
    const restore = (kept) =>
      kept.error ? kept : { order: orders.find(({ id }) => id === kept) };

    return { cancel: cancel.map(restore), place: place.map(restore) };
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
  editStop: rowOf("orders"),
  cancelOrder: rowOf("orders"),
  cancelAllOrders: rowsOf("orders"),
  batchOrders: orderOutcomes,
  changeMargin: rowOf("positions"),
  requestWithdrawal: rowOf("withdrawals"),
};

export const resultForm = (commandType) => FORMS[commandType] ?? whole;
