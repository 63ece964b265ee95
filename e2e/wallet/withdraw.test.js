import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { openPage, startSandbox } from "../support/index.js";
import { button, line, text } from "../support/steps/controls.js";
import {
  fillWithdrawal,
  openWallet,
  sendWithdrawal,
} from "../support/steps/wallet.js";

// Far from midnight, when free withdrawals renew.
const sandbox = await startSandbox({ now: "2027-01-06T12:00:00Z" });
after(() => sandbox.stop());

const setCustody = (withdrawals) =>
  sandbox.control.post("/custody", { withdrawals });
beforeEach(() => setCustody("hang"));

async function openWithdraw(t, { isStaker = false, usdt = "500" } = {}) {
  const user = await sandbox.createUser({
    balances: { USDT: usdt, TARE: "1800" },
    kyc: true,
    twoFactor: true,
  });
  if (isStaker) await user.post("/stake", { amount: "1800" });

  const page = await openPage(t, sandbox, { user });
  await openWallet(page, "Withdraw");

  return { user, page };
}

async function startAnother(page, amount) {
  await button(page, "Back").click();
  await button(page, "Withdraw").click();
  await fillWithdrawal(page, amount);
}

async function usdtOf(user) {
  const { items } = await user.get("/balances");
  const { available, locked } = items.find(({ asset }) => asset === "USDT");

  return { available, locked };
}

test("acceptance 9: at tier 1 the day's first withdrawal is free and the second pays the network fee", async (t) => {
  const { user, page } = await openWithdraw(t, { isStaker: true });

  await fillWithdrawal(page, "20");
  await line(page, "Network fee: Free (1 left today)").waitFor();
  await sendWithdrawal(page, user);
  await line(page, "Network fee: Free").waitFor();

  await startAnother(page, "30");
  await line(page, "Network fee: 1 USDT").waitFor();
  await sendWithdrawal(page, user);
  await line(page, "Total deducted: 31 USDT").waitFor();

  const { items } = await user.get("/withdrawals");
  assert.deepEqual(
    items.map(({ amount, fee, free }) => ({ amount, fee, free })),
    [
      { amount: "30", fee: "1", free: false },
      { amount: "20", fee: "0", free: true },
    ],
  );
  assert.deepEqual(await usdtOf(user), { available: "449", locked: "51" });
});

test("a withdrawal's page follows it to completion and shows its hash", async (t) => {
  const { user, page } = await openWithdraw(t);
  await fillWithdrawal(page, "100");
  await sendWithdrawal(page, user);
  await text(page, "Processing").waitFor();

  await setCustody("complete");

  const { items } = await user.get("/withdrawals");
  await text(page, "Completed").waitFor();
  await line(page, `Transaction hash: ${items[0].txHash}`).waitFor();
  assert.deepEqual(await usdtOf(user), { available: "399", locked: "0" });
});

test("failed withdrawals return the amount, the fee and the free withdrawal", async (t) => {
  const { user, page } = await openWithdraw(t, { isStaker: true });
  await fillWithdrawal(page, "50");
  await sendWithdrawal(page, user);
  await startAnother(page, "100");
  await line(page, "Network fee: 1 USDT").waitFor();
  await sendWithdrawal(page, user);

  await setCustody("fail");

  await text(page, "Failed").waitFor();
  await line(page, "Total returned: 101 USDT").waitFor();
  assert.deepEqual(await usdtOf(user), { available: "500", locked: "0" });

  await startAnother(page, "100");
  await text(page, "500 USDT available").waitFor();
  await line(page, "Network fee: Free (1 left today)").waitFor();
});

test("a large withdrawal says what it waits for, and can be cancelled meanwhile", async (t) => {
  const { user, page } = await openWithdraw(t, { usdt: "70000" });
  await fillWithdrawal(page, "60000");
  await sendWithdrawal(page, user);

  await text(page, "Under review").waitFor();
  assert.deepEqual(await usdtOf(user), { available: "9999", locked: "60001" });

  const { items } = await user.get("/withdrawals");
  const setPaused = (withdrawalsPaused) =>
    sandbox.operator.patch("/admin/assets/USDT", { withdrawalsPaused });
  t.after(() => setPaused(false));
  await setPaused(true);
  await sandbox.operator.post(`/admin/withdrawals/${items[0].id}/release`);
  await text(page, "Waiting for a pause to end").waitFor();

  await button(page, "Cancel withdrawal").click();
  await text(page, "Cancelled").waitFor();
  assert.deepEqual(await usdtOf(user), { available: "70000", locked: "0" });
});

test("a withdrawal whose answer is lost opens by itself, and is made once", async (t) => {
  const { user, page } = await openWithdraw(t);
  await page.route(
    "**/withdrawals",
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  const loss = page.waitForEvent(
    "requestfailed",
    (request) => request.method() === "POST",
  );

  await fillWithdrawal(page, "100");
  await sendWithdrawal(page, user);
  await loss;

  assert.deepEqual(await usdtOf(user), { available: "399", locked: "101" });
});

test("with the allowlist on, a stranger's address is refused at once and a saved Tare address is paid for free", async (t) => {
  const { user, page } = await openWithdraw(t);
  const friend = await sandbox.createUser();
  const { network, address } = await friend.post("/deposit-addresses", {
    subaccountId: friend.subaccountId,
    asset: "USDT",
    network: "tron",
  });
  await user.post("/address-book", {
    name: "Friend",
    network,
    address,
    twoFactorCode: await user.nextCode(),
  });
  await user.put("/allowlist", { enabled: true });

  await fillWithdrawal(page, "100");
  await text(page, /this destination is not in your address book/).waitFor();

  await button(page, "Address book").click();
  await button(page, /^Friend/).click();
  await line(page, "Network fee: Free").waitFor();
  await button(page, "MAX").click();
  await sendWithdrawal(page, user, address);

  await text(page, "Completed").waitFor();
  assert.deepEqual(await usdtOf(friend), { available: "500", locked: "0" });
});
