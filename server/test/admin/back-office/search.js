import assert from "node:assert/strict";
import { test } from "node:test";
import { place } from "../../support/trading.js";
import {
  ADDRESSES,
  depositAddress,
  listed,
  withdraw,
} from "../../wallet/support.js";
import { applicant, createTrader, db, exchange, operator } from "./scene.js";

const find = (text) =>
  listed(
    operator,
    `/admin/users?q=${encodeURIComponent(text)}`,
    "id",
    "matched",
  );

test("one search finds a user by whatever is pasted", async () => {
  const ana = await createTrader({ email: "ana_b@example.com" });
  await exchange.createUser({ email: "anaxb@example.com" });
  const named = await applicant("Łukasz José O’Brien-Müller");
  const { address } = await depositAddress(ana, "TARE");
  const [{ txHash, id: depositId }] = (await ana.get("/deposits")).items;
  const order = await place(ana, "buy", "1", "97");
  await withdraw(ana, "1", { asset: "SOL" });

  const cases = [
    [
      ana,
      "email",
      " ANA_B@Example.com\u00a0",
      "Ana <ana_b@example.com>,",
      "mailto:ana_b@example.com",
      "ana_",
    ],
    [
      ana,
      "id",
      ana.id.toUpperCase(),
      `User ${ana.id} tried`,
      ana.id.replaceAll("-", ""),
      `${ana.id.slice(0, 8)}…${ana.id.slice(-4)}`,
    ],
    [ana, "subaccount", ana.subaccountId],
    [ana, "order", `#${order.id}`],
    [ana, "deposit", depositId],
    [ana, "referral_code", ana.referralCode.toLowerCase()],
    [
      ana,
      "deposit_address",
      address.toUpperCase(),
      address.replace(/.{4}/g, "$& "),
      `ethereum:${address}@1`,
    ],
    [ana, "withdrawal_address", `\u200b${ADDRESSES.solana}.`],
    [
      ana,
      "transaction",
      txHash.toUpperCase(),
      `https://explorer.example/tx/${txHash}#logs`,
    ],
    [
      named,
      "name",
      "lukasz",
      "MÜLLER, Jose\u0301",
      "Lukasz Jose O'Brien Muller",
    ],
  ];
  for (const [user, matched, ...texts] of cases) {
    for (const text of texts)
      assert.deepEqual([text, await find(text)], [text, [[user.id, matched]]]);
  }
  for (const text of ["%", "%@example.com", "\\", "Lukasz Nobody Muller", "'"])
    assert.deepEqual(await find(text), []);
});

test("without a search, the pages list each user once", async () => {
  await Promise.all([1, 2, 3].map(() => exchange.createUser()));
  const idsOf = (users) => users.map(({ id }) => id).sort();

  const first = await operator.get("/admin/users?limit=2");
  const second = await operator.get(`/admin/users?cursor=${first.next}`);
  assert.deepEqual(
    idsOf([...first.items, ...second.items]),
    idsOf(await db.rows("SELECT id FROM users")),
  );
});
