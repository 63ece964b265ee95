import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, MAX_SAVED_ADDRESSES } from "@tare/rules";
import { assertHas } from "../support/assertions.js";
import {
  ADDRESSES,
  createWithdrawer,
  listed,
  openExchange,
  previewOf,
  syncCustody,
  withdraw,
  withdrawalOf,
} from "./support.js";

const exchange = await openExchange();
const { clock } = exchange;

const entryOf = (user, network, rest) => ({
  name: "Cold wallet",
  network,
  address: ADDRESSES[network],
  twoFactorCode: rest?.twoFactorCode ?? user.recoveryCodes.pop(),
  ...rest,
});

const save = (user, ...entry) =>
  user.post("/address-book", entryOf(user, ...entry));

const refusalOf = (user, terms) =>
  user.refused.post(
    "/withdrawals",
    withdrawalOf(user, "20", { twoFactorCode: user.currentCode(), ...terms }),
  );

test("an address is saved once in its canonical form, mailed, renamed and removed", async () => {
  const ana = await createWithdrawer(exchange, {});
  const entry = entryOf(ana, "ethereum", {
    address: ADDRESSES.ethereum.toLowerCase(),
  });
  const once = { idempotencyKey: "save" };
  const saved = await ana.post("/address-book", entry, once);

  assert.equal(saved.address, ADDRESSES.ethereum);
  assert.deepEqual(await ana.post("/address-book", entry, once), saved);
  assertHas(await ana.refused.post("/address-book", entryOf(ana, "ethereum")), {
    code: "address_already_saved",
  });
  assert.ok(
    (await exchange.mailTo(ana.email))[0].text.includes(ADDRESSES.ethereum),
  );

  await ana.patch(`/address-book/${saved.id}`, { name: " Safe  box " });
  assert.deepEqual(await listed(ana, "/address-book", "name"), [["Safe box"]]);
  assert.match(
    (await exchange.mailTo(ana.email))[0].text,
    /now called “Safe box”/,
  );
  await ana.delete(`/address-book/${saved.id}`);
  assert.deepEqual(await listed(ana, "/address-book", "name"), []);
});

test("a session alone neither saves an address nor turns the allowlist off", async () => {
  const ana = await createWithdrawer(exchange, {});
  await ana.put("/allowlist", { enabled: true });

  for (const refusal of [
    await ana.refused.post(
      "/address-book",
      entryOf(ana, "tron", { twoFactorCode: "" }),
    ),
    await ana.refused.put("/allowlist", { enabled: false }),
  ])
    assert.equal(refusal.code, "two_factor_required");
});

test("a bad address or a full book is refused before the code is spent", async () => {
  const ana = await createWithdrawer(exchange, {});
  const entry = entryOf(ana, "tron");
  await exchange.db.query(
    `INSERT INTO saved_addresses (user_id, name, network, address, memo, created_at, allowed_at)
     SELECT $1, 'Tagged', 'xrp', $2, generate_series(1, $3), now(), now()`,
    [ana.id, ADDRESSES.xrp, MAX_SAVED_ADDRESSES],
  );

  assertHas(
    await ana.refused.post("/address-book", { ...entry, network: "bitcoin" }),
    { code: "invalid_address" },
  );
  assertHas(await ana.refused.post("/address-book", entry), {
    code: "address_book_full",
  });

  const [[id]] = await listed(ana, "/address-book", "id");
  await ana.delete(`/address-book/${id}`);
  assert.equal(
    (await ana.post("/address-book", entry)).address,
    ADDRESSES.tron,
  );
});

test("with the allowlist on, earlier addresses work and a new one waits exactly 24 hours", async () => {
  const ana = await createWithdrawer(exchange, { USDT: "100" });
  await save(ana, "ethereum");
  await ana.put("/allowlist", { enabled: true });

  assert.equal(
    (await withdraw(ana, "20", { network: "ethereum" })).status,
    "pending",
  );
  assertHas(await refusalOf(ana), { code: "not_allowlisted", params: {} });

  const { allowedAt } = await save(ana, "tron");
  clock.advance(DAY_MS - 1);
  assertHas(await refusalOf(ana), {
    code: "not_allowlisted",
    params: { case: "yet", allowedAt },
  });

  clock.advance(1);
  assert.equal((await withdraw(ana, "20")).status, "pending");
});

test("the allowlist holds an address to its saved tag", async () => {
  const ana = await createWithdrawer(exchange, { XRP: "100" });
  await save(ana, "xrp", { memo: "7" });
  await ana.put("/allowlist", { enabled: true });

  for (const memo of ["8", null])
    assert.equal(
      (await refusalOf(ana, { asset: "XRP", memo })).code,
      "not_allowlisted",
    );
  assert.equal(
    (await withdraw(ana, "20", { asset: "XRP", memo: "٧" })).memo,
    "7",
  );
});

test("turning the allowlist off takes 24 hours, and can be called off", async () => {
  const ana = await createWithdrawer(exchange, { USDT: "100" });
  const turnOff = () =>
    ana.put("/allowlist", {
      enabled: false,
      twoFactorCode: ana.recoveryCodes.pop(),
    });
  await ana.put("/allowlist", { enabled: true });

  await turnOff();
  await ana.put("/allowlist", { enabled: true });
  clock.advance(DAY_MS);
  assert.deepEqual(await ana.get("/allowlist"), {
    enabled: true,
    endsAt: null,
  });

  const ending = await turnOff();
  clock.advance(DAY_MS - 1);
  assert.deepEqual(await turnOff(), ending);
  assert.equal((await refusalOf(ana)).code, "not_allowlisted");

  clock.advance(1);
  assert.deepEqual(await ana.get("/allowlist"), {
    enabled: false,
    endsAt: null,
  });
  assert.equal((await withdraw(ana, "20")).status, "pending");
});

test("the preview names a saved address, and marks it until a withdrawal has reached it", async () => {
  const ana = await createWithdrawer(exchange, { USDT: "100" });
  assertHas(await previewOf(ana, "20"), {
    name: null,
    isFirst: true,
    fee: "1",
    underReview: false,
  });

  await save(ana, "tron");
  assertHas(await previewOf(ana, "20"), { name: "Cold wallet", isFirst: true });

  await withdraw(ana, "20");
  await syncCustody(exchange);
  assertHas(await previewOf(ana, "20"), { isFirst: false });
});

test("the preview says when a typing mistake would have passed", async () => {
  const ana = await createWithdrawer(exchange, { USDT: "100", SOL: "100" });
  const doubts = [
    [null, { network: "ethereum" }],
    [
      "typed_without_checksum",
      { network: "ethereum", address: ADDRESSES.ethereum.toLowerCase() },
    ],
    ["network_without_checksum", { asset: "SOL" }],
    [
      "off_curve",
      { asset: "SOL", address: "4BJXYkfvg37zEmBbsacZjeQDpTNx91KppxFJxRqrz48e" },
    ],
  ];

  for (const [doubt, terms] of doubts)
    assertHas(await previewOf(ana, "20", terms), { doubt });
});
