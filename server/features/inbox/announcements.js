import { SECOND_MS } from "@tare/rules";
import { z } from "zod";
import { input, output, paging, ROLES, toPage } from "../../http/index.js";

const JOB = "announcements";
const USERS_PER_STEP = 200;

const Announcement = z
  .object({
    id: output.id,
    title: z.string(),
    text: z.string(),
    operator: z.string(),
    createdAt: output.time,
    delivered: z.int().describe("The inboxes that it has reached"),
    finishedAt: output.time.nullable(),
  })
  .meta({ id: "Announcement" });

/** The notices and the place reached are one transaction, so each user gets exactly one. Says whether any was due. */
const deliverNext = ({ clock, db, notices }) =>
  db.transaction(async (tx) => {
    const due = await tx.row(
      "SELECT * FROM announcements WHERE finished_at IS NULL ORDER BY id LIMIT 1 FOR UPDATE",
    );
    if (!due) return false;

    const readers = await tx.rows(
      "SELECT id FROM users WHERE id > $1 AND closed_at IS NULL AND created_at <= $2 ORDER BY id LIMIT $3",
      [due.lastUserId, new Date(due.createdAt), USERS_PER_STEP],
    );
    await notices.send(
      readers.map(({ id }) => ({
        userId: id,
        kind: "announcement",
        topic: "news",
        params: { headline: due.title, message: due.text },
      })),
      tx,
    );
    await tx.query(
      `UPDATE announcements SET last_user_id = coalesce($2, last_user_id), delivered = delivered + $3, finished_at = $4
       WHERE id = $1`,
      [
        due.id,
        readers.at(-1)?.id,
        readers.length,
        readers.length < USERS_PER_STEP ? new Date(clock.now()) : null,
      ],
    );
    return true;
  });

export const announcingJob = (context) => ({
  name: JOB,
  everyMs: 10 * SECOND_MS,
  besideEngine: true,
  async run(signal) {
    while (await deliverNext(context)) signal.throwIfAborted();
  },
});

export const announcementRoutes = ({ clock, db, jobs }) => [
  {
    method: "GET",
    path: "/admin/announcements",
    summary: "List the announcements, newest first",
    access: "operator",
    roles: ROLES,
    polled: true,
    query: z.object(paging()),
    response: output.list(Announcement),
    async handler({ query: { cursor, limit } }) {
      const rows = await db.rows(
        "SELECT * FROM announcements WHERE id < $1 ORDER BY id DESC LIMIT $2",
        [cursor, limit + 1],
      );
      return toPage(rows, limit);
    },
  },
  {
    method: "POST",
    path: "/admin/announcements",
    summary: "Put a plain text in every user's inbox; it cannot be taken back",
    access: "operator",
    roles: ["markets"],
    alerts: true,
    body: z.strictObject({
      title: input
        .text(80)
        .overwrite((title) => title.replace(/\s+/g, " ").trim())
        .min(1),
      text: input
        .text(1000)
        .overwrite((text) => text.replace(/\r\n?/g, "\n").trim())
        .min(1),
    }),
    response: Announcement,
    async handler({ caller, body, commit }) {
      const announcement = await commit((tx) =>
        tx.row(
          "INSERT INTO announcements (title, text, operator, created_at) VALUES ($1, $2, $3, $4) RETURNING *",
          [body.title, body.text, caller.operator, new Date(clock.now())],
        ),
      );

      jobs.runNow(JOB);
      return announcement;
    },
  },
];
