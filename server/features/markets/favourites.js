import { z } from "zod";
import { output, toList } from "../../http/index.js";
import { symbolParams } from "./schemas.js";

const Favourite = z
  .object({ userId: output.uuid, symbol: z.string() })
  .meta({ id: "Favourite" });

export function favouriteRoutes({ db, markets }) {
  const changeWith = (sql) => ({
    path: "/favourites/{symbol}",
    access: "session",
    params: symbolParams,
    response: output.nothing,
    async handler({ caller, params }) {
      const { instrument } = markets.find(params.symbol);

      await db.query(sql, [caller.userId, instrument.symbol]);
    },
  });

  return [
    {
      method: "GET",
      path: "/favourites",
      summary: "List the user's starred markets",
      access: "session",
      response: output.list(Favourite),
      handler: ({ caller }) =>
        db
          .rows(
            "SELECT user_id, symbol FROM favourites WHERE user_id = $1 ORDER BY symbol",
            [caller.userId],
          )
          .then(toList),
    },
    {
      method: "PUT",
      summary: "Star a market",
      ...changeWith(
        "INSERT INTO favourites (user_id, symbol) VALUES ($1, $2) ON CONFLICT DO NOTHING",
      ),
    },
    {
      method: "DELETE",
      summary: "Remove a market's star",
      ...changeWith(
        "DELETE FROM favourites WHERE user_id = $1 AND symbol = $2",
      ),
    },
  ];
}
