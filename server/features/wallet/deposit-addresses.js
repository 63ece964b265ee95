import { hash } from "node:crypto";
import { readAddress, readMemo, Refusal } from "@tare/rules";
import { findNetwork } from "./assets.js";

const ORIGIN_DIGITS = 24;

/**
 * The same at every asking. A restored backup gives subaccounts' numbers out again, so the id also says whose the
 * subaccount is and when it was made. A house account has its number for good.
 */
function custodyIdOf({ accountId, asset, network, subaccount }) {
  const id = `${accountId}-${asset}-${network}`;
  if (!subaccount) return id;

  const origin = hash("sha256", `${subaccount.userId} ${subaccount.createdAt}`);
  return `${id}-${origin.slice(0, ORIGIN_DIGITS)}`;
}

/** Users send money to what this gives, so even the custodian's word is checked. */
async function askCustodian(custody, wanted) {
  const { asset, network } = wanted;
  const given = await custody.putAddress(custodyIdOf(wanted), {
    asset,
    network,
  });
  const { address, memo, refusal } = {
    ...readMemo(given.memo, { network }),
    ...readAddress(given.address, { network }),
  };
  if (refusal)
    throw new Error(
      `The custodian gave a bad ${network} address: ${refusal.reason}`,
    );

  return { address, memo };
}

/** An account's address for an asset and network, made at the first asking. */
export async function depositAddressOf({ db, custody, log }, wanted) {
  const { accountId, asset, network } = wanted;
  const findStored = () =>
    db.row(
      `SELECT asset, network, address, memo FROM deposit_addresses
       WHERE account_id = $1 AND asset = $2 AND network = $3`,
      [accountId, asset, network],
    );

  function giveUp(err) {
    log.error({ err }, "No deposit address");
    throw new Refusal("unavailable", { case: "deposit_address" });
  }

  const stored = await findStored();
  if (stored) return stored;

  await findNetwork(db, wanted);
  const { address, memo } = await askCustodian(custody, wanted).catch(giveUp);
  await db.query(
    `INSERT INTO deposit_addresses (account_id, asset, network, address, memo) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT DO NOTHING`,
    [accountId, asset, network, address, memo],
  );

  return (
    (await findStored()) ??
    giveUp(new Error("The custodian gave an address that is already in use"))
  );
}
