import assert from "node:assert/strict";
import { once } from "node:events";
import { after, test } from "node:test";
import { DAY_MS, HOUR_MS } from "@tare/rules";
import { SMTPServer } from "smtp-server";
import { startExchange, waitFor } from "../support/index.js";

// prettier-ignore
const REPLIES = [
  ["RCPT", "550 5.1.1 <a@example.com>: Recipient address rejected: User unknown in relay recipient table", "dropped"],
  ["RCPT", "550 5.1.1 The email account that you tried to reach does not exist", "dropped"],
  ["RCPT", "550 5.1.2 Host unknown", "dropped"],
  ["RCPT", "501 5.1.3 Bad recipient address syntax", "dropped"],
  ["RCPT", "556 5.1.10 Recipient address has null MX", "dropped"],
  ["RCPT", "550 5.2.1 Mailbox disabled", "dropped"],
  ["RCPT", "550 No such user here", "dropped"],
  ["RCPT", "550 Unrouteable address", "dropped"],
  ["RCPT", "554 5.7.1 Relay access denied", "kept"],
  ["RCPT", "550 relay not permitted", "kept"],
  ["RCPT", "550 5.7.1 Mailbox unavailable, client host blocked", "kept"],
  ["RCPT", "550 5.1.0 <a@example.com>: Sender address rejected: User unknown", "kept"],
  ["RCPT", "550 5.1.1 <a@example.com>: Sender address rejected: User unknown", "kept"],
  ["RCPT", "553 5.1.8 Domain of sender address does not exist", "kept"],
  ["RCPT", "552 5.2.2 Mailbox full", "kept"],
  ["RCPT", "450 4.1.1 Recipient address rejected: User unknown", "kept"],
  ["RCPT", "451 4.7.1 Greylisted, try again later", "kept"],
  ["MAIL", "530 5.7.0 Authentication required", "kept"],
  ["MAIL", "550 5.1.1 User unknown", "kept"],
  ["DATA", "554 Message rejected: Email address is not verified", "kept"],
  ["DATA", "452 4.3.1 Insufficient system storage", "kept"],
];

let refusal = {};
const delivered = [];

const answerTo = (stage, address) =>
  refusal.stage === stage && (!refusal.to || refusal.to === address)
    ? Object.assign(new Error(refusal.reply.slice(4)), {
        responseCode: Number(refusal.reply.slice(0, 3)),
      })
    : null;

const smtp = new SMTPServer({
  disabledCommands: ["AUTH", "STARTTLS"],
  disableReverseLookup: true,
  hideENHANCEDSTATUSCODES: true,
  closeTimeout: 1,
  onMailFrom: (address, session, done) => done(answerTo("MAIL")),
  onRcptTo: ({ address }, session, done) => done(answerTo("RCPT", address)),
  async onData(stream, { envelope }, done) {
    await once(stream.resume(), "end");
    if (!answerTo("DATA")) delivered.push(envelope.rcptTo[0].address);
    done(answerTo("DATA"));
  },
});
const listener = smtp.listen(0, "127.0.0.1");
await once(listener, "listening");

const exchange = await startExchange({
  env: { SMTP_URL: `smtp://127.0.0.1:${listener.address().port}` },
});
after(() => exchange.stop().then(() => smtp.close()));

const { db, jobs, log, mail, metrics } = exchange.context;

async function countDropped(reason) {
  const { values } = await metrics.registry
    .getSingleMetric("tare_mail_dropped_total")
    .get();
  return values.find(({ labels }) => labels.reason === reason).value;
}

async function tryToSend(to) {
  await mail.queue({ to, subject: "Hello", text: "Hello" });
  await jobs.runNow("mail");
}

async function retryAfter(ms) {
  exchange.clock.advance(ms);
  await jobs.runNow("mail");
}

REPLIES.forEach(([stage, reply, fate], at) => {
  test(`"${reply}" to ${stage}: the mail is ${fate}`, async () => {
    const to = `reader${at}@example.com`;
    const isKept = fate === "kept";
    const droppedBefore = await countDropped("no_mailbox");

    refusal = { stage, reply };
    await tryToSend(to);
    assert.equal(await mail.backlog(), isKept ? 1 : 0);
    assert.equal(
      await countDropped("no_mailbox"),
      droppedBefore + (isKept ? 0 : 1),
    );

    refusal = {};
    await retryAfter(HOUR_MS);
    assert.equal(delivered.includes(to), isKept);
  });
});

test("a mail is not sent again because another's failure in its round cannot be stored", async (t) => {
  const [refused, accepted] = ["full@example.com", "roomy@example.com"];
  const { query } = db;
  const logged = t.mock.method(log, "error", () => {});
  const { mock } = t.mock.method(db, "query", async (text, values) => {
    if (text.startsWith("UPDATE mail_outbox")) throw new Error("Disk full");
    return query(text, values);
  });

  refusal = { stage: "RCPT", to: refused, reply: "552 5.2.2 Mailbox full" };
  await mail.queue(
    [refused, accepted].map((to) => ({ to, subject: "Hello", text: "Hello" })),
  );
  await jobs.runNow("mail");
  assert.equal(logged.mock.calls[0].arguments[0].err.message, "Disk full");

  mock.restore();
  refusal = {};
  await retryAfter(HOUR_MS);
  assert.deepEqual(
    delivered.filter((to) => [refused, accepted].includes(to)),
    [accepted, refused],
  );
});

test("retries end after three days, and that is counted", async () => {
  refusal = { stage: "RCPT", reply: "554 5.7.1 Relay access denied" };
  await tryToSend("patient@example.com");

  await retryAfter(3 * DAY_MS - HOUR_MS);
  assert.equal(await mail.backlog(), 1);

  await retryAfter(HOUR_MS);
  await waitFor(async () => (await mail.backlog()) === 0);
  assert.equal(await countDropped("expired"), 1);
});
