import assert from "node:assert/strict";
import { test } from "node:test";
import { runAdmin } from "../support/cli.js";
import {
  ADDRESSES,
  balanceOf,
  createWithdrawer,
  listed,
  openExchange,
  syncCustody,
  withdraw,
  withdrawalOf,
} from "./support.js";

const LINK_CONTRACT = "0x514910771AF9Ca656af840dff83E8264EcF986CA";

const exchange = await openExchange();

const run = (line) => runAdmin(exchange, "--json", ...line.split(" "));

async function admin(line) {
  const { exitCode, stdout, stderr } = await run(line);
  assert.equal(exitCode, 0, stderr);

  return JSON.parse(stdout);
}

test("an operator lists an asset, offers it on a network and changes one of its terms", async () => {
  await admin("assets add link Chainlink");
  await admin(
    `assets add-network LINK ethereum --withdrawal-fee 0.50 --min-withdrawal 1 --decimals 18 --confirmations 12 --contract ${LINK_CONTRACT}`,
  );
  await admin("assets change-network LINK ethereum --min-withdrawal 2");

  assert.deepEqual(await admin("assets show LINK"), {
    asset: "LINK",
    name: "Chainlink",
    withdrawalsPaused: false,
    networks: [
      {
        network: "ethereum",
        withdrawalFee: "0.5",
        minWithdrawal: "2",
        name: "Ethereum",
        coin: "ETH",
        tokenStandard: "ERC-20",
        chainId: 1,
        takesMemo: false,
        needsMemo: false,
        contract: LINK_CONTRACT,
        decimals: 18,
        confirmations: 12,
      },
    ],
  });
  assert.match(
    (await run("assets add LINK Again")).stderr,
    /LINK is already listed\./,
  );

  const ana = await createWithdrawer(exchange, { USDT: "100" });
  const toContract = withdrawalOf(ana, "20", {
    network: "ethereum",
    address: LINK_CONTRACT.toLowerCase(),
  });
  assert.equal(
    (await ana.refused.post("/withdrawals", toContract)).code,
    "invalid_address",
  );
});

test("terms that could not work are refused by the name of their field", async () => {
  const terms = {
    network: "solana",
    withdrawalFee: "1",
    minWithdrawal: "1",
    decimals: 6,
    confirmations: 1,
  };
  const mistakes = {
    network: "dogecoin",
    withdrawalFee: "-1",
    decimals: 6.5,
    contract: ADDRESSES.tron,
  };

  for (const [field, value] of Object.entries(mistakes)) {
    const refusal = await exchange.operator.refused.post(
      "/admin/assets/USDT/networks",
      { ...terms, [field]: value },
    );
    assert.equal(refusal.field, field);
  }
});

test("only the XRP Ledger needs a memo", async () => {
  const { items } = await exchange.api.get("/assets");
  const withMemo = items
    .flatMap(({ networks }) => networks)
    .filter(({ needsMemo }) => needsMemo);

  assert.deepEqual(
    withMemo.map(({ network }) => network),
    ["xrp"],
  );
});

test("a house account is funded by a real deposit, and only the house's own money can be moved", async () => {
  exchange.custodian.deposit({
    ...(await admin("house fund insurance SOL solana")),
    amount: "10",
  });
  await syncCustody(exchange);
  await admin("house move 4 SOL --from insurance --to lending");

  assert.match(
    (await run("house move 7 SOL --from insurance --to fees")).stderr,
    /Not enough SOL/,
  );
  assert.match(
    (await run("house move 1 SOL --from custody --to fees")).stderr,
    /from must be one of fees/,
  );

  const { items } = await admin("house show");
  assert.deepEqual(
    items
      .filter(({ asset }) => asset === "SOL")
      .map(({ account, available }) => [account, available]),
    [
      ["custody", "-10"],
      ["insurance", "6"],
      ["lending", "4"],
    ],
  );
});

test("an operator resolves a deposit, reviews withdrawals and pauses an asset", async () => {
  const ana = await createWithdrawer(exchange, {});
  exchange.custodian.deposit({
    asset: "BTC",
    network: "bitcoin",
    address: ADDRESSES.bitcoin,
    amount: "1",
  });
  await syncCustody(exchange);
  const [held] = (await admin("deposits list")).items;
  await exchange.approve(
    await admin(`deposits resolve ${held.id} --to ${ana.subaccountId}`),
  );

  await withdraw(ana, "0.1", { asset: "BTC" });
  await withdraw(ana, "0.2", { asset: "BTC" });
  const [first, second] = (await admin("withdrawals list")).items;
  await admin("withdrawals pause BTC");
  await admin(`withdrawals release ${first.id}`);
  await admin(`withdrawals reject ${second.id} --reason Sanctioned`);
  await syncCustody(exchange);
  assert.deepEqual(await listed(ana, "/withdrawals", "status"), [
    ["failed"],
    ["pending"],
  ]);

  await admin("withdrawals resume BTC");
  await syncCustody(exchange);
  assert.deepEqual(await balanceOf(ana, "BTC"), ["0.8999", "0"]);
});
