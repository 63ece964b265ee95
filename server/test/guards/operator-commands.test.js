// Runs `tare admin` in this process. Each of its writes is sent twice under one key, as after a lost reply.

import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import http from "node:http";
import { text } from "node:stream/consumers";
import { test } from "node:test";
import { inspect, isDeepStrictEqual } from "node:util";
import { Command } from "commander";
import { callApi } from "../../../dev/support/api-client.js";
import { defineCommand } from "../../cli/admin/index.js";
import { IDENTITY, newEmail } from "../support/index.js";
import { SPOT } from "../support/trading.js";
import { ADDRESSES, syncCustody, withdraw } from "../wallet/support.js";
import { createCustomer, openVenue } from "./support/customers.js";

/** A token has no session or password. */
const FOR_PEOPLE = ["DELETE /admin/session", "POST /admin/me/password"];

const exchange = await openVenue();
const { db } = exchange;

const patternOf = (route) =>
  new RegExp(`^${route.replace(/\{\w+\}/g, "[^/]+")}$`);

/** Stands before the admin port, and notes each request. A write whose repeat gets another answer is refused. */
async function startRelay(t, requests) {
  const relay = http.createServer(async (request, response) => {
    const { method, url, headers } = request;
    const name = `${method} ${url.split("?")[0]}`;
    const body = (await text(request)) || undefined;
    const isWrite = method !== "GET";
    const options = {
      method,
      body,
      headers: { Authorization: headers.authorization },
      idempotencyKey: isWrite && (headers["idempotency-key"] ?? randomUUID()),
    };
    const send = () => callApi(exchange.adminUrl + url, options);

    requests.push(name);
    const first = await send();
    const repeat = isWrite ? await send() : first;

    if (isDeepStrictEqual(repeat.body, first.body))
      response.writeHead(first.status).end(JSON.stringify(first.body));
    else {
      const reason = `${name} was answered ${inspect(first.body)}, and then ${inspect(repeat.body)}`;
      response.writeHead(500).end(JSON.stringify({ code: "differs", reason }));
    }
  });

  await once(relay.listen(0, "127.0.0.1"), "listening");
  t.after(() => relay.close());
  return `http://127.0.0.1:${relay.address().port}`;
}

/** Gives `admin(lines)`, which runs each line and gives the last one's answer, and the `requests` made so far. */
async function openCommandLine(t) {
  const requests = [];
  const { env } = process;

  process.env = {
    ...env,
    TARE_URL: await startRelay(t, requests),
    TARE_OPERATOR_TOKEN: exchange.operatorToken,
  };
  t.after(() => (process.env = env));

  async function run(line) {
    const program = new Command().exitOverride();
    defineCommand(program.command("admin"));

    const printing = t.mock.method(console, "log", () => {}).mock;
    try {
      await program.parseAsync(["admin", "--json", ...line.split(" ")], {
        from: "user",
      });
      return JSON.parse(printing.calls[0].arguments[0]);
    } catch (cause) {
      throw new Error(`${line}: ${cause.reason ?? cause.message}`, { cause });
    } finally {
      printing.restore();
    }
  }

  async function admin(lines) {
    let answer;
    for (const line of lines.trim().split(/\n\s*/)) answer = await run(line);
    return answer;
  }
  return { admin, requests };
}

const rebateUnderReview = (user, date) =>
  db.row(
    "INSERT INTO rewards (user_id, kind, date, asset, amount, status) VALUES ($1, 'trade_rebate', $2, 'TARE', 1, 'under_review') RETURNING id",
    [user.id, date],
  );

test("tare admin reaches every operator route, and a repeated write gets its first answer", async (t) => {
  const ana = await createCustomer(exchange);
  const ben = await exchange.createUser();
  const { admin, requests } = await openCommandLine(t);

  async function approved(line) {
    const { status } = await exchange.approve(await admin(line));
    assert.deepEqual([line, status], [line, "done"]);
  }

  await t.test("markets", async () => {
    const keyId = ana.ids["/api-keys"];
    const { items } = await admin(`
      assets add DOT Polkadot
      assets rename DOT Dot
      assets add-network DOT ethereum --withdrawal-fee 1 --min-withdrawal 2 --decimals 10 --confirmations 3
      assets change-network DOT ethereum --confirmations 4
      assets show DOT
      assets list
      instruments add SPOT_DOT_USDT --tick-size 0.01 --lot-size 0.1 --min-notional 5
      instruments change SPOT_DOT_USDT --min-notional 6
      instruments halt SPOT_DOT_USDT
      instruments resume SPOT_DOT_USDT
      instruments delist SPOT_DOT_USDT
      instruments keep SPOT_DOT_USDT
      instruments show ${SPOT}
      instruments list
      settings set stakingApr 0.04
      settings show
      keys grant ${keyId} quote
      providers rename ${ana.email} Acme
      providers list
      caps raise ${ana.email} 5000000
      caps list
      caps reset ${ana.email}
      keys revoke ${keyId}
      announcements send Listing DOT
      announcements list`);
    assert.equal(items.length, 1);
  });

  await t.test("treasury", async () => {
    const second = await withdraw(ana, "50", { asset: "TARE" });
    const paid = await rebateUnderReview(ana, "2026-01-01");
    const refused = await rebateUnderReview(ana, "2026-01-02");
    exchange.custodian.deposit({
      asset: "BTC",
      network: "bitcoin",
      address: ADDRESSES.bitcoin,
      amount: "1",
    });
    await syncCustody(exchange);

    const { items } = await admin(`
      withdrawals list --under-review
      withdrawals show ${second.id}
      withdrawals reject ${second.id} --reason Suspect
      withdrawals release ${ana.ids["/withdrawals"]}
      withdrawals pause BTC
      withdrawals resume BTC
      rebates list
      rebates counterparties ${paid.id}
      rebates pay ${paid.id}
      rebates refuse ${refused.id}
      custody balances
      custody events
      house fund insurance USDT tron
      house move 5 USDT --from fees --to insurance
      house show
      deposits list`);
    await approved(`deposits resolve ${items[0].id} --to ${ben.subaccountId}`);
    await approved(
      `house move 7 USDT --from insurance --to ${ben.subaccountId}`,
    );

    const balances = (await admin(`users balances ${ben.email}`)).items;
    assert.deepEqual(
      balances
        .map(({ available }) => available)
        .filter(Number)
        .sort(),
      ["1", "7"],
    );
  });

  await t.test("compliance", async () => {
    await ben.post("/kyc", IDENTITY);
    await admin(`kyc reject ${ben.email} --reason Blurred`);
    await ben.post("/kyc", IDENTITY);

    const { blockedCountries } = await admin(`
      kyc list
      kyc show ${ben.email}
      kyc approve ${ben.email}
      kyc revoke ${ben.email} --reason Forged
      users set-country ${ben.email} kp --reason Passport
      blocked-addresses add ${ADDRESSES.solana}
      blocked-addresses list
      blocked-addresses remove ${ADDRESSES.solana}
      compliance countries kp,ir --dry-run
      compliance countries kp,ir
      compliance identity deposits on
      compliance show`);
    assert.deepEqual(blockedCountries, ["IR", "KP"]);
  });

  await t.test("support", async () => {
    const commands = `show find balances orders positions fills ledger deposits withdrawals sessions
      security-log notices cancel-orders freeze unfreeze lock unlock`;
    for (const command of commands.split(/\s+/))
      await admin(`users ${command} ${ana.email}`);
    await approved(`users reset-2fa ${ana.email}`);
    await approved(`users change-email ${ana.email} ${newEmail()}`);

    const { items } = await admin(`
      users note ${ana.id} Called
      users notes ${ana.id}`);
    assert.deepEqual(
      items.map(({ kind }) => kind),
      ["note", "unfreeze", "freeze"],
    );
  });

  await t.test("the team", async () => {
    await approved("team invite clerk clerk@example.com support");
    await approved("team grant clerk treasury");
    await approved("team reset clerk");

    const made = await admin("team add-token lister markets");
    await exchange.approve(made);
    const key = await exchange.createApiKey(
      await exchange.createUser({ twoFactor: true }),
    );
    const askForIndex = (token) =>
      exchange
        .client(token)
        .post(`/admin/api-keys/${key.id}/scopes`, { scopes: ["index"] });

    const own = (await askForIndex(made.token)).approval;
    await assert.rejects(
      admin(`approvals approve ${own.id}`),
      ({ cause }) => cause.params.case === "own_request",
    );
    await admin(`approvals reject ${own.id}`);
    assert.equal(
      (await exchange.approve(await askForIndex(made.token))).status,
      "done",
    );

    const { approval } = await exchange
      .client(await exchange.context.operators.add("colleague"))
      .post("/admin/operators/clerk/grant", { roles: ["markets"] });
    const { items } = await admin(`
      approvals list
      approvals approve ${approval.id}
      team revoke clerk support
      team remove lister
      team me
      team list`);
    assert.deepEqual(items.find(({ name }) => name === "clerk").roles, [
      "markets",
      "treasury",
    ]);
  });

  await t.test("the overview", async () => {
    const { items } = await admin(`
      overview
      figures days
      figures markets
      log --operator tester
      alerts list`);
    await admin(`alerts close ${items[0].id}`);
    assert.equal((await admin("alerts list --state closed")).items.length, 1);
  });

  const isReached = (route) =>
    requests.some((request) => patternOf(route).test(request));
  assert.deepEqual(
    [...exchange.context.operators.routes.keys()].filter(
      (route) => !isReached(route),
    ),
    FOR_PEOPLE,
  );
});
