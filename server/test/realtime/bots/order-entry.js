import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "@tare/rules";
import { MAX_UNANSWERED } from "../../../realtime/requests.js";
import { waitFor } from "../../support/index.js";
import { connectPlainSocket, TRANSPORTS } from "../../support/plain-socket.js";
import { assertHas, fund, orderOf } from "../../support/trading.js";
import { times } from "../../wallet/support.js";
import { bid, createBot, exchange, letTimePass } from "./scene.js";

for (const [transport, connect] of TRANSPORTS) {
  test(`${transport} trades as REST does, under the same idempotency keys`, async () => {
    const { key, ask } = await createBot(connect);

    const { ok, ...order } = await ask("place", bid(), "first");
    const { id } = order;
    assert.deepEqual(
      await key.post("/orders", bid(), { idempotencyKey: "first" }),
      order,
    );
    assertHas(await ask("place", bid("97"), "first"), {
      code: "idempotency_conflict",
    });

    const { status, ...refusal } = await key.refused.post("/orders", bid());
    assert.deepEqual(await ask("place", bid()), { ok: false, ...refusal });

    assertHas(await ask("amend", { id, price: "97" }), { id, price: "97" });
    assertHas(await ask("cancel", { id: 7 }), {
      code: "invalid_request",
      field: "id",
    });
    assertHas(await ask("cancel", { id }), { id, status: "cancelled" });

    const { place: placed } = await ask("batch", { place: [bid()] });
    const { items } = await ask("cancelAll", { keepStops: true });
    assertHas(items[0], { id: placed[0].order.id, status: "cancelled" });
    assertHas(await ask("cancelAfter", { timeoutMs: 0 }), { cancelAt: null });
  });

  test(`${transport} applies writes in the order sent, with keys or without`, async () => {
    const { ask } = await createBot(connect);

    // The funds cover one order, so each needs the cancel before it.
    const pairs = await Promise.all(
      times(150, (at) =>
        Promise.all([
          ask("place", bid(), at % 2 ? `place ${at}` : undefined),
          ask("cancelAll", {}, at % 3 ? undefined : `cancel ${at}`),
        ]),
      ),
    );

    assert.deepEqual(
      pairs.map(([, { items }]) => items.map(({ id }) => id)),
      pairs.map(([{ id }]) => [id]),
    );
  });

  test(`${transport} takes no order with an expired token, or once frozen, and ends with its key`, async () => {
    const { user, key, ask, closed } = await createBot(connect);

    await letTimePass(15 * MINUTE_MS);
    assertHas(await ask("place", bid()), { code: "unauthorized" });

    const [, order] = await Promise.all([
      ask("authenticate", key.freshToken()),
      ask("place", bid()),
    ]);
    assertHas(order, { status: "new" });

    await exchange.context.engine.submit({
      type: "freezeUser",
      userId: user.id,
      frozen: true,
    });
    assertHas(await ask("place", bid()), { code: "account_frozen" });

    await user.delete(`/api-keys/${key.id}`);
    await closed();
  });

  test(`${transport} is not read while 1,000 requests wait, and then answers them all`, async (t) => {
    const { ask } = await createBot(connect);
    const { engine } = exchange.context;
    const { submit } = engine;
    let waitingCount = 0;
    let release;
    const released = new Promise((resolve) => (release = resolve));

    t.mock.method(engine, "submit", async (command, options) => {
      if (command.type !== "cancelAllOrders") return submit(command, options);

      waitingCount += 1;
      await released;
      return [];
    });
    const answers = Promise.all(
      times(2 * MAX_UNANSWERED, () => ask("cancelAll", {}, "k".repeat(128))),
    );
    await waitFor(() => waitingCount >= MAX_UNANSWERED);
    await exchange.api.get("/time");

    assert.ok(waitingCount < 1.5 * MAX_UNANSWERED, `${waitingCount} wait`);
    release();
    assert.ok((await answers).every(({ ok }) => ok));
  });
}

test("a rooted device's writes need its code, and keep their order", async () => {
  const user = await exchange.createUser({
    twoFactor: true,
    device: { rooted: true },
  });
  await fund(exchange, user, { USDT: "100" });
  const { ask } = await connectPlainSocket(exchange, user);
  const order = orderOf(user, "buy", "1", "96");

  const [refused, placed, cancelled] = await Promise.all([
    ask("place", order),
    ask("place", { ...order, twoFactorCode: user.currentCode() }),
    ask("cancelAll", { subaccountId: user.subaccountId }),
  ]);

  assertHas(refused, { code: "two_factor_required" });
  assertHas(cancelled.items[0], { id: placed.id, status: "cancelled" });
});
