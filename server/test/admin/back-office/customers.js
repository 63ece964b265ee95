import assert from "node:assert/strict";
import { test } from "node:test";
import { PASSWORD, runAdmin } from "../../support/index.js";
import { assertHas, place, setIndex } from "../../support/trading.js";
import { listed, syncCustody, withdraw } from "../../wallet/support.js";
import { createTrader, exchange, operator } from "./scene.js";

/** One with a position and a resting order. */
async function createCustomer() {
  const [ana, ben] = [await createTrader(), await createTrader()];
  const terms = { mode: "perp", leverage: 2 };

  await setIndex(exchange, { SOL: "100" });
  await place(ben, "sell", "10", "100", terms);
  await place(ana, "buy", "10", "100", terms);
  await place(ana, "buy", "1", "97");
  return ana;
}

test("an operator sees what the customer sees", async () => {
  const ana = await createCustomer();
  const ben = await exchange.createUser();
  await withdraw(ana, "20");
  await syncCustody(exchange);
  const own = `?subaccountId=${ana.subaccountId}`;
  const queries = {
    balances: "",
    ledger: "",
    deposits: "",
    withdrawals: "",
    notices: "",
    "security-log": "",
    orders: own,
    positions: own,
    fills: own,
  };

  for (const [view, query] of Object.entries(queries)) {
    const seen = await operator.get(`/admin/users/${ana.email}/${view}`);
    assert.notEqual(seen.items.length, 0);
    assert.deepEqual(seen, await ana.get(`/${view}${query}`));
  }
  assert.deepEqual(
    await listed(operator, `/admin/users/${ana.id}/sessions`, "current"),
    [[false]],
  );
  assertHas(await operator.refused.get(`/admin/users/${ben.id}/orders${own}`), {
    status: 404,
  });
});

test("with no subaccount named, an operator sees what is open in all of them", async () => {
  const ben = await createTrader();
  const { id: subaccountId } = await ben.post("/subaccounts", { name: "Bot" });
  await ben.post("/transfers", {
    fromSubaccountId: ben.subaccountId,
    toSubaccountId: subaccountId,
    asset: "USDT",
    amount: "100",
  });
  const { id } = await place(ben, "buy", "1", "96", { subaccountId });

  for (const query of ["", "?state=open"])
    assert.deepEqual(
      await listed(operator, `/admin/users/${ben.id}/orders${query}`, "id"),
      [[id]],
    );
});

test("cancelling spares a position's stop, and a freeze keeps its reason among the notes", async () => {
  const ana = await createCustomer();
  const user = `/admin/users/${ana.id}`;
  const [position] = (await operator.get(`${user}/positions`)).items;
  await ana.post(`/positions/${position.id}/stops`, {
    type: "stop",
    triggerPrice: "90",
  });

  const { items } = await operator.post(`${user}/cancel-orders`);
  assert.deepEqual(
    items.map(({ price }) => price),
    ["97"],
  );
  assert.deepEqual(await listed(operator, `${user}/orders`, "triggerPrice"), [
    ["90"],
  ]);
  assert.deepEqual(await listed(ana, "/notices?limit=1", "title"), [
    ["Our team cancelled an order of yours"],
  ]);

  const text = "Rang \u001b[2J\u009b2J\u202eus";
  await operator.post(`${user}/notes`, { text });
  assertHas(await operator.post(`${user}/freeze`, { reason: "Chargeback" }), {
    frozen: true,
    freezeReason: "Chargeback",
  });
  assert.doesNotMatch(
    JSON.stringify([await ana.get("/me"), await ana.get("/notices")]),
    /Chargeback/,
  );

  const [table, json] = await Promise.all(
    [[], ["--json"]].map((options) =>
      runAdmin(exchange, "users", "notes", ana.email, ...options),
    ),
  );
  assert.match(table.stdout, /Rang {2}\[2J 2J us/);
  assert.match(json.stdout, /^[ -~\n]+$/);
  assert.deepEqual(
    JSON.parse(json.stdout).items.map((note) => [note.kind, note.text]),
    [
      ["freeze", "Chargeback"],
      ["note", text],
    ],
  );
});

test("a closed account's records can still be seen", async () => {
  const user = await exchange.createUser();
  await user.delete("/me", { password: PASSWORD });

  for (const view of "balances orders positions fills ledger deposits withdrawals sessions".split(
    " ",
  ))
    assert.deepEqual(
      (await operator.get(`/admin/users/${user.id}/${view}`)).items,
      [],
    );
});
