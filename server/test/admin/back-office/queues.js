import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS, utcDay } from "@tare/rules";
import { assertHas, fund, place, setIndex } from "../../support/trading.js";
import { listed, syncCustody, withdraw } from "../../wallet/support.js";
import {
  applicant,
  clock,
  context,
  createTrader,
  db,
  exchange,
  operator,
} from "./scene.js";

test("a withdrawal under review shows its user's history, and counts in the overview", async () => {
  const ana = await createTrader();
  await applicant("Iris Holm");
  await withdraw(ana, "20");
  await syncCustody(exchange);

  const { id } = await withdraw(ana, "50", { asset: "TARE" });
  assert.deepEqual(
    await listed(
      operator,
      "/admin/withdrawals?underReview=true",
      "id",
      "userId",
    ),
    [[id, ana.id]],
  );
  assertHas((await operator.get(`/admin/withdrawals/${id}`)).history, {
    sentHereBefore: 0,
    otherSenders: [],
    totals: [
      { asset: "SOL", deposited: "100", withdrawn: "0" },
      { asset: "TARE", deposited: "500", withdrawn: "0" },
      { asset: "USDT", deposited: "5000", withdrawn: "20" },
    ],
  });

  const { queues, health, checklist } = await operator.get("/admin/overview");
  assertHas(queues, { identity: 1, withdrawals: 1, deposits: 0, rebates: 0 });
  assert.deepEqual(health.failing, []);
  assert.deepEqual(
    checklist.filter(({ done }) => done).map(({ step }) => step),
    ["assets", "markets", "lending"],
  );
});

test("a rebate shows with whom it was earned", async () => {
  const [ana, ben] = [await createTrader(), await exchange.createUser()];
  await fund(exchange, ben, { USDT: "5000", SOL: "100" });
  await setIndex(exchange, { SOL: "100" });
  for (const terms of [{}, {}, { mode: "perp", leverage: 2 }]) {
    await place(ben, "sell", "10", "100", terms);
    await place(ana, "buy", "10", "100", terms);
  }
  const { id } = await db.row(
    "INSERT INTO rewards (user_id, kind, date, asset, amount, status) VALUES ($1, 'trade_rebate', $2, 'TARE', 1, 'refused') RETURNING id",
    [ana.id, utcDay(clock.now())],
  );

  assert.deepEqual(
    await listed(
      operator,
      `/admin/rebates/${id}/counterparties`,
      "email",
      "trades",
      "boughtUsd",
      "soldUsd",
      "sharesIdentity",
    ),
    [[ben.email, 2, "2000", "0", false]],
  );
});

test("a lasting condition is one open alert, and opens another once that is closed", async () => {
  const raise = () => {
    clock.advance(MINUTE_MS);
    return context.alertOperator({
      kind: "clock_wrong",
      subject: "Lasting",
      text: "Still so",
    });
  };
  const alerts = async (state) =>
    (await operator.get(`/admin/alerts?state=${state}`)).items.filter(
      ({ subject }) => subject === "Lasting",
    );

  await raise();
  await raise();
  const [{ id, count }] = await alerts("open");
  assert.equal(count, 2);

  await operator.post(`/admin/alerts/${id}/close`);
  assert.deepEqual(await alerts("open"), []);
  await raise();
  assertHas((await alerts("open"))[0], { count: 1 });
  assertHas((await alerts("closed"))[0], { id, closedBy: "tester" });
});
