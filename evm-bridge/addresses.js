// An address has one owner on all networks, so coins that are sent on the wrong one credit nobody else.

import { hash } from "node:crypto";
import { listAccounts } from "./chain/signer.js";

/** Makes a network's spare addresses those of its signer's `accounts` that have no use yet. */
export const stockAddresses = (db, { name }, accounts) =>
  db.transaction(async (tx) => {
    await tx.lock("addresses");
    await tx.rows(
      `WITH spare AS (
         SELECT unnest($2::text[]) AS address
         EXCEPT SELECT address FROM evm_bridge.addresses
         EXCEPT SELECT unnest(ARRAY[wallet, gas_account]) FROM evm_bridge.networks
       ),
       withdrawn AS (
         DELETE FROM evm_bridge.spare_addresses AS known
         WHERE network = $1 AND NOT EXISTS (SELECT FROM spare WHERE spare.address = known.address)
       )
       INSERT INTO evm_bridge.spare_addresses SELECT $1, address FROM spare ON CONFLICT DO NOTHING`,
      [name, accounts],
    );
  });

// A restored backup has forgotten the newest addresses. Given out in a fixed order, those would go straight to the next
// users. So an id takes the spare address that follows its own hash.
const TAKE = `
  WITH taken AS (
    DELETE FROM evm_bridge.spare_addresses
    WHERE address = coalesce(
      (SELECT min(address) FROM evm_bridge.spare_addresses WHERE network = $1 AND address >= $3),
      (SELECT min(address) FROM evm_bridge.spare_addresses WHERE network = $1)
    )
    RETURNING address
  )
  INSERT INTO evm_bridge.addresses SELECT DISTINCT address, $2 FROM taken RETURNING address`;

const findOrTake = (db, { name }, id) =>
  db.transaction(async (tx) => {
    await tx.lock("addresses");
    const given = await tx.row(
      "SELECT address FROM evm_bridge.addresses WHERE id = $1",
      [id],
    );

    return given ?? tx.row(TAKE, [name, id, `0x${hash("sha256", id)}`]);
  });

/** The address of an id, or nothing if the signer has none left. */
export async function addressOf(db, network, id) {
  const found = await findOrTake(db, network, id);
  if (found) return found.address;

  await stockAddresses(db, network, await listAccounts(network));
  return (await findOrTake(db, network, id))?.address;
}
