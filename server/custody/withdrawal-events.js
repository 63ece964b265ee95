import { Refusal } from "@tare/rules";

const UNFINISHED = ["pending", "processing"];

export async function readWithdrawalEvent(
  { db },
  { id, status, txHash, reason },
) {
  const known = await db.row(
    "SELECT id, status FROM withdrawals WHERE custody_id = $1",
    [id],
  );
  if (status === "processing" || status === known?.status) return null;

  if (!UNFINISHED.includes(known?.status)) {
    const here = known ? { status: known.status } : { case: "unknown" };
    throw new Refusal("contradiction", { id, reported: status, ...here });
  }

  return {
    type: "settleWithdrawal",
    withdrawalId: known.id,
    status,
    txHash,
    reason,
  };
}
