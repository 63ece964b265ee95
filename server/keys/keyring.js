// The keys of a database are stored in it, sealed with ENCRYPTION_KEY. So a wrong key is known at once, and a new
// one inherits the earlier ones: digests cannot be made again, and values are sealed anew only by degrees.

import { hkdfSync } from "node:crypto";
import { SEALED_COLUMNS, selectSealed } from "./sealed-columns.js";
import { seal, unseal } from "./sealing.js";

const KEY_BYTES = 32;
const OWNER = "keyring";

export const deriveKey = (masterKey, purpose) =>
  Buffer.from(hkdfSync("sha256", masterKey, "", purpose, KEY_BYTES));
const cipherKeyOf = (masterKey) => deriveKey(masterKey, "encrypt");

const wrongKey = () =>
  new Error(
    "ENCRYPTION_KEY is not the key of this database. To change the key, give the one in use as PREVIOUS_ENCRYPTION_KEY.",
  );

const newKeyring = (masterKey) => ({
  digestKey: deriveKey(masterKey, "digest"),
  cipherKeys: [cipherKeyOf(masterKey)],
});

const pack = ({ digestKey, cipherKeys }) =>
  seal(cipherKeys[0], Buffer.concat([digestKey, ...cipherKeys]), OWNER);

function unpack(sealed, masterKey) {
  const bytes = masterKey && unseal(cipherKeyOf(masterKey), sealed, OWNER);
  if (!bytes) return null;

  const [digestKey, ...cipherKeys] = Array.from(
    { length: bytes.length / KEY_BYTES },
    (_, at) => bytes.subarray(at * KEY_BYTES, (at + 1) * KEY_BYTES),
  );
  return { digestKey, cipherKeys };
}

export const selectKeyring = async (db) =>
  (await db.row("SELECT sealed FROM keyring"))?.sealed;

/** A database of format 1 has no keyring, so its secrets must show which key is its own. */
async function findKeyInUse(db, masterKeys) {
  const samples = [];
  for (const place of SEALED_COLUMNS)
    samples.push(...(await selectSealed(db, place)));
  if (samples.length === 0) return masterKeys[0];

  return masterKeys.find((masterKey) =>
    samples.some(({ sealed, ownerId }) =>
      unseal(cipherKeyOf(masterKey), sealed, ownerId),
    ),
  );
}

async function storeFirstKeyring(
  db,
  { ENCRYPTION_KEY, PREVIOUS_ENCRYPTION_KEY },
) {
  const masterKey = await findKeyInUse(
    db,
    [PREVIOUS_ENCRYPTION_KEY, ENCRYPTION_KEY].filter(Boolean),
  );
  if (!masterKey) throw wrongKey();

  await db.query(
    "INSERT INTO keyring (sealed) VALUES ($1) ON CONFLICT DO NOTHING",
    [pack(newKeyring(masterKey))],
  );
}

async function rotate(db, { ENCRYPTION_KEY, PREVIOUS_ENCRYPTION_KEY }, sealed) {
  const keyring = unpack(sealed, PREVIOUS_ENCRYPTION_KEY);
  if (!keyring) throw wrongKey();

  keyring.cipherKeys.unshift(cipherKeyOf(ENCRYPTION_KEY));
  await db.query(
    "UPDATE keyring SET sealed = $1, needs_resealing = true WHERE sealed = $2",
    [pack(keyring), sealed],
  );
}

/** Gives `{ digestKey, cipherKeys, sealed }`, with the newest cipher key first. */
export async function openKeyring(db, config) {
  const sealed = await selectKeyring(db);
  const keyring = sealed && unpack(sealed, config.ENCRYPTION_KEY);
  if (keyring) return { ...keyring, sealed };

  // Another process may be doing the same, so what counts is what is stored afterwards.
  await (sealed ? rotate(db, config, sealed) : storeFirstKeyring(db, config));
  return openKeyring(db, config);
}

/** What the lost key has sealed stays stored, and unreadable. */
export async function abandonLostKey(db, masterKey) {
  const sealed = await selectKeyring(db);
  if (sealed && unpack(sealed, masterKey))
    throw new Error("ENCRYPTION_KEY is this database's key, so none is lost.");

  await db.query(
    `INSERT INTO keyring (sealed) VALUES ($1)
     ON CONFLICT (only_row) DO UPDATE SET sealed = $1, needs_resealing = false`,
    [pack(newKeyring(masterKey))],
  );
}
