import assert from "node:assert/strict";
import { test } from "node:test";
import { connectSocket } from "../support/sockets.js";
import {
  createWithdrawer,
  deposit,
  fundHouse,
  openExchange,
  withdraw,
} from "./support.js";

const exchange = await openExchange();

async function listenTo(user) {
  const socket = await connectSocket(exchange, user);
  await socket.subscribe("account");

  return async (part, matches = Boolean) =>
    (
      await socket.next(
        "account",
        (message) => message[part] && matches(message[part]),
      )
    )[part];
}

test("the account channel tells of money in the same shapes as the REST lists", async () => {
  const ana = await createWithdrawer(exchange, {});
  const heard = await listenTo(ana);
  const assertHeard = async (part, matches) =>
    assert.deepEqual(
      await heard(part, matches),
      (await ana.get(`/${part}`)).items,
    );

  await deposit(exchange, ana, { USDT: "100" });
  await assertHeard("deposits");

  await withdraw(ana, "20");
  await assertHeard("withdrawals", ([{ status }]) => status === "completed");

  await deposit(exchange, ana, { USDT: "1" });
  await assertHeard("balances", ([{ available }]) => available === "80");
});

test("a change of tier and each daily credit are announced", async () => {
  await fundHouse(exchange, "rewards", { TARE: "10" });
  const ana = await createWithdrawer(exchange, { TARE: "7300" });
  const heard = await listenTo(ana);

  await ana.post("/stake", { amount: "7300" });
  assert.deepEqual(await heard("stake"), {
    staked: "7300",
    unstaking: "0",
    unstakeAvailableAt: null,
    tier: 1,
  });

  // A socket ends with its token, so this one starts after the night.
  exchange.clock.moveTo("2027-01-07T00:04:00Z");
  const heardAtNight = await listenTo(ana);
  exchange.clock.moveTo("2027-01-07T00:05:00Z");
  await exchange.runDueWork();

  assert.deepEqual(
    await heardAtNight("rewards"),
    (await ana.get("/rewards")).items,
  );
});
