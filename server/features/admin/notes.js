import { z } from "zod";
import { input, output, paging, toPage } from "../../http/index.js";
import { findUserId, UserPath, SEE_CUSTOMERS } from "../../users/index.js";

export const noteText = input.text(2000).trim().min(1);

const Note = z
  .object({
    id: output.id,
    kind: z
      .enum(["note", "freeze", "unfreeze", "country"])
      .describe("The others are the reasons for those actions"),
    text: z.string(),
    operator: z.string(),
    createdAt: output.time,
  })
  .meta({ id: "Note" });

export const addNote = ({ clock }, tx, { userId, operator, kind, text }) =>
  tx.row(
    "INSERT INTO user_notes (user_id, kind, text, operator, created_at) VALUES ($1, $2, $3, $4, $5) RETURNING *",
    [userId, kind, text, operator, new Date(clock.now())],
  );

export async function findFreezeReason(db, userId) {
  const note = await db.row(
    "SELECT text FROM user_notes WHERE user_id = $1 AND kind = 'freeze' ORDER BY id DESC LIMIT 1",
    [userId],
  );
  return note?.text || null;
}

export function noteRoutes(context) {
  const { db } = context;
  const notes = {
    path: "/admin/users/{user}/notes",
    access: "operator",
    roles: SEE_CUSTOMERS,
    params: UserPath,
  };

  return [
    {
      ...notes,
      method: "GET",
      summary: "List the operators' notes on a user, newest first",
      query: z.object(paging()),
      response: output.list(Note),
      async handler({ params, query: { cursor, limit } }) {
        const rows = await db.rows(
          "SELECT * FROM user_notes WHERE user_id = $1 AND id < $2 ORDER BY id DESC LIMIT $3",
          [await findUserId(db, params.user), cursor, limit + 1],
        );
        return toPage(rows, limit);
      },
    },
    {
      ...notes,
      method: "POST",
      summary: "Leave a note on a user, which only operators see",
      body: z.object({ text: noteText }),
      response: Note,
      async handler({ caller: { operator }, params, body: { text }, commit }) {
        const userId = await findUserId(db, params.user);

        return commit((tx) =>
          addNote(context, tx, { userId, operator, kind: "note", text }),
        );
      },
    },
  ];
}
