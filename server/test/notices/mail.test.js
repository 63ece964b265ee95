import assert from "node:assert/strict";
import { after, test } from "node:test";
import { HOUR_MS, MINUTE_MS } from "@tare/rules";
import { startMailCatcher } from "../../../dev/mail-catcher.js";
import { PRIORITY } from "../../outbox/mail.js";
import {
  newEmail,
  OPERATOR_EMAIL,
  startExchange,
  untilItHoldsUpAnother,
} from "../support/index.js";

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

test("two transactions can add to the same digests in opposite orders", async () => {
  const [first, second] = [newEmail(), newEmail()].sort();
  const dueAt = exchange.clock.now() + MINUTE_MS;
  const add = (digestLines, recipients, tx) =>
    mail.queue(
      recipients.map((to) => ({
        to,
        subject: "Fills",
        text: "",
        dueAt,
        digestLines,
      })),
      tx,
    );
  await add("a", [first, second]);

  let other;
  await db.transaction(async (tx) => {
    await add("b", [first], tx);
    other = add("c", [second, first]);
    await untilItHoldsUpAnother(tx);
    await add("b", [second], tx);
  });
  await other;

  exchange.clock.advance(MINUTE_MS);
  await jobs.runNow("mail");
  const [{ text }] = await exchange.mailTo(second);
  assert.equal(text.trim(), "a\nb\nc");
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

test("the first loss is mailed at once, and those after it as one digest", async () => {
  for (const text of ["1 USDT", "2 USDT", "3 USDT"])
    await alertOperator({ kind: "drill", subject: "Loss", text, isNews: true });

  exchange.clock.advance(HOUR_MS);
  await exchange.runDueWork();
  const mails = (await exchange.mailTo(OPERATOR_EMAIL)).filter(
    ({ subject }) => subject === "Tare alert: Loss",
  );

  assert.deepEqual(
    mails.map(({ text }) => text.trim()),
    ["Since the last such mail:\n\n2 USDT\n3 USDT", "1 USDT"],
  );
});

test("an alert reaches the operator though the database cannot store it", async (t) => {
  await db.query(
    "ALTER TABLE mail_outbox ADD CONSTRAINT disk_full CHECK (false) NOT VALID",
  );
  t.after(() => db.query("ALTER TABLE mail_outbox DROP CONSTRAINT disk_full"));

  await alertOperator({ kind: "drill", subject: "No room", text: "At all." });

  const [newest] = await subjectsTo(OPERATOR_EMAIL);
  assert.equal(newest, "Tare alert: No room");
});

test("a code goes ahead of a backlog, and a stop does not wait for the backlog", async () => {
  const { email } = await exchange.createUser();
  const countSent = () =>
    exchange.mailCatcher.messages().filter(({ subject }) => subject === "Stop")
      .length;
  const warnings = Array.from({ length: 3000 }, (_, at) => ({
    to: `trader${at}@example.com`,
    subject: "Stop",
    text: "Your stop was triggered.",
    priority: PRIORITY.risk,
  }));

  await db.transaction(async (tx) => {
    await mail.queue(warnings, tx);
    await exchange.context.notices.mailTo({ to: email, kind: "unknown" }, tx);
  });
  await exchange.mailTo(email);

  const sent = exchange.mailCatcher.messages();
  const ahead = sent
    .slice(sent.findIndex(({ to }) => to === email))
    .filter(({ subject }) => subject === "Stop");
  assert.ok(ahead.length < 5, `${ahead.length} mails were ahead of the code`);

  await exchange.restart();
  assert.ok(countSent() < 1000, `${countSent()} were sent before it stopped`);
});
