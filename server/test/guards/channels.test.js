import assert from "node:assert/strict";
import { once } from "node:events";
import net from "node:net";
import { test } from "node:test";
import { listOperations } from "../../realtime/operations.js";
import { startExchange } from "../support/index.js";
import { TRANSPORTS } from "../support/plain-socket.js";
import { connectSocket } from "../support/sockets.js";
import { place, setIndex } from "../support/trading.js";
import { deposit, withdraw } from "../wallet/support.js";
import { createCustomer, openVenue } from "./support/customers.js";
import { validData } from "./support/socket-samples.js";

const PRIVATE_CHANNELS = ["orders", "account"];

const exchange = await openVenue();

async function listenAs(owner) {
  const socket = await connectSocket(exchange, owner);
  await socket.subscribe(...PRIVATE_CHANNELS);

  return socket;
}

/** The parts of all the private messages that were sent to a socket so far. */
async function partsHeardBy(socket) {
  await socket.ask("unsubscribe", "ticker");
  const messages = PRIVATE_CHANNELS.flatMap(socket.messages);

  return [...new Set(messages.flatMap(Object.keys))].sort();
}

test("a user's messages reach no other user, and no key of another subaccount", async () => {
  const owner = await createCustomer(exchange);
  const subaccountId = owner.ids["/subaccounts"];
  const others = [
    await exchange.createUser(),
    await exchange.createApiKey(owner, { subaccountId }),
  ];
  const [ofOwner, ...ofOthers] = await Promise.all(
    [owner, ...others].map(listenAs),
  );

  await deposit(exchange, owner, { USDT: "10" });
  await withdraw(owner, "10");
  await owner.post("/stake", { amount: "10" });
  await place(owner, "buy", "1", undefined, { mode: "perp", leverage: 2 });
  await setIndex(exchange, { SOL: "70" });

  assert.deepEqual(await partsHeardBy(ofOwner), [
    "balances",
    "deposits",
    "fills",
    "notices",
    "orders",
    "positions",
    "stake",
    "withdrawals",
  ]);
  for (const socket of ofOthers)
    assert.deepEqual(await partsHeardBy(socket), []);

  await setIndex(exchange, { SOL: "100" });
});

/** Written out, so that no operation can be opened to everyone by a slip. */
const OPEN_TO_ALL = [
  "authenticate",
  "ping",
  "subscribe",
  "unsubscribe",
  "watch",
];

/** A batch succeeds as a whole, and refuses item by item. */
function outcomesIn(answer) {
  const parts = answer.place ? [...answer.cancel, ...answer.place] : [answer];

  return [...new Set(parts.map((part) => (part.error ?? part).code ?? "done"))];
}

for (const [transport, connect] of TRANSPORTS) {
  test(`each private channel and operation of ${transport} serves only its owner`, async () => {
    const owner = await createCustomer(exchange);
    const withKey = async (options) =>
      connect(exchange, await exchange.createApiKey(owner, options));
    const nobody = await connect(exchange);
    const stranger = await connect(exchange, await exchange.createUser());
    const reader = await withKey({ scopes: ["read"] });
    const elsewhere = await withKey({
      scopes: ["trade"],
      subaccountId: owner.ids["/subaccounts"],
    });
    const rightful = await withKey({ grant: ["quote", "index"] });

    for (const channel of PRIVATE_CHANNELS) {
      assert.equal(
        (await nobody.ask("subscribe", channel)).code,
        "unauthorized",
      );
      assert.equal(
        (await elsewhere.ask("subscribe", channel)).code,
        "forbidden",
      );
    }

    for (const [name, { access }] of listOperations(exchange.routes)) {
      if (OPEN_TO_ALL.includes(name)) continue;

      const outcomes = [];
      for (const { ask } of [nobody, stranger, reader, elsewhere, rightful])
        outcomes.push(...outcomesIn(await ask(name, validData(name, owner))));

      const toStranger = access === "trade" ? "not_found" : "forbidden";
      assert.deepEqual(
        [name, ...outcomes],
        [name, "unauthorized", toStranger, "forbidden", "forbidden", "done"],
      );
    }
  });

  test(`an ended session or key cannot connect to ${transport}`, async () => {
    const user = await exchange.createUser({ twoFactor: true });
    const key = await exchange.createApiKey(user);
    await user.delete(`/api-keys/${key.id}`);
    await user.post("/auth/logout");

    for (const owner of [user, key])
      await assert.rejects(
        connect(exchange, owner),
        ({ data }) => data.code === "unauthorized",
      );
  });
}

test("a socket that opens while the server stops is turned away", async (t) => {
  const stopping = await startExchange();
  const connection = net.connect(new URL(stopping.url).port, "127.0.0.1");
  t.after(() => connection.destroy());

  await once(connection, "connect");
  connection.write(
    [
      "GET /socket.io/?EIO=4&transport=websocket HTTP/1.1",
      "Host: 127.0.0.1",
      "Connection: Upgrade",
      "Upgrade: websocket",
      "Sec-WebSocket-Version: 13",
      `Sec-WebSocket-Key: ${Buffer.alloc(16).toString("base64")}`,
    ].join("\r\n"),
  );
  await stopping.api.get("/health");

  const stopped = stopping.stop();
  connection.write("\r\n\r\n");

  assert.match(String(await once(connection, "data")), /^HTTP\/1.1 503/);
  await stopped;
});
