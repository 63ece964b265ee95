// Turns notices into mail.

import { setImmediate as letOthersRun } from "node:timers/promises";
import {
  isWanted,
  MINUTE_MS,
  renderNotice,
  renderText,
  subaccountName,
} from "@tare/rules";
import { groupBy } from "../group-by.js";
import { PRIORITY } from "./mail.js";

const PARTS = ["title", "subject", "body", "facts", "mail", "footer"];

/** The notices of these topics wait so long for others, and go as one mail. */
const DIGEST_MS = { fills: 5 * MINUTE_MS };

/** About a millisecond's work. Under load, the wait for each next turn takes longer than that. */
const LETTERS_PER_TURN = 10;

/** Each of these must reach the operator, and a cascade makes thousands. */
const LOSSES = ["insurance_loss", "loan_written_off"];

const joined = (separator, ...parts) => parts.filter(Boolean).join(separator);

const selectReaders = (db, userIds) =>
  db.rows(
    "SELECT id, email, language, anti_phishing_phrase, notifications FROM users WHERE id = ANY($1)",
    [userIds],
  );

function selectSubaccounts(db, notices) {
  const naming = notices.filter(({ params }) => params?.subaccountId);
  if (naming.length === 0) return [];

  return db.rows(
    "SELECT id, name, is_main FROM subaccounts WHERE user_id = ANY($1)",
    [naming.map(({ userId }) => userId)],
  );
}

const phraseOf = ({ antiPhishingPhrase: phrase, language }) =>
  phrase && renderText("mail:phrase", { phrase }, language);

function wordsOf({ log }, notice, language) {
  const words = renderNotice(notice, PARTS, language);
  if (words.fault)
    log.error({ err: words.fault, kind: notice.kind }, "Notice has no text");

  return words;
}

export function letterOf(context, { notice, reader, subaccount }) {
  const words = wordsOf(context, notice, reader.language);
  const { title, subject = title, facts = [] } = words;
  const say = (key) =>
    renderText(
      `mail:${key}`,
      {
        subject,
        subaccount: subaccount && subaccountName(subaccount, reader.language),
      },
      reader.language,
    );

  return {
    to: reader.email,
    subject:
      subaccount?.isMain === false ? say("subjectInSubaccount") : subject,
    text: joined(
      "\n\n",
      phraseOf(reader),
      words.body,
      joined("\n", subaccount && say("subaccount"), ...facts),
      words.mail,
      words.footer ??
        (notice.topic === "security" && say("topics.security.footer")),
    ),
    priority: PRIORITY[notice.topic] ?? PRIORITY.routine,
  };
}

/** Of one reader's notices on one topic. */
function digestOf(context, entries) {
  const [{ reader, notice: first }] = entries;
  const say = (key, values) =>
    renderText(`mail:${key}`, values, reader.language);

  const lines = entries.map(({ notice, subaccount }) => {
    const { body } = wordsOf(context, notice, reader.language);

    return subaccount
      ? say("lineInSubaccount", {
          body,
          subaccount: subaccountName(subaccount, reader.language),
        })
      : body;
  });

  return {
    to: reader.email,
    subject: say(`topics.${first.topic}.subject`),
    text: joined("\n\n", phraseOf(reader), say(`topics.${first.topic}.body`)),
    digestLines: lines.join("\n"),
    priority: PRIORITY.routine,
    dueAt: first.createdAt + DIGEST_MS[first.topic],
  };
}

const byId = (rows) => new Map(rows.map((row) => [String(row.id), row]));

/** Each notice that its user wants by mail, with its reader and subaccount. */
async function wantedEntries(db, notices) {
  const readers = byId(
    await selectReaders(
      db,
      notices.map(({ userId }) => userId),
    ),
  );
  const wanted = notices.filter(
    ({ userId, topic }) =>
      readers.has(userId) &&
      isWanted(readers.get(userId).notifications, topic, "mail"),
  );
  const subaccounts = byId(await selectSubaccounts(db, wanted));

  return wanted.map((notice) => ({
    notice,
    reader: readers.get(notice.userId),
    subaccount: subaccounts.get(String(notice.params?.subaccountId)),
  }));
}

export async function lettersOf(context, db, notices) {
  const groups = groupBy(
    await wantedEntries(db, notices),
    ({ notice, reader }) =>
      notice.topic in DIGEST_MS ? `${notice.topic} ${reader.email}` : notice,
  );

  const letters = [];
  for (const entries of groups.values()) {
    letters.push(
      entries[0].notice.topic in DIGEST_MS
        ? digestOf(context, entries)
        : letterOf(context, entries[0]),
    );
    if (letters.length % LETTERS_PER_TURN === 0) await letOthersRun();
  }
  return letters;
}

/** A cascade makes many notices for the operator, so those with one title are one alert. */
export function alertsOf(notices) {
  const alerts = [];

  for (const [kind, ofKind] of groupBy(notices, (notice) => notice.kind)) {
    // A subject is mailed once an hour, so a title can hold a number that keeps one fault from hiding the next.
    const number = ofKind[0].id;
    const worded = ofKind.map(({ params }) =>
      renderNotice(
        {
          kind,
          params: { ...params, number },
          title: kind,
          body: JSON.stringify(params),
        },
        ["title", "body"],
      ),
    );

    for (const [subject, alike] of groupBy(worded, ({ title }) => title)) {
      const isNews = LOSSES.includes(kind);
      const lines = alike.map(({ body }) => body);
      const text = (isNews ? lines : [...new Set(lines)]).join("\n");
      alerts.push({ kind, subject, text, isNews });
    }
  }
  return alerts;
}
