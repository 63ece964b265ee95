import { notFound, Refusal } from "@tare/rules";
import { z } from "zod";
import { output } from "../../http/index.js";
import { presenterOf } from "../../records/index.js";
import { hashToken, randomToken } from "../../secrets.js";

const OPERATOR_NAME = /^[\p{L}\d][\p{L}\d.@_-]{0,63}$/u;

const Operators = z.array(
  z.object({ name: z.string(), createdAt: output.time }),
);

/** Operators' credentials, which share nothing with customers', and the log of what each has done. */
export const createOperators = ({ db, clock }) => ({
  /** Gives the new operator's token, of which only a hash is kept. */
  async add(name) {
    if (!OPERATOR_NAME.test(name)) {
      throw new Refusal("invalid_request", { case: "operator_name" });
    }

    const token = `tare_operator_${randomToken()}`;
    const { rowCount } = await db.query(
      "INSERT INTO operators (name, token_hash, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING",
      [name, hashToken(token), new Date(clock.now())],
    );
    if (rowCount === 0) throw new Refusal("operator_exists", { name });
    return token;
  },

  async remove(name) {
    const { rowCount } = await db.query(
      "DELETE FROM operators WHERE name = $1",
      [name],
    );
    if (rowCount === 0) throw notFound("operator");
  },

  list: () =>
    db
      .rows("SELECT name, created_at FROM operators ORDER BY name")
      .then(presenterOf(Operators)),

  async identify(token) {
    const caller = await db.row(
      "SELECT name AS operator FROM operators WHERE token_hash = $1",
      [hashToken(token)],
    );
    if (!caller) throw new Refusal("unauthorized", { case: "operator" });
    return caller;
  },

  /** The entry is written first, so that no action can take effect without one. */
  async record({ operator }, request, act) {
    const { id } = await db.row(
      "INSERT INTO operator_actions (operator, action, input, created_at) VALUES ($1, $2, $3, $4) RETURNING id",
      [
        operator,
        `${request.method} ${request.originalUrl}`,
        JSON.stringify(request.body),
        new Date(clock.now()),
      ],
    );
    const conclude = (outcome) =>
      db.query("UPDATE operator_actions SET outcome = $2 WHERE id = $1", [
        id,
        outcome,
      ]);

    try {
      const answer = await act();
      await conclude("done");
      return answer;
    } catch (error) {
      if (error instanceof Refusal) await conclude(error.code);
      throw error;
    }
  },
});
