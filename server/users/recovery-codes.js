import { RECOVERY_CODE_LENGTH } from "@tare/rules";
import { randomCode } from "../secrets.js";
import { reportSecurityEvent } from "./security-log.js";

const RECOVERY_CODE_COUNT = 10;

export const digestOfCode = (vault, userId, code) =>
  vault.digest(`${userId}:${code}`);

export const deleteRecoveryCodes = (tx, userId) =>
  tx.query("DELETE FROM recovery_codes WHERE user_id = $1", [userId]);

/** Replaces the user's codes, and gives the new ones as they are shown, in two groups. */
export async function issueRecoveryCodes({ vault }, tx, userId) {
  const codes = Array.from({ length: RECOVERY_CODE_COUNT }, () =>
    randomCode(RECOVERY_CODE_LENGTH),
  );
  const digests = codes.map((code) =>
    vault.formsOf(digestOfCode(vault, userId, code)).at(-1),
  );

  await deleteRecoveryCodes(tx, userId);
  await tx.query(
    "INSERT INTO recovery_codes (user_id, code_digest, key_count) SELECT $1, unnest($2::bytea[]), $3",
    [userId, digests, vault.keyCount()],
  );

  const half = RECOVERY_CODE_LENGTH / 2;
  return codes.map((code) => `${code.slice(0, half)}-${code.slice(half)}`);
}

/** Says whether the user had that code. */
export async function takeRecoveryCode(context, tx, actor, codeDigest) {
  const taken = await tx.row(
    `DELETE FROM recovery_codes WHERE user_id = $1 AND code_digest = ANY($2)
     RETURNING (SELECT count(*) - 1 FROM recovery_codes WHERE user_id = $1) AS codes_left`,
    [actor.userId, context.vault.formsOf(codeDigest)],
  );
  if (taken)
    await reportSecurityEvent(context, tx, actor, "recovery_code_used", taken);
  return Boolean(taken);
}
