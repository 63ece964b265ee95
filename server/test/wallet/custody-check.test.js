import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { ONE } from "@tare/rules";
import { addressFor } from "../../../dev/custodian/addresses.js";
import { startCustodian } from "../../../dev/custodian/index.js";
import { checkBridge } from "../../custody/check/index.js";
import { runTare } from "../support/cli.js";

const COIN = { asset: "USDT", network: "tron" };
const OUTSIDE = "TUoHaVjx7n5xz8LwPRDckgFrDWhMhuSuJM";
const DEPOSIT = { ...COIN, ...addressFor("ana", "tron"), amount: "10" };

/** Its feed is longer than a page. */
async function startBusyCustodian(t) {
  const custodian = await startCustodian();
  t.after(custodian.stop);

  for (let count = 0; count < 120; count += 1) custodian.deposit(DEPOSIT);
  return custodian;
}

const checkAll = (custodian) =>
  checkBridge(custodian.environment, {
    coin: COIN,
    deposit: true,
    tell: (text) =>
      custodian.deposit({ ...DEPOSIT, address: text.split(" ").at(-1) }),
    withdrawal: { address: OUTSIDE, memo: null, amount: 7n * ONE },
    waitMs: 0,
  });

/** A fault: `act(request, response, custodian)` comes before the bridge on paths with that part. */
const on = (part, act) => (custodian) =>
  custodian.intercept((request, response, next) => {
    if (request.url.includes(part)) act(request, response, custodian);
    if (!response.headersSent) next();
  });

const answering = (part, change) =>
  on(part, (request, response) => {
    const send = response.json.bind(response);
    response.json = (body) =>
      send({ ...body, ...change(body, request, response) });
  });

const changingEvents = (change) =>
  answering("events", ({ events }) => ({
    events: events.map((event) => ({
      ...event,
      data: { ...event.data, ...change(event) },
    })),
  }));

const emitting =
  (...reports) =>
  (custodian) =>
    reports.forEach((data) =>
      custodian.emit("withdrawal.updated", { id: "w1", ...data }),
    );

/** `[the fault, how it is planted, the line that names it]` */
const FAULTS = [
  [
    "withdrawals need no token",
    on("withdrawals/check-token", (request, response) =>
      response.sendStatus(400),
    ),
    /^token: PUT \/v1\/withdrawals\S+ answers 400 to no token/,
  ],
  [
    "an id gets a new address each time",
    answering("addresses", () => addressFor(randomUUID(), "tron")),
    /^addresses: One id got T/,
  ],
  [
    "all ids share an address",
    answering("addresses", () => addressFor("all", "tron")),
    /^addresses: Two ids got T/,
  ],
  [
    "an address is another network's",
    answering("addresses", (body, { url }) => addressFor(url, "ethereum")),
    /^addresses: Tare would not show 0x/,
  ],
  [
    "an amount is a number",
    changingEvents(({ id }) => id === "3" && { amount: 10 }),
    /^feed: Event 3 is malformed: data.amount/,
  ],
  [
    "an event changes",
    changingEvents(({ id }) => id === "3" && { txHash: randomUUID() }),
    /^feed: .*event 3 has changed/,
  ],
  [
    "two transfers share an outputIndex",
    changingEvents(({ id }) => id < 3 && { txHash: "aa", amount: id }),
    /^feed: Event 2 has the txHash and outputIndex of another/,
  ],
  [
    "`after` includes its event",
    on(
      "events",
      (request) => (request.url = request.url.replace(/\d+$/, (id) => id - 1)),
    ),
    /^feed: Read after \d+, the feed gives events that do not follow it/,
  ],
  [
    "the newest event comes first",
    answering("events", ({ events }) => ({ events: events.toReversed() })),
    /^feed: Read after/,
  ],
  [
    "`next` is never null",
    answering("events", ({ next }) => ({ next: next ?? "120" })),
    /^feed: The feed never ends/,
  ],
  [
    "`next` is always null",
    answering("events", () => ({ next: null })),
    /^feed: The feed ends at 100/,
  ],
  [
    "a completion has no hash",
    emitting({ status: "completed" }),
    /^feed: Event 121 completes without a txHash/,
  ],
  [
    "a failed withdrawal is paid",
    emitting(
      { status: "failed", reason: "No." },
      { status: "completed", txHash: "aa" },
    ),
    /^feed: Event 122 says that w1 completed in aa, but it had failed/,
  ],
  [
    "the cursor lags",
    answering("balances", ({ cursor }) => ({ cursor: String(cursor - 1) })),
    /^balances: The cursor is 122, but the newest event is 123/,
  ],
  [
    "a balance has an exponent",
    answering("balances", () => ({ balances: { USDT: "1e3" } })),
    /^balances: An answer is malformed: balances.USDT/,
  ],
  [
    "balances leave deposits out",
    answering("balances", () => ({ balances: { USDT: "5" } })),
    /^deposit: The USDT balance changed by 0, not by 10/,
  ],
  [
    "a route redirects",
    on("balances", (request, response) => response.redirect("/")),
    /^balances: There is no answer: unexpected redirect/,
  ],
  [
    "a withdrawal ends under another id",
    on("withdrawals", (request) => (request.url += randomUUID())),
    /^withdrawal: No event ended withdrawal/,
  ],
  [
    "each repeat of a withdrawal pays more",
    on("withdrawals", (request, response, custodian) =>
      custodian.changeBalance("USDT", "-1"),
    ),
    /^withdrawal: The USDT balance changed by -10, not by -7/,
  ],
  [
    "a refusal is an HTTP error",
    answering(
      "withdrawals",
      ({ status }, request, response) =>
        void (status === "failed" && response.status(422)),
    ),
    /^refusal: The custodian answered 422/,
  ],
];

for (const [fault, plant, line] of FAULTS) {
  test(`tare custody check finds that ${fault}`, async (t) => {
    const custodian = await startBusyCustodian(t);
    plant(custodian);

    const { ok, checks } = await checkAll(custodian);
    const lines = checks.flatMap(({ name, breaches }) =>
      breaches.map((text) => `${name}: ${text}`),
    );
    assert.equal(ok, false);
    assert.match(lines.join("\n"), new RegExp(line, "m"));
  });
}

test("the simulated custodian passes every check", async (t) => {
  const { checks } = await checkAll(await startBusyCustodian(t));

  assert.deepEqual(
    checks.filter(({ ran, breaches }) => !ran || breaches.length > 0),
    [],
  );
});

test("the command moves coins only when it is told to, and exits with 1 on a breach", async (t) => {
  const custodian = await startBusyCustodian(t);
  const check = (...options) =>
    runTare(
      ["custody", "check", "--asset=usdt", "--network=tron", ...options],
      custodian.environment,
    );

  assert.deepEqual(await check(), {
    exitCode: 0,
    stderr: "",
    stdout:
      "token: ok\naddresses: ok\ndeposit: not tried\nwithdrawal: not tried\nrefusal: not tried\nfeed: ok\nbalances: ok\n",
  });
  assert.deepEqual(custodian.withdrawals(), []);

  custodian.setWithdrawalMode("fail");
  const { exitCode, stdout } = await check("--withdraw=1,5", `--to=${OUTSIDE}`);
  assert.equal(exitCode, 1);
  assert.match(
    stdout,
    /withdrawal: FAILED\n {2}It was not paid: The custodian refused it/,
  );
  assert.equal(custodian.withdrawals()[0].amount, "1.5");
});
