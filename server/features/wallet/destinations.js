// Where a withdrawal may go, and what its owner should know of that place.

import { ed25519 } from "@noble/curves/ed25519.js";
import {
  doubtAbout,
  formatOf,
  readAddress,
  readMemo,
  Refusal,
} from "@tare/rules";
import {
  isBlockedAddress,
  refuseBlockedAddress,
} from "../../compliance/index.js";
import { readAllowlist } from "./address-book/allowlist.js";
import {
  findOwner,
  networksOfOurAddress,
} from "../../custody/address-owners.js";
import { tokensOn } from "./assets.js";

const SAME_DESTINATION =
  "user_id = $1 AND network = $2 AND address = $3 AND memo IS NOT DISTINCT FROM $4";

/** A typed `{ network, address, memo }` in canonical form. */
export async function readDestination(db, typed) {
  const { network } = typed;
  const tokens = await tokensOn(db, network);
  const { address, memo, refusal } = {
    ...readMemo(typed.memo, { network }),
    ...readAddress(typed.address, { network, tokens }),
  };
  if (refusal) throw refusal;

  return { network, address, memo };
}

export const findSavedAddress = (db, userId, { network, address, memo }) =>
  db.row(`SELECT * FROM saved_addresses WHERE ${SAME_DESTINATION}`, [
    userId,
    network,
    address,
    memo,
  ]);

const findEarlierWithdrawal = (db, userId, { network, address, memo }) =>
  db.row(
    `SELECT id FROM withdrawals WHERE ${SAME_DESTINATION} AND status = 'completed' LIMIT 1`,
    [userId, network, address, memo],
  );

async function requireAllowlisted(context, userId, saved) {
  const { enabled } = await readAllowlist(context, userId);
  if (!enabled) return;

  if (!saved) throw new Refusal("not_allowlisted", {}, "address");
  if (saved.allowedAt > context.clock.now()) {
    const params = { case: "yet", allowedAt: new Date(saved.allowedAt) };
    throw new Refusal("not_allowlisted", params, "address");
  }
}

/** Whether the address is this exchange's. If so, it is refused unless it names an account that can be paid. */
async function isInternal(db, payment) {
  const networks = await networksOfOurAddress(db, payment.address);
  if (networks.length === 0) return false;

  if (!networks.includes(payment.network)) {
    const otherName = formatOf({ network: networks[0] }).name;
    throw new Refusal(
      "invalid_address",
      { case: "ours_elsewhere", otherName },
      "address",
    );
  }

  const { reason } = await findOwner(db, payment);
  if (!reason) return true;

  const field = reason === "account_closed" ? "address" : "memo";
  throw new Refusal(`invalid_${field}`, { case: reason }, field);
}

/** No private key has such an address. It is a program's account, or a wallet's address with a typing mistake. */
const isOffCurve = ({ network, address }) =>
  network === "solana" &&
  !ed25519.utils.isValidPublicKey(
    formatOf({ network }).decode(address).account,
  );

/** Refuses a destination that this user cannot send `typed.asset` to, or describes it. */
export async function checkDestination(context, userId, typed) {
  const { db } = context;
  const destination = await readDestination(db, typed);
  const { address } = destination;
  if (await db.row(`SELECT WHERE ${isBlockedAddress("$1")}`, [address]))
    throw await refuseBlockedAddress(context, { userId, address });

  const saved = await findSavedAddress(db, userId, destination);
  await requireAllowlisted(context, userId, saved);

  return {
    ...destination,
    internal: await isInternal(db, { ...destination, asset: typed.asset }),
    name: saved?.name ?? null,
    isFirst: !(await findEarlierWithdrawal(db, userId, destination)),
    doubt: isOffCurve(destination)
      ? "off_curve"
      : doubtAbout(typed.address, destination),
  };
}
