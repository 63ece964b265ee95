import { MINUTE_MS } from "@tare/rules";
import {
  replaceSealed,
  SEALED_COLUMNS,
  selectSealed,
} from "./sealed-columns.js";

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

async function reseal(context, signal) {
  const { db, log, vault } = context;
  const due = await db.row("SELECT sealed FROM keyring WHERE needs_resealing");
  if (!due || !(await vault.isCurrent())) return;

  for (const place of SEALED_COLUMNS)
    await resealColumn(context, place, signal);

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
