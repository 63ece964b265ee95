import { hash } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";
import { readAddress, readMemo, Refusal, SECOND_MS } from "@tare/rules";
import { trialAddressId } from "../../outside/custody.js";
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

/** A bridge may have dropped a coin since it gave the address. One that is only down or slow will see the deposit later. */
const findObjection = (custody, coin) =>
  Promise.race([
    custody.putAddress(trialAddressId(coin), coin).then(
      () => null,
      (error) => error.isUnserved && error,
    ),
    delay(SECOND_MS, null, { ref: false }),
  ]);

/** An account's address for an asset and network, made at the first asking. */
export async function depositAddressOf(context, wanted) {
  const { db, custody, log, alertOperator } = context;
  const { accountId, asset, network } = wanted;
  const findStored = () =>
    db.row(
      `SELECT asset, network, address, memo FROM deposit_addresses
       WHERE account_id = $1 AND asset = $2 AND network = $3`,
      [accountId, asset, network],
    );

  async function giveUp(err) {
    log.error({ err }, "No deposit address");
    if (err.isUnserved)
      await alertOperator({
        kind: "custody_unserved",
        subject: `The bridge does not serve ${asset} on ${network}`,
        text: "The exchange lists it, but gives nobody a deposit address for it. Add it to the bridge's settings.",
      });
    throw new Refusal("unavailable", { case: "deposit_address" });
  }

  const stored = await findStored();
  if (stored) {
    const objection = await findObjection(custody, { asset, network });
    return objection ? giveUp(objection) : stored;
  }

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
