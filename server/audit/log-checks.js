// The digest is spelled out here, since whoever can change the log can also change the database's function for it.
const CHAIN_CHECKS = [
  {
    sql: `SELECT id FROM (SELECT *, lag(digest, 1, '') OVER (ORDER BY id) AS before FROM operator_actions) entry
          WHERE digest IS DISTINCT FROM sha256(before || convert_to(jsonb_build_array(
            id, operator, action, input::text, outcome,
            user_id, address, concludes, (extract(epoch FROM created_at) * 1000000)::bigint
          )::text, 'UTF8')) OR digest IS NULL`,
    describe: ({ id }) =>
      `Entry ${id} of the operators' log was changed, or the one before it removed.`,
  },
  {
    sql: `SELECT id FROM operator_log_end
          WHERE digest <> coalesce((SELECT digest FROM operator_actions ORDER BY id DESC LIMIT 1), '')`,
    describe: ({ id }) =>
      `The operators' log should end with entry ${id}, and does not.`,
  },
];

const sealCheck = (seal) => ({
  sql: `SELECT $1::text AS seal
        WHERE NOT EXISTS (SELECT FROM operator_actions WHERE id || ':' || encode(digest, 'hex') = $1)`,
  values: [seal.trim().toLowerCase()],
  describe: () =>
    "The operators' log does not have that seal: it was rewritten or cut short.",
});

export const logChecks = (seal) =>
  seal ? [...CHAIN_CHECKS, sealCheck(seal)] : CHAIN_CHECKS;
