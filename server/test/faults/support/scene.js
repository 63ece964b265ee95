import assert from "node:assert/strict";
import { startPostgres } from "../../../../dev/postgres.js";
import { temporaryFolder } from "../../../../dev/support/temporary-folder.js";
import { IDENTITY, waitFor } from "../../support/index.js";
import { startLoad } from "../../support/load.js";
import { prepareTrading, startServer } from "../../support/processes.js";
import { balanceOf, depositAddress, listAssets } from "../../wallet/support.js";
import { assertIntact, tally } from "./checks.js";
import { startLink } from "./link.js";
import { keepListening, keepPublishingIndex } from "./sockets.js";
import { createTraffic } from "./traffic.js";

/** More than can be under way at once, and enough for each kind of request to be among them. */
export const SOME_REQUESTS = 60;

const KINDS = ["spot", "margin", "perp", "/transfers", "/withdrawals"];

/** A cluster of the test's own that syncs to disk, so that it can be crashed. */
async function startDurablePostgres(t) {
  const directory = temporaryFolder("faults");
  let cluster = await startPostgres({ directory });
  const crash = () => cluster.stop({ immediate: true });
  t.after(crash);

  return {
    url: cluster.url,
    crash,
    async start() {
      cluster = await startPostgres({ directory, port: cluster.port });
    },
  };
}

async function equip({ operator, custodian }, user) {
  await user.post("/kyc", IDENTITY);
  await operator.post(`/admin/kyc/${user.id}/approve`);
  user.savingsId = (await user.post("/subaccounts", { name: "Savings" })).id;

  user.depositAddress = await depositAddress(user, "USDT");
  custodian.deposit({ ...user.depositAddress, amount: "990000" });
  await waitFor(async () => (await balanceOf(user, "USDT"))[0] === "1000000");
}

/** A real server, which reaches its own PostgreSQL through `link`, with two customers and two index providers. */
export async function startScene(t, env) {
  const postgres = await startDurablePostgres(t);
  const link = await startLink(t, postgres.url);
  const { exchange, ana, ben, provider } = await prepareTrading(t, {
    DATABASE_URL: postgres.url,
  });
  const server = await startServer(t, {
    ...exchange.environment,
    DATABASE_URL: link.url,
    ...env,
  });

  const users = [ana, ben];
  const urls = [server.url];
  const broadcasts = [];
  exchange.url = server.url;
  exchange.adminUrl = server.adminUrl;
  const providers = [
    provider,
    await exchange.createApiKey(ana, { grant: ["index"] }),
  ];

  function attachTo({ url }) {
    exchange.custodian.sendWebhooksTo(url);
    for (const each of providers) keepPublishingIndex(t, url, each);
    for (const user of users) keepListening(t, url, user, broadcasts);
  }

  attachTo(server);
  await listAssets(exchange);
  for (const user of users) await equip(exchange, user);

  return {
    exchange,
    postgres,
    link,
    server,
    users,
    urls,
    broadcasts,
    attachTo,
    ...createTraffic(exchange, users),
  };
}

/** Runs `disturb(load)` amid traffic, sees the traffic through again with no help, and checks everything. */
export async function survive(t, scene, disturb) {
  const load = startLoad(t, scene);

  await load.accepts(SOME_REQUESTS);
  await disturb(load);
  await load.accepts(SOME_REQUESTS);

  const requests = await load.finish();
  const counts = tally(requests);
  t.diagnostic(`${requests.length} requests: ${JSON.stringify(counts)}`);

  for (const kind of KINDS)
    assert.ok(counts[`${kind} accepted`], `Nothing of ${kind} was accepted`);
  await assertIntact(scene, requests);
}
