import assert from "node:assert/strict";
import { once } from "node:events";
import { after, test } from "node:test";
import { HOUR_MS, MINUTE_MS } from "@tare/rules";
import { SMTPServer } from "smtp-server";
import { startMailCatcher } from "../../../dev/mail-catcher.js";
import { newEmail, OPERATOR_EMAIL, startExchange } from "../support/index.js";

const exchange = await startExchange();
after(() => exchange.stop());

const { alertOperator, db, jobs, mail } = exchange.context;
const subjectsTo = async (address) =>
  (await exchange.mailTo(address)).map(({ subject }) => subject);

test("mail queued while SMTP is down arrives once it is back", async () => {
  const to = newEmail();
  await exchange.mailCatcher.stop();
  await mail.queue({ to, subject: "Delayed", text: "Hello" });
  await jobs.runNow("mail");
  assert.deepEqual(
    await db.rows("SELECT attempts FROM mail_outbox WHERE recipient = $1", [
      to,
    ]),
    [{ attempts: 1 }],
  );

  exchange.mailCatcher = await startMailCatcher({
    port: exchange.mailCatcher.port,
  });
  exchange.clock.advance(MINUTE_MS);
  await jobs.runNow("mail");
  assert.deepEqual(await subjectsTo(to), ["Delayed"]);
});

test("mail to a mailbox that does not exist is dropped, and a passing refusal is tried again", async (t) => {
  const refuser = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onRcptTo({ address }, session, done) {
      const responseCode = address === "nobody@example.com" ? 550 : 451;
      done(Object.assign(new Error("Refused"), { responseCode }));
    },
  }).listen(0, "127.0.0.1");
  await once(refuser, "listening");

  const refused = await startExchange({
    env: { SMTP_URL: `smtp://127.0.0.1:${refuser.address().port}` },
  });
  t.after(() => refused.stop().then(() => refuser.close()));

  for (const to of ["nobody@example.com", "busy@example.com"]) {
    await refused.context.mail.queue({ to, subject: "Hello", text: "Hello" });
  }
  await refused.context.jobs.runNow("mail");

  const kept = await refused.db.rows(
    "SELECT recipient FROM mail_outbox WHERE subject = 'Hello'",
  );
  assert.deepEqual(kept, [{ recipient: "busy@example.com" }]);
});

test("mail is sent only if its transaction commits, and a backlog is sent whole", async () => {
  const to = newEmail();
  const subjects = Array.from(
    { length: 12 },
    (_, index) => `Notice ${index + 10}`,
  );

  await assert.rejects(
    db.transaction(async (tx) => {
      await mail.queue({ to, subject: "Rolled back", text: "Hello" }, tx);
      throw new Error("Changed our mind");
    }),
  );
  await db.transaction(async (tx) => {
    for (const subject of subjects)
      await mail.queue({ to, subject, text: "Hello" }, tx);
  });

  assert.deepEqual((await subjectsTo(to)).sort(), subjects);
});

test("a subject cannot add a header", async () => {
  const [to, other] = [newEmail(), newEmail()];
  await mail.queue({ to, subject: `Hello\r\nBcc: ${other}`, text: "Hello" });

  assert.deepEqual(await subjectsTo(to), [`Hello Bcc: ${other}`]);
  assert.deepEqual(await subjectsTo(other), []);
});

test("a lasting condition alerts the operator once an hour", async () => {
  const alert = { kind: "drill", subject: "Fire drill", text: "Only a drill." };
  const countAlerts = async () =>
    (await subjectsTo(OPERATOR_EMAIL)).filter(
      (subject) => subject === "Tare alert: Fire drill",
    ).length;

  await Promise.all([alertOperator(alert), alertOperator(alert)]);
  assert.equal(await countAlerts(), 1);

  exchange.clock.advance(HOUR_MS);
  await alertOperator(alert);
  assert.equal(await countAlerts(), 2);
});
