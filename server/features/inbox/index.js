import { MAX_UNREAD_COUNT, renderNotice } from "@tare/rules";
import { z } from "zod";
import { input, output, paging } from "../../http/index.js";
import { USER_RECORDS } from "../../outbox/index.js";
import { pageOfPeriod } from "../../periods.js";
import { presenterOf, TABLES } from "../../records/index.js";
import { withOperatorViews } from "../../users/index.js";
import { announcementRoutes, announcingJob } from "./announcements.js";
import { marginWarningsRoute } from "./margin-warnings.js";

const MAX_IDS = 200;

const Notice = TABLES.notices.schema;
const WordedNotice = Notice.extend({
  title: z
    .string()
    .describe("In English, for a kind that a client does not know"),
  body: z.string(),
});
const Unread = z.object({
  count: z.int().describe(`${MAX_UNREAD_COUNT} stands for that many or more`),
});

// Marking all as read moves one number in the user's row, however many there are.
const READ_UP_TO = "(SELECT notices_read_up_to FROM users WHERE id = $1)";
const IS_UNREAD = `(position > ${READ_UP_TO} AND NOT is_read)`;

async function listNotices(db, userId, query) {
  const { items, next } = await pageOfPeriod(db, query, {
    columns: `*, NOT ${IS_UNREAD} AS read`,
    rows: "notices WHERE user_id = $1",
    owner: userId,
    id: "position",
    filter: `${query.unread ? IS_UNREAD : "true"}
      AND ($2::text IS NULL OR topic = $2) AND ($3::text IS NULL OR kind = $3)`,
    values: [query.topic, query.kind],
  });
  const worded = items.map((notice) => ({
    ...notice,
    ...renderNotice(notice, ["title", "body"]),
  }));

  return { items: worded, next };
}

const countUnread = (db, userId) =>
  db.row(
    `SELECT count(*) FROM (
       SELECT FROM notices WHERE user_id = $1 AND ${IS_UNREAD} ORDER BY position DESC LIMIT $2
     ) AS unread`,
    [userId, MAX_UNREAD_COUNT],
  );

async function markRead({ db, bus }, userId, { ids, upTo }) {
  if (ids) {
    await db.query(
      "UPDATE notices SET is_read = true WHERE user_id = $1 AND id = ANY($2) AND NOT is_read",
      [userId, ids],
    );
  }
  if (upTo || !ids) {
    await db.query(
      `UPDATE users SET notices_read_up_to = greatest(notices_read_up_to, (
         SELECT max(position) FROM notices WHERE user_id = $1 AND ($2::bigint IS NULL OR id = $2)
       )) WHERE id = $1`,
      [userId, upTo],
    );
  }

  const { count } = await countUnread(db, userId);
  bus.publish(USER_RECORDS, { unreadNotices: [{ userId, count }] });
  return { count };
}

function presentOnSocket(record) {
  const notice = presenterOf(Notice)(record);

  // The socket also gives the params one by one, beside `kind`.
  return { ...notice.params, ...notice };
}

export const inboxFeature = (context) => ({
  routes: withOperatorViews(context, [
    {
      method: "GET",
      path: "/notices",
      summary: "List your notices of the last 90 days",
      access: "session",
      query: z.object({
        unread: z.stringbool().optional(),
        topic: input.text(64).optional(),
        kind: input.text(64).optional(),
        ...input.period,
        ...paging(),
      }),
      response: output.list(WordedNotice),
      handler: ({ caller, query }) =>
        listNotices(context.db, caller.userId, query),
    },
    {
      method: "GET",
      path: "/notices/unread",
      summary: "Count your unread notices",
      access: "session",
      response: Unread,
      handler: ({ caller }) => countUnread(context.db, caller.userId),
    },
    {
      method: "POST",
      path: "/notices/read",
      summary:
        "Mark notices as read: those in ids, upTo one and all before it, or else all",
      access: "session",
      body: z.strictObject({
        ids: z.array(input.id).max(MAX_IDS).optional(),
        upTo: input.id.optional(),
      }),
      response: Unread,
      handler: ({ caller, body }) => markRead(context, caller.userId, body),
    },
    marginWarningsRoute(context),
    ...announcementRoutes(context),
  ]),
  jobs: [announcingJob(context)],
  channels: {
    account: {
      notices: {
        table: "notices",
        present: presentOnSocket,
        subaccountOf: ({ topic, params }) =>
          topic !== "security" && Number(params.subaccountId),
      },
      unreadNotices: {
        table: "unreadNotices",
        schema: Unread,
        single: true,
      },
    },
  },
});
