// An address has one owner on all networks, so coins that are sent on the wrong one credit nobody else.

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

const findOrTake = (db, { name }, id) =>
  db.transaction(async (tx) => {
    await tx.lock("addresses");
    const given = await tx.row(
      "SELECT address FROM evm_bridge.addresses WHERE id = $1",
      [id],
    );

    return (
      given ??
      tx.row(
        `WITH taken AS (
           DELETE FROM evm_bridge.spare_addresses
           WHERE address = (SELECT min(address) FROM evm_bridge.spare_addresses WHERE network = $1)
           RETURNING address
         )
         INSERT INTO evm_bridge.addresses SELECT DISTINCT address, $2 FROM taken RETURNING address`,
        [name, id],
      )
    );
  });

/** The address of an id, or nothing if the signer has none left. */
export async function addressOf(db, network, id) {
  const found = await findOrTake(db, network, id);
  if (found) return found.address;

  await stockAddresses(db, network, await listAccounts(network));
  return (await findOrTake(db, network, id))?.address;
}
