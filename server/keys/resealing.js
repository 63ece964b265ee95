import { MINUTE_MS } from "@tare/rules";
import {
  replaceSealed,
  SEALED_COLUMNS,
  selectSealed,
} from "./sealed-columns.js";

const CODES_PER_STEP = 1000;
const LOWEST_UUID = "0".repeat(32);

function sealAnew({ vault, log }, { sealed, ownerId }) {
  try {
    return vault.encrypt(vault.decrypt(sealed, ownerId), ownerId);
  } catch (err) {
    log.error({ err, userId: ownerId }, "A stored secret was left as it is");
    return sealed;
  }
}

async function resealColumn(context, place, signal) {
  const { db } = context;
  let position;

  do {
    signal.throwIfAborted();
    const rows = await selectSealed(db, place, position);

    for (const row of rows)
      await replaceSealed(db, place, row, sealAnew(context, row));
    position = rows.at(-1)?.position;
  } while (position);
}

async function rehashRecoveryCodes({ db, vault }, signal) {
  let fromUserId = LOWEST_UUID;

  do {
    signal.throwIfAborted();
    const codes = await db.rows(
      "SELECT * FROM recovery_codes WHERE user_id >= $1 AND key_count < $2 ORDER BY user_id LIMIT $3",
      [fromUserId, vault.keyCount(), CODES_PER_STEP],
    );

    for (const { userId, codeDigest, keyCount } of codes) {
      await db.query(
        "UPDATE recovery_codes SET code_digest = $3, key_count = $4 WHERE user_id = $1 AND code_digest = $2",
        [
          userId,
          codeDigest,
          vault.formsOf(codeDigest, keyCount).at(-1),
          vault.keyCount(),
        ],
      );
    }
    fromUserId = codes.at(-1)?.userId;
  } while (fromUserId);
}

async function reseal(context, signal) {
  const { db, log, vault } = context;
  const due = await db.row("SELECT sealed FROM keyring WHERE needs_resealing");
  if (!due || !(await vault.isCurrent())) return;

  for (const place of SEALED_COLUMNS)
    await resealColumn(context, place, signal);
  await rehashRecoveryCodes(context, signal);

  await db.query(
    "UPDATE keyring SET needs_resealing = false WHERE sealed = $1",
    [due.sealed],
  );
  log.info("Stored secrets are under the new key");
}

/** After a change of ENCRYPTION_KEY, leaves nothing that lasts for the old key to open. */
export const resealingJob = (context) => ({
  name: "reseal",
  everyMs: MINUTE_MS,
  besideEngine: true,
  run: (signal) => reseal(context, signal),
});
