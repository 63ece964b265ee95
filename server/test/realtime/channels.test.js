import assert from "node:assert/strict";
import { test } from "node:test";
import { connectSocket } from "../support/sockets.js";
import {
  PERP,
  SPOT,
  assertHas,
  fund,
  place,
  startTrading,
} from "../support/trading.js";

const BOOK = `book:${SPOT}`;

test("a snapshot and its deltas give the book that REST shows under the same number", async (t) => {
  const { exchange, ana, ben } = await startTrading(t);
  const socket = await connectSocket(exchange);
  const { id } = await place(ana, "buy", "1", "99");
  await place(ana, "buy", "1", "98");
  await socket.subscribe(BOOK);

  await Promise.all(
    ["97", "96", "96"].map((price) => place(ana, "buy", "1", price)),
  );
  await ana.delete(`/orders/${id}`);
  await place(ben, "sell", "0.25");

  const book = await exchange.api.get(`/book/${SPOT}`);
  await socket.next(BOOK, ({ seq }) => seq === book.seq);
  const [snapshot, ...deltas] = socket.messages(BOOK);
  const sizes = new Map([snapshot, ...deltas].flatMap(({ bids }) => bids));

  assert.deepEqual(book.bids.map(String), ["98,0.75", "97,1", "96,2"]);
  assert.deepEqual(
    new Map([...sizes].filter(([, size]) => size !== "0")),
    new Map(book.bids),
  );
  assert.equal(snapshot.type, "snapshot");
  deltas.forEach((delta, at) =>
    assertHas(delta, {
      type: "delta",
      epoch: book.epoch,
      seq: snapshot.seq + at + 1,
    }),
  );
  assert.deepEqual((await exchange.api.get(`/book/${SPOT}?depth=1`)).bids, [
    ["98", "0.75"],
  ]);
});

test("a broadcast reaches each of many subscribers once, and none who left", async (t) => {
  const { exchange, ana } = await startTrading(t);
  const [leaver, ...stayers] = await Promise.all(
    Array.from({ length: 50 }, () => connectSocket(exchange)),
  );
  await Promise.all(
    [leaver, ...stayers].map((socket) => socket.subscribe(BOOK)),
  );
  await leaver.ask("unsubscribe", BOOK);

  for (const seq of [1, 2]) {
    await place(ana, "buy", "1", "99");
    await Promise.all(
      stayers.map((socket) => socket.next(BOOK, (delta) => delta.seq === seq)),
    );
  }

  const numbersAt = (socket) => socket.messages(BOOK).map(({ seq }) => seq);
  assert.deepEqual(stayers.map(numbersAt), Array(49).fill([0, 1, 2]));
  assert.deepEqual(numbersAt(leaver), [0]);
});

test("the ticker sends everything, then what changed, and speaks when nothing does", async (t) => {
  const { exchange, ana, ben } = await startTrading(t);
  const socket = await connectSocket(exchange);
  await socket.subscribe("ticker", `trades:${SPOT}`, `trades:${PERP}`);

  assert.deepEqual(
    (await socket.next("ticker")).items,
    (await exchange.api.get("/tickers")).items,
  );
  await socket.next("ticker", ({ items }) => items.length === 0);

  await place(ben, "sell", "1", "101");
  await place(ana, "buy", "1");

  const changed = await socket.next(
    "ticker",
    ({ items }) => items[0]?.last === "101",
  );
  assert.deepEqual(
    changed.items.map(({ symbol, volume24h }) => [symbol, volume24h]),
    [[SPOT, "101"]],
  );
  assert.deepEqual(
    (await socket.next(`trades:${SPOT}`)).items,
    (await exchange.api.get(`/trades/${SPOT}`)).items,
  );
  assert.deepEqual(socket.messages(`trades:${PERP}`), []);
});

test("a watchlist has ticks only of the markets that its socket names, and the summary ranks the rest", async (t) => {
  const { exchange, ana, ben } = await startTrading(t);
  const onSpot = await connectSocket(exchange);
  const onPerp = await connectSocket(exchange);
  const symbolsOf = ({ items }) => items.map(({ symbol }) => symbol).sort();
  const watch = async (socket, ...symbols) =>
    symbolsOf(await socket.ask("watch", { symbols }));
  const hasTraded = ({ items }) => items.some(({ last }) => last === "101");

  await onSpot.subscribe("watchlist");
  await onPerp.subscribe("watchlist", "summary");
  assert.deepEqual(symbolsOf(await onPerp.next("watchlist")), [PERP, SPOT]);

  assert.deepEqual(await watch(onSpot, SPOT, "SPOT_NONE_USDT"), [SPOT]);
  assert.deepEqual(await watch(onPerp, SPOT, PERP), [PERP, SPOT]);
  assert.deepEqual(await watch(onPerp, PERP), []);

  await place(ben, "sell", "1", "101");
  await place(ana, "buy", "1");

  assert.deepEqual(symbolsOf(await onSpot.next("watchlist", hasTraded)), [
    SPOT,
  ]);
  const { items } = await onPerp.next("summary", hasTraded);
  assert.deepEqual(
    items.find(({ symbol }) => symbol === SPOT),
    { symbol: SPOT, last: "101", change24h: "0", volume24h: "101" },
  );

  assert.deepEqual(
    await onPerp.next("watchlist", (message) => message.items.length === 0),
    { ts: new Date(exchange.clock.now()).toISOString(), items: [] },
  );
  assert.ok(!onPerp.messages("watchlist").some(hasTraded));
});

test("a user's channels carry their own records in their REST shapes", async (t) => {
  const { exchange, ana, ben } = await startTrading(t);
  const socket = await connectSocket(exchange, ana);
  const listed = async (path) =>
    (await ana.get(`${path}?subaccountId=${ana.subaccountId}`)).items;
  await socket.subscribe("orders", "account");

  await place(ben, "sell", "1", "100", { mode: "perp" });
  const order = await place(ana, "buy", "1", "100", { mode: "perp" });
  const resting = await place(ana, "buy", "1", "99");

  assert.deepEqual(await socket.next("orders"), {
    orders: [order],
    fills: await listed("/fills"),
  });
  assert.deepEqual(await socket.next("orders"), {
    orders: [resting],
    fills: [],
  });

  const { positions, balances } = await socket.next("account");
  assert.deepEqual(positions, await listed("/positions"));
  assertHas(balances[0], { asset: "USDT", available: "9899.95" });
});

test("a key hears only of its own subaccount", async (t) => {
  const { exchange, ana } = await startTrading(t);
  const { id: subaccountId } = await ana.post("/subaccounts", { name: "Bots" });
  await fund(exchange, { subaccountId }, { USDT: "500" });
  const socket = await connectSocket(
    exchange,
    await exchange.createApiKey(ana, { subaccountId }),
  );
  await socket.subscribe("orders", "account");

  await ana.post("/subaccounts", { name: "Savings" });
  await place(ana, "buy", "1", "99");
  const own = await place(ana, "buy", "1", "98", { subaccountId });

  assert.deepEqual((await socket.next("orders")).orders, [own]);
  assertHas((await socket.next("account")).balances[0], { subaccountId });
});
