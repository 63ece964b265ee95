import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, MINUTE_MS, nextFundingAt } from "@tare/rules";
import { audit } from "../../audit/index.js";
import {
  PERP,
  SPOT,
  assertHas,
  orderOf,
  place,
  setIndex,
  startTrading,
} from "../support/trading.js";

const PERP_5X = { mode: "perp", leverage: 5 };

test("deciding the risk first, through the API", async (t) => {
  const { exchange, ana, ben } = await startTrading(t);
  const own = `subaccountId=${ana.subaccountId}`;
  const list = async (path, query = "") =>
    (await ana.get(`${path}?${own}&${query}`)).items;
  const position = async () => (await list("/positions"))[0];
  const twice = async (method, path, body) => {
    const options = { idempotencyKey: `${method} ${path}`.replace(/\W/g, "") };
    const first = await ana[method](path, body, options);
    assert.deepEqual(await ana[method](path, body, options), first);

    return first;
  };

  await t.test(
    "an entry is moved into the book, and its stops are then the position's",
    async () => {
      await place(ben, "sell", "2", "100", PERP_5X);
      const entry = await place(ana, "buy", "1", "99", {
        ...PERP_5X,
        takeProfit: "110",
        stopLoss: "95",
      });

      assertHas(
        await twice("patch", `/orders/${entry.id}`, {
          price: "100",
          quantity: "2",
        }),
        { id: entry.id, status: "filled", stopLoss: "95" },
      );
      assert.deepEqual(
        (await ana.delete(`/orders?${own}&keepStops=true`)).items,
        [],
      );
      for (const stop of await list("/orders"))
        assertHas(stop, { entryId: entry.id, quantity: "2" });
    },
  );

  await t.test(
    "a position's stops are set together or not at all",
    async () => {
      const path = `/positions/${(await position()).id}/stops`;

      assertHas(
        await ana.refused.put(path, { stopLoss: "96", takeProfit: "99" }),
        { code: "would_trigger", field: "takeProfit" },
      );
      const { items } = await twice("put", path, {
        takeProfit: null,
        trailDelta: "9",
      });

      assert.deepEqual(
        items.map(({ triggerPrice }) => triggerPrice),
        ["95", "91"],
      );
    },
  );

  await t.test(
    "a position shows its funding and its place in the deleveraging queue",
    async () => {
      const { id, nextFundingPayment } = await position();
      assert.equal(nextFundingPayment, "0.02");
      assert.deepEqual(await list("/deleveraging-queue"), [
        { positionId: id, place: 1, of: 1 },
      ]);

      exchange.clock.advance(MINUTE_MS);
      await setIndex(exchange, { SOL: "100" });
      await setIndex(exchange, { SOL: "100" });
      exchange.clock.advance(
        nextFundingAt(exchange.clock.now()) - exchange.clock.now(),
      );
      await exchange.runDueWork();
      await setIndex(exchange, { SOL: "100" });

      const { items } = await ana.get(`/positions/${id}/funding`);
      assert.deepEqual(
        items.map(({ paid }) => paid),
        ["0.02"],
      );
    },
  );

  await t.test(
    "reversing and closing all happen once, however often they are sent",
    async () => {
      const path = `/positions/${(await position()).id}/reverse`;
      await place(ben, "buy", "4", "100", PERP_5X);

      const { opened } = await twice("post", path, {
        size: "2",
        worstPrice: "99",
      });
      assertHas(opened, { side: "sell", filledQty: "2" });
      assert.equal(
        (await ana.refused.post(path, {})).code,
        "position_not_open",
      );

      await place(ben, "sell", "2", "101", PERP_5X);
      const { items } = await twice("post", "/positions/close", {
        positions: [{ id: (await position()).id }, { id: "1" }],
      });
      assert.deepEqual(
        [items[0].order.status, items[1].error.code],
        ["filled", "not_found"],
      );
    },
  );

  await t.test(
    "histories filter by market, side and time, a page at a time",
    async () => {
      exchange.clock.advance(1000);
      const time = new Date(exchange.clock.now()).toISOString();
      await place(ben, "sell", "1", "100");
      await place(ana, "buy", "1", undefined, { timeInForce: "fok" });

      for (const [path, state, timeField, side] of [
        ["/fills", "", "ts", "buy"],
        ["/orders", "state=closed", "updatedAt", "sell"],
        ["/positions", "state=closed", "updatedAt", "long"],
      ]) {
        const all = await list(path, state);

        for (const [filter, isWanted] of [
          ["", () => true],
          [
            `symbol=${PERP}&side=${side}`,
            (row) => row.symbol === PERP && row.side === side,
          ],
          [`symbol=${SPOT.toLowerCase()}`, (row) => row.symbol === SPOT],
          [`side=${side}`, (row) => row.side === side],
          [`from=${time}`, (row) => row[timeField] >= time],
          [`to=${time}`, (row) => row[timeField] < time],
        ]) {
          const found = [];
          for (let cursor = ""; cursor !== null;) {
            const { items, next } = await ana.get(
              `${path}?${own}&${state}&${filter}&limit=2${cursor}`,
            );
            found.push(...items);
            cursor = next && `&cursor=${next}`;
          }
          assert.deepEqual(found, all.filter(isWanted), `${path}?${filter}`);
        }
      }
    },
  );

  await t.test(
    "limits bind a key, which cannot change them, and their loosening is mailed",
    async () => {
      const path = `/subaccounts/${ana.subaccountId}/limits`;
      const key = await exchange.createApiKey(ana);

      assertHas(await ana.put(path, { dailyLoss: "2" }), { lossLeft: "0" });
      assertHas(
        await key.refused.post(
          "/orders",
          orderOf(ana, "buy", "1", "99", PERP_5X),
        ),
        { status: 422, code: "loss_limit_reached" },
      );
      assert.equal(
        (await key.refused.put(path, { dailyLoss: null })).status,
        403,
      );
      assert.equal((await ben.refused.get(path)).status, 404);

      await twice("put", path, { dailyLoss: null });
      await exchange.runDueWork();
      const subjects = (await exchange.mailTo(ana.email)).map(
        ({ subject }) => subject,
      );
      assert.ok(subjects.includes("Your trading limits will loosen"));
      assert.equal((await key.get(path)).dailyLoss, "2");

      exchange.clock.advance(DAY_MS);
      await exchange.runDueWork();
      assertHas(await key.get(path), { dailyLoss: null, pending: null });
    },
  );

  assert.deepEqual((await audit(exchange.db)).problems, []);
});
