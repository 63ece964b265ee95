import assert from "node:assert/strict";
import { test } from "node:test";
import { startMailCatcher } from "../../../dev/mail-catcher.js";
import { waitFor } from "../support/index.js";
import { SOME_REQUESTS, startScene, survive } from "./support/scene.js";

const BATCH_WITH_A_NEW_ORDER = /batch_.*taker/s;

test("a server under load loses and doubles nothing", async (t) => {
  const scene = await startScene(t);
  const { exchange, link, users, broadcasts } = scene;
  const { db, custodian } = exchange;

  const when = (name, disturb) =>
    t.test(`when ${name}`, (t) => survive(t, scene, disturb));

  for (const moment of ["before", "after"]) {
    await when(`its link is cut just ${moment} a commit`, async (load) => {
      const { statement, cut } = await link.hold(
        moment,
        BATCH_WITH_A_NEW_ORDER,
      );

      // The newest order in the batch is one that the batch itself places.
      const stored = await db.rows(
        "SELECT client_order_id AS key FROM orders ORDER BY id",
      );
      const storedKeys = stored.map(({ key }) => key);
      const inBatch = load.requests.filter(({ key }) =>
        statement.includes(key),
      );
      const unstored = inBatch.find(({ key }) => !storedKeys.includes(key));
      assert.equal(Boolean(unstored), moment === "before");

      const inDoubt =
        unstored ?? inBatch.find(({ key }) => key === storedKeys.at(-1));
      assert.equal(inDoubt.outcome, "unknown");
      assert.equal(JSON.stringify(broadcasts).includes(inDoubt.key), false);

      cut();
    });
  }

  await when("SMTP is down for a while", async () => {
    const { port, messages, stop } = exchange.mailCatcher;
    await stop();

    const { subject } = await waitFor(
      () => db.row("SELECT subject FROM mail_outbox WHERE attempts > 1"),
      "a mail to be tried again",
    );
    exchange.mailCatcher = await startMailCatcher({
      port,
      messages: messages(),
    });

    await waitFor(
      () =>
        exchange.mailCatcher
          .messages()
          .some((mail) => mail.subject === subject),
      "that mail to arrive",
    );
  });

  await when("the custodian is down for a while", async (load) => {
    custodian.intercept((request) => request.socket.destroy());
    await load.accepts(SOME_REQUESTS);

    const [{ refused, subaccountId }] = users;
    const wanted = { subaccountId, asset: "BTC", network: "bitcoin" };
    assert.equal(
      (await refused.post("/deposit-addresses", wanted)).status,
      503,
    );
    assert.ok(
      await db.row("SELECT FROM withdrawals WHERE status <> 'completed'"),
    );

    custodian.intercept();
  });

  await when("the custodian acts but its answers are lost", async (load) => {
    custodian.intercept((request, response, next) => {
      response.json = () => request.socket.destroy();
      next();
    });
    await load.accepts(SOME_REQUESTS);

    custodian.intercept();
  });
});
