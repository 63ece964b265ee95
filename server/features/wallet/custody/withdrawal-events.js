import { Refusal } from "@tare/rules";

export async function readWithdrawalEvent(
  context,
  { id, status, txHash, reason },
) {
  const known = await context.db.row(
    "SELECT status FROM withdrawals WHERE id = $1",
    [id],
  );
  if (status === "processing" || status === known?.status) return null;

  if (known?.status !== "processing") {
    throw new Refusal(
      "contradiction",
      `The custodian reports withdrawal ${id} as ${status}, but here it is ${known?.status ?? "unknown"}.`,
    );
  }

  return { type: "settleWithdrawal", withdrawalId: id, status, txHash, reason };
}
