// The database chains each entry to the one before, and refuses to change any.

import { hash } from "node:crypto";
import { DAY_MS, MINUTE_MS } from "@tare/rules";

const MAX_FIELD_CHARACTERS = 4000;
const SECRET_FIELDS = ["password", "newPassword", "code", "invitation"];

function abridge(value) {
  const json = JSON.stringify(value ?? null);
  return json.length > MAX_FIELD_CHARACTERS
    ? { characters: json.length, sha256: hash("sha256", json) }
    : value;
}

const toLoggedInput = (input) =>
  Object.fromEntries(
    Object.entries(input)
      .filter(([name]) => !SECRET_FIELDS.includes(name))
      .map(([name, value]) => [name, abridge(value)]),
  );

/** Gives the entry's id. */
export async function appendToLog({ clock }, tx, entry) {
  const {
    operator = "(unknown)",
    action,
    input,
    outcome = "unknown",
    userId,
    address,
    concludes,
  } = entry;

  const { id } = await tx.row(
    `INSERT INTO operator_actions (operator, action, input, outcome, user_id, address, concludes, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING id`,
    [
      operator,
      action,
      input && JSON.stringify(toLoggedInput(input)),
      outcome,
      userId,
      address,
      concludes,
      new Date(clock.now()),
    ],
  );
  return id;
}

/**
 * The database's owner could rewrite the whole chain, so its end, the seal, is kept where they cannot: in this
 * process, in its output, and once a day in a mail.
 */
export function sealingJob(context) {
  const { db, clock, config, log } = context;
  let known;
  let mailedAtMs;

  async function requireKnownEnd() {
    if (
      await db.row(
        "SELECT id FROM operator_actions WHERE id = $1 AND digest = $2",
        [known.id, known.digest],
      )
    )
      return;

    await context.alertOperator({
      kind: "log_changed",
      subject: "The operators' log has been changed",
      text: `It no longer has the seal ${known.seal}.`,
    });
  }

  async function run() {
    if (known) await requireKnownEnd();

    const end = await db.row(
      "SELECT id, digest, id || ':' || encode(digest, 'hex') AS seal FROM operator_log_end WHERE id > 0",
    );
    if (end?.seal !== known?.seal)
      log.info({ seal: end?.seal }, "Operators' log sealed");
    known = end;

    mailedAtMs ??= clock.now();
    if (
      !end ||
      Math.floor(clock.now() / DAY_MS) === Math.floor(mailedAtMs / DAY_MS)
    )
      return;
    await context.mail.queue({
      to: config.OPERATOR_EMAIL,
      subject: "Tare: the seal of the operators' log",
      text: `Keep this mail. To prove that the log up to now is unchanged, run:\n\ntare audit --seal ${end.seal}`,
    });
    mailedAtMs = clock.now();
  }

  return { name: "seal-log", everyMs: MINUTE_MS, besideEngine: true, run };
}
