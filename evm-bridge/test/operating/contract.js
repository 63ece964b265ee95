import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { test } from "node:test";
import { Webhook } from "standardwebhooks";
import { getAddress } from "viem/utils";
import { checkBridge } from "../../../server/custody/check/index.js";
import { addEvents } from "../../events.js";
import { LINK, USDT } from "../support/scene.js";
import { begin, chain, db, open, OUTSIDE, relay } from "./scene.js";

test("the bridge passes tare custody check, with a deposit and a withdrawal", async (t) => {
  const bridge = await begin(t);
  const miner = setInterval(bridge.settle, 100);

  const { checks } = await checkBridge(
    { CUSTODY_URL: bridge.url, CUSTODY_TOKEN: bridge.settings.token },
    {
      coin: { asset: "LINK", network: "ethereum" },
      deposit: true,
      tell: (line) => chain.pay(LINK, line.split(" ").at(-1), "5.123456789"),
      withdrawal: { address: OUTSIDE, memo: null, amount: 200_000_000n },
      waitMs: 60_000,
    },
  ).finally(() => clearInterval(miner));

  assert.deepEqual(
    checks.filter(({ ran, breaches }) => !ran || breaches.length > 0),
    [],
  );
  assert.equal(await chain.balanceOf(LINK, OUTSIDE), "2");
});

test("the feed comes in pages that join up", async (t) => {
  const bridge = await begin(t);
  const numbers = Array.from({ length: 201 }, (_, index) => index);
  await db.transaction((tx) => addEvents(tx, "number", numbers));

  const first = await bridge.read("/v1/events?after=");
  const second = await bridge.read(`/v1/events?after=${first.next}`);
  assert.deepEqual(
    [...first.events, ...second.events].map(({ data }) => data),
    numbers,
  );
  assert.equal(second.next, null);
});

test("the exchange is told of new events by a signed webhook", async (t) => {
  const secret = `whsec_${"a".repeat(32)}`;
  const exchange = createServer().listen(0, "127.0.0.1");
  await once(exchange, "listening");
  t.after(() => exchange.close());

  const url = `http://127.0.0.1:${exchange.address().port}/webhooks/custody`;
  const bridge = await begin(t, {}, { webhook: { url, secret } });
  const [[request, response]] = await Promise.all([
    once(exchange, "request"),
    bridge.fund(USDT, "1"),
  ]);

  assert.deepEqual(
    new Webhook(secret).verify(await text(request), request.headers),
    {},
  );
  response.setHeader("Connection", "close").end();
});

test("a signer that has run out of addresses gives none twice, and new ones are taken up", async (t) => {
  await begin(t);
  const accounts = [
    chain.wallet,
    chain.gasAccount,
    ...chain.addresses.slice(0, 2),
  ];
  relay.on("eth_accounts", () => accounts);
  const bridge = await open(t);
  const ask = (id) =>
    bridge.call("PUT", `/v1/addresses/${id}`, {
      asset: "USDT",
      network: "ethereum",
    });

  const answers = await Promise.all(["a", "b", "c"].map(ask));
  assert.deepEqual(
    new Set(
      answers.map(
        ({ status, body }) =>
          body.address?.toLowerCase() ?? `${status} ${body.error}`,
      ),
    ),
    new Set([
      ...accounts.slice(2),
      "503 The signer of ethereum has no unused address.",
    ]),
  );

  accounts.push(chain.addresses[2]);
  assert.equal((await ask("d")).body.address, getAddress(chain.addresses[2]));
});

test("an address that a restored backup has forgotten goes to its owner again, not to whoever asks next", async (t) => {
  const coin = { asset: "ETH", network: "ethereum" };
  const ask = async (bridge, id) =>
    (await bridge.call("PUT", `/v1/addresses/${id}`, coin)).body.address;
  const forgotten = await ask(await begin(t), "ana");

  await db.rows("DELETE FROM evm_bridge.addresses");
  const restored = await open(t);
  assert.notEqual(await ask(restored, "ben"), forgotten);
  assert.equal(await ask(restored, "ana"), forgotten);
});
