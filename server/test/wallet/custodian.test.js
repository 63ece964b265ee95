import assert from "node:assert/strict";
import { appendFile } from "node:fs/promises";
import path from "node:path";
import { after, test } from "node:test";
import { parseUnits } from "@tare/rules";
import { startCustodian } from "../../../dev/custodian/index.js";
import { temporaryFolder } from "../../../dev/support/temporary-folder.js";
import { createCustody } from "../../outside/custody.js";
import { ADDRESSES } from "./support.js";

test("the simulated custodian goes on from its journal, also after half a line", async () => {
  const directory = temporaryFolder("custodian");
  const coins = {
    asset: "BTC",
    network: "bitcoin",
    address: ADDRESSES.bitcoin,
  };

  const first = await startCustodian({ directory });
  first.deposit({ ...coins, amount: "5" });
  first.deposit({ ...coins, amount: "1", blocksToConfirm: 1 });
  first.setWithdrawalMode("hang");
  await createCustody(first.environment).putWithdrawal("7", {
    ...coins,
    amount: "2",
  });
  await first.stop();
  await appendFile(path.join(directory, "custodian.jsonl"), '{"event":{"ty');

  const second = await startCustodian({ directory });
  after(() => second.stop());
  assert.equal(second.withdrawalMode(), "hang");
  second.mineBlock();
  second.setWithdrawalMode("complete");

  const custody = createCustody(second.environment);
  const { events } = await custody.getEvents(null);
  assert.deepEqual(
    events.map(({ data }) => data.status),
    ["confirmed", "pending", "confirmed", "completed"],
  );
  assert.deepEqual(await custody.getBalances(), {
    balances: { BTC: parseUnits("4") },
    cursor: "4",
  });
});
