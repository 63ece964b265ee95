import { z } from "zod";
import { input, output, toList } from "../../http/index.js";
import { TABLES } from "../../records/index.js";
import { findUserId, UserPath } from "../../users/index.js";

const PositionCap = TABLES.positionCaps.schema;

export const positionCapRoutes = ({ db, engine }) => [
  {
    method: "GET",
    path: "/admin/position-caps",
    summary: "List the users whose position cap is raised",
    access: "operator",
    roles: ["markets"],
    response: output.list(PositionCap.extend({ email: z.string() })),
    handler: async () =>
      toList(
        await db.rows(
          `SELECT user_id, email, cap FROM position_caps JOIN users ON id = user_id
           WHERE cap IS NOT NULL AND closed_at IS NULL ORDER BY email`,
        ),
      ),
  },
  {
    method: "PUT",
    path: "/admin/position-caps/{user}",
    summary:
      "Raise a provider's position cap in every market, or with null end that",
    access: "operator",
    roles: ["markets"],
    alerts: true,
    params: UserPath,
    body: z.object({ cap: input.positiveDecimal.nullable() }),
    response: PositionCap,
    handler: async ({ params, body }) =>
      engine.submit({
        type: "setPositionCap",
        userId: await findUserId(db, params.user),
        cap: body.cap,
      }),
  },
];
