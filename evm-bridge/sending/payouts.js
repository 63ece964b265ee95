import { Obstacle } from "../chain/rpc.js";
import { endWithdrawal, readRequest } from "../withdrawals.js";
import { spareCoins } from "./funds.js";
import { wouldArrive } from "./rehearsal.js";
import { issue, paymentOf, roomOf } from "./transactions.js";

const RETRY_SECONDS = 30;
const UNDELIVERABLE = "The token or the recipient would not take the transfer.";

export const selectDueWithdrawals = async (pass) =>
  pass.db.rows(
    "SELECT id, request FROM evm_bridge.withdrawals WHERE network = $1 AND due_at <= now() ORDER BY due_at LIMIT $2",
    [pass.network.name, await roomOf(pass, pass.network.wallet)],
  );

/** It goes to the back of the line, so that it holds up no other. */
const postpone = (db, id, problem, seconds = 0) =>
  db.rows(
    `UPDATE evm_bridge.withdrawals SET problem = $2, due_at = now() + make_interval(secs => $3)
     WHERE id = $1 AND due_at IS NOT NULL`,
    [id, problem, seconds],
  );

/** Nothing is signed for it, so it can be refunded; unless it has been reported as paid, and is still owed. */
async function refuse(db, id, reason) {
  const isEnded = await db.transaction((tx) =>
    endWithdrawal(tx, id, { status: "failed", reason }),
  );
  if (!isEnded) throw new Obstacle(reason);
}

/** A contract can pass a rehearsal and then burn the gas. Its owner is refunded, and could do that all day for free. */
const hasRefusedLately = ({ db, network }, recipient) =>
  db.row(
    `SELECT FROM evm_bridge.transactions
     WHERE (network, target) = ($1, $2) AND outcome = 'refused' AND signed_at > now() - interval '30 days' LIMIT 1`,
    [network.name, recipient],
  );

async function pay(pass, { id, request }) {
  const { db, network } = pass;
  const { listing, recipient, amount, reason } = readRequest(network, request);
  if (reason) return refuse(db, id, reason);
  if (await hasRefusedLately(pass, recipient))
    return refuse(db, id, "This address refused an earlier transfer.");

  if ((await spareCoins(pass, network.wallet, listing.asset)) < amount)
    return postpone(db, id, `The wallet has too little ${listing.asset}.`);

  const payment = {
    ...paymentOf(listing, network.wallet, recipient, amount),
    purpose: "withdrawal",
    withdrawalId: id,
  };
  if (!(await wouldArrive(network, payment)))
    return refuse(db, id, UNDELIVERABLE);
  if (!(await issue(pass, payment)))
    return postpone(db, id, "The wallet waits for gas.");
}

export const payWithdrawal = (pass, withdrawal) =>
  pay(pass, withdrawal).catch(async (error) => {
    await postpone(pass.db, withdrawal.id, error.message, RETRY_SECONDS);
    throw error;
  });
