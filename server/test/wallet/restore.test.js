import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { after, test } from "node:test";
import { createTestDatabase } from "../support/database.js";
import {
  balanceOf,
  createWithdrawer,
  depositAddress,
  listed,
  openExchange,
  syncCustody,
  withdraw,
} from "./support.js";

const exchange = await openExchange({ env: { LOG_LEVEL: "silent" } });
const { custodian, environment, operator } = exchange;

const backup = await createTestDatabase();
after(() => backup.drop());

function takeBackup() {
  const dump = execFileSync("pg_dump", [
    "--clean",
    "--if-exists",
    "--format=custom",
    environment.DATABASE_URL,
  ]);

  execFileSync(
    "pg_restore",
    ["--clean", "--if-exists", `--dbname=${backup.url}`],
    { input: dump },
  );
}

test("a restored backup pays its new withdrawals, pays no old one twice and hands out no address again", async () => {
  const ana = await createWithdrawer(exchange, { USDT: "1000", BTC: "1" });
  const waiting = await withdraw(ana, "0.5", { asset: "BTC" });
  custodian.changeBalance("USDT", "1000");
  takeBackup();

  const twoFactorCode = ana.currentCode();
  async function act(amount) {
    const { id: subaccountId } = await ana.post("/subaccounts", {
      name: "New",
    });
    const { address } = await depositAddress({ ...ana, subaccountId }, "USDT");
    const { id } = await withdraw(ana, amount, { twoFactorCode });
    await syncCustody(exchange);

    return { ids: [subaccountId, id], address };
  }

  const lost = await act("20");
  await operator.post(`/admin/withdrawals/${waiting.id}/release`);
  await syncCustody(exchange);

  environment.DATABASE_URL = backup.url;
  exchange.clock.advance(1);
  // With the feed held back, the engine gives out the very same numbers.
  custodian.intercept((request, response, next) =>
    request.method === "GET" ? response.sendStatus(503) : next(),
  );
  await exchange.restart();
  const again = await act("30");
  custodian.intercept();
  await syncCustody(exchange);

  assert.deepEqual(again.ids, lost.ids);
  assert.notEqual(again.address, lost.address);
  assert.deepEqual(
    custodian.withdrawals().map(({ amount }) => amount),
    ["20", "0.5", "30"],
  );
  assert.deepEqual(await listed(ana, "/withdrawals", "amount", "status"), [
    ["30", "completed"],
    ["0.5", "completed"],
  ]);
  assert.deepEqual(await balanceOf(ana, "BTC"), ["0.4999", "0"]);
  assert.equal((await operator.get("/admin/custody/events")).items.length, 1);
});
