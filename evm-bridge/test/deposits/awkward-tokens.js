import assert from "node:assert/strict";
import { test } from "node:test";
import { LINK, LOOK_ALIKE, USDT } from "../support/scene.js";
import { begin, chain } from "./scene.js";

test("a look-alike token is not credited", async (t) => {
  const bridge = await begin(t);

  await bridge.fund(LOOK_ALIKE, "1000");
  assert.deepEqual(await bridge.deposits(), []);
});

test("a token that logs more than it delivers is credited with what arrived", async (t) => {
  const bridge = await begin(t);

  await chain.setQuirk("only logs");
  await bridge.fund(USDT, "1000");
  await chain.setQuirk("skims unseen");
  await bridge.fund(USDT, "5");

  assert.deepEqual(await bridge.credits(), ["4.5 USDT"]);
  assert.equal((await bridge.balances()).USDT, "4.5");
});

test("coins that an issuer takes without a log are missed within a minute", async (t) => {
  const bridge = await begin(t);
  await bridge.fund(USDT, "100");
  await bridge.fund(USDT, "2");
  const unswept = await bridge.fund(USDT, "3");

  await chain.callUsdt("confiscate", [chain.wallet]);
  await chain.callUsdt("confiscate", [unswept]);
  await chain.rpc("evm_increaseTime", 60);
  await bridge.mine();
  await bridge.mine(2);
  assert.equal((await bridge.balances()).USDT, "2");
});

test("a token minted without end leaves the balances readable", async (t) => {
  const bridge = await begin(t);

  await bridge.fund(LINK, `1${"0".repeat(22)}`);
  assert.match((await bridge.balances()).LINK, /^9{20}\.9+$/);
});
