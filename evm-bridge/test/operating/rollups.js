import assert from "node:assert/strict";
import { test } from "node:test";
import { parseEther, parseTransaction } from "viem/utils";
import { startRelay } from "../support/relay.js";
import {
  ASSETS,
  CONFIRMATIONS,
  ETH,
  LINK,
  startTestChain,
  USDT,
} from "../support/scene.js";
import { begin } from "./scene.js";

/** A bridge on Ethereum and on a rollup, whose chain `prepare` may change first. */
async function beginWithRollup(t, network, prepare) {
  const rollup = await startTestChain(network);
  const link = await startRelay(rollup);
  const { wallet, gasAccount } = rollup;
  await prepare(rollup, link);

  const terms = {
    nodeUrl: link.url,
    signerUrl: link.url,
    wallet,
    gasAccount,
    confirmations: CONFIRMATIONS,
    walletGas: "1",
    maxFeeGwei: "10",
    assets: { ETH: ASSETS.ETH, USDT: ASSETS.LINK },
  };
  t.after(() => Promise.all([rollup.stop(), link.stop()]));
  const bridge = await begin(t, {}, { networks: { [network]: terms } });

  async function fund(coin, amount) {
    const address = await bridge.address(network);

    await rollup.pay(coin, address, amount);
    while (await rollup.countWaiting())
      await rollup.mine(CONFIRMATIONS).then(bridge.catchUp);
    return address;
  }
  return { bridge, rollup, fund };
}

test("on Base a sweep gets gas for the L1 fee too, and totals add up across decimals", async (t) => {
  const { bridge, rollup, fund } = await beginWithRollup(
    t,
    "base",
    ({ install, contracts }) =>
      install(
        contracts.FeeOracle,
        "0x420000000000000000000000000000000000000F",
      ),
  );

  const address = await fund(ETH, "2");
  await fund(LINK, "0.500000001");
  await bridge.fund(USDT, "3");
  assert.deepEqual(await bridge.balances(), {
    ETH: "2",
    USDT: "3.500000001",
    LINK: "0",
  });
  assert.equal(await rollup.balanceOf(ETH, rollup.wallet), "3");

  // This node does not charge the oracle's 0.003, so three times that is still there.
  assert.ok(
    parseEther(await rollup.balanceOf(ETH, address)) > parseEther("0.009"),
  );
});

test("on Arbitrum even a plain payment gets the gas that its L1 data takes", async (t) => {
  const limits = new Set();
  const { rollup, fund } = await beginWithRollup(t, "arbitrum", (_, link) => {
    link.on("eth_estimateGas", () => "0xc3500");
    link.on(
      "eth_sendRawTransaction",
      ([raw], forward) => limits.add(parseTransaction(raw).gas) && forward(),
    );
  });

  await fund(ETH, "2");
  assert.deepEqual([...limits], [1_000_000n]);
  assert.equal(await rollup.balanceOf(ETH, rollup.wallet), "3");
});
