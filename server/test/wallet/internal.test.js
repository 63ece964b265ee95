import assert from "node:assert/strict";
import { test } from "node:test";
import { assertHas } from "../support/assertions.js";
import { PASSWORD } from "../support/index.js";
import {
  balanceOf,
  createWithdrawer,
  depositAddress,
  listed,
  openExchange,
  previewOf,
  syncCustody,
  withdraw,
  withdrawalOf,
} from "./support.js";

const exchange = await openExchange();
const { custodian, operator } = exchange;

async function placeOf(user, ...route) {
  const { asset, network, address, memo } = await depositAddress(
    user,
    ...route,
  );
  return { asset, network, address, memo };
}

async function refusalOf(user, place) {
  const { code, params } = await user.refused.post(
    "/withdrawals",
    withdrawalOf(user, "20", place),
  );
  return `${code} ${params.case}`;
}

test("a withdrawal to another customer's tag arrives whole, and the custodian hears nothing", async () => {
  const ana = await createWithdrawer(exchange, { XRP: "100" });
  const ben = await exchange.createUser();
  const place = await placeOf(ben, "XRP");
  assertHas(await previewOf(ana, "100", place), { internal: true, fee: "0" });

  // XRP has no price here, so the review shows that the usual checks apply.
  const { id, underReview } = await withdraw(ana, "100", place);
  await syncCustody(exchange);
  assert.deepEqual(
    [underReview, await balanceOf(ben, "XRP")],
    [true, ["0", "0"]],
  );

  await operator.post(`/admin/withdrawals/${id}/release`);
  await exchange.runDueWork();

  const payment = [["completed", "100", `internal-${id}`, true]];
  const fields = ["status", "amount", "txHash", "internal"];
  assert.deepEqual(await listed(ana, "/withdrawals", ...fields), payment);
  assert.deepEqual(await listed(ben, "/deposits", ...fields), payment);
  assert.deepEqual(await balanceOf(ana, "XRP"), ["0", "0"]);
  assert.deepEqual(await balanceOf(ben, "XRP"), ["100", "0"]);
  assert.deepEqual(custodian.withdrawals(), []);
  assert.deepEqual(
    await listed(operator, "/admin/custody/balances", "owed", "held"),
    [["100", "100"]],
  );
});

test("our own address is refused with no tag, an unknown one or a closed account's", async () => {
  const ana = await createWithdrawer(exchange, { XRP: "100" });
  const ben = await exchange.createUser();
  const place = await placeOf(ben, "XRP");
  await ben.delete("/me", { password: PASSWORD });

  assert.equal(
    await refusalOf(ana, { ...place, memo: null }),
    "invalid_memo missing_memo",
  );
  assert.equal(
    await refusalOf(ana, { ...place, memo: "1" }),
    "invalid_memo unknown_memo",
  );
  assert.equal(await refusalOf(ana, place), "invalid_address account_closed");
});

test("a second EVM network takes deposits and withdrawals, and keeps its addresses apart", async () => {
  const network = "arbitrum";
  const { networks } = await operator.post("/admin/assets/USDT/networks", {
    network,
    withdrawalFee: "0.1",
    minWithdrawal: "1",
    decimals: 6,
    confirmations: 1,
  });
  assertHas(networks[0], {
    name: "Arbitrum One",
    chainId: 42161,
    coin: "ETH",
    takesMemo: false,
  });

  const ana = await createWithdrawer(exchange, {});
  custodian.deposit({
    ...(await placeOf(ana, "USDT", network)),
    amount: "100",
  });
  await syncCustody(exchange);
  await withdraw(ana, "20", {
    network,
    address: "0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed",
  });
  await syncCustody(exchange);

  assert.deepEqual(await balanceOf(ana, "USDT"), ["79.9", "0"]);
  assert.equal(
    await refusalOf(ana, {
      ...(await placeOf(ana, "USDT", "ethereum")),
      network,
    }),
    "invalid_address ours_elsewhere",
  );
});
