import { isDeepStrictEqual } from "node:util";
import { readAddress } from "@tare/rules";
import { parseUnits } from "viem/utils";
import { addEvents } from "./events.js";

/** Gives `{ listing, recipient, amount }`, or the `reason` why the request can never be paid. */
export function readRequest(network, { asset, address, memo, amount }) {
  const listing = network?.assets.get(asset);
  if (!listing) return { reason: "This asset is not sent on this network." };
  if (memo) return { reason: "This network has no memos." };

  const read = readAddress(address, { network: network.name });
  if (read.refusal) return { reason: read.refusal.reason };

  const recipient = read.address.toLowerCase();
  const contracts = network.tokens.map(({ contract }) => contract);
  if ([network.wallet, network.gasAccount, ...contracts].includes(recipient))
    return { reason: "Coins sent to this address would be lost." };

  const [, fraction = ""] = amount.split(".");
  if (/[1-9]/.test(fraction.slice(listing.decimals)))
    return { reason: `${asset} has only ${listing.decimals} decimals here.` };
  if (!/[1-9]/.test(amount)) return { reason: "The amount is zero." };

  return { listing, recipient, amount: parseUnits(amount, listing.decimals) };
}

/** `ending` is `{ status, txHash }` or `{ status, reason }`. The first one stands; gives whether this was it. */
export async function endWithdrawal(tx, id, ending) {
  const ended = await tx.row(
    `UPDATE evm_bridge.withdrawals SET status = $2, tx_hash = $3, due_at = NULL, problem = NULL
     WHERE id = $1 AND status = 'processing' RETURNING id`,
    [id, ending.status, ending.txHash],
  );

  if (ended) await addEvents(tx, "withdrawal.updated", [{ id, ...ending }]);
  return Boolean(ended);
}

/** Should a reorganisation bring one of its transactions back, that is then cancelled instead of sent. */
export const voidTransactionsOf = (tx, id) =>
  tx.rows(
    "UPDATE evm_bridge.transactions SET is_void = true WHERE withdrawal_id = $1 AND NOT is_void",
    [id],
  );

/** Stores a withdrawal once. Gives its `{ status, txHash }`, or nothing if the id is another request's. */
export const acceptWithdrawal = (db, network, id, request) =>
  db.transaction(async (tx) => {
    const added = await tx.row(
      `INSERT INTO evm_bridge.withdrawals (id, network, request) VALUES ($1, $2, $3)
       ON CONFLICT DO NOTHING RETURNING id`,
      [id, request.network, request],
    );

    const { reason } = readRequest(network, request);
    if (added && reason)
      await endWithdrawal(tx, id, { status: "failed", reason });

    const { request: stored, ...state } = await tx.row(
      "SELECT request, status, tx_hash FROM evm_bridge.withdrawals WHERE id = $1",
      [id],
    );
    return isDeepStrictEqual(stored, request) ? state : undefined;
  });

/** For an operator who knows better than the bridge. What is signed and may yet be mined is not theirs to end. */
export async function endByHand(db, id, ending) {
  const { network } =
    (await db.row("SELECT network FROM evm_bridge.withdrawals WHERE id = $1", [
      id,
    ])) ?? {};
  if (!network) throw new Error(`There is no withdrawal ${id}.`);

  async function end(tx) {
    const open = await tx.row(
      "SELECT FROM evm_bridge.transactions WHERE withdrawal_id = $1 AND NOT is_final",
      [id],
    );
    if (open)
      throw new Error(`${id} is signed, so only the chain can end it now.`);
    if (!(await endWithdrawal(tx, id, ending)))
      throw new Error(`${id} has ended already.`);
    if (ending.status === "failed") await voidTransactionsOf(tx, id);
  }

  await db.awaitTurn(network, (session) => session.transaction(end));
}
