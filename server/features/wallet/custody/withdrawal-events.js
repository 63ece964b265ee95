import { formatUnits, Refusal } from "@tare/rules";

/** Tells the user how their withdrawal ended. */
export function announceWithdrawal({ notifyUser }, withdrawal) {
  const { userId, status, asset, network, address, amount, txHash, reason } =
    withdrawal;
  const ending =
    status === "completed"
      ? { verb: "was sent", detail: `Transaction: ${txHash}` }
      : {
          verb: "failed",
          detail: `Reason: ${reason ?? "none was given"}\n\nThe amount and any fee are back in your wallet.`,
        };

  const subject = `Your withdrawal of ${formatUnits(amount)} ${asset} ${ending.verb}`;
  return notifyUser({
    userId,
    topic: "funds",
    subject,
    text: `${subject}.\n\nNetwork: ${network}\nAddress: ${address}\n${ending.detail}`,
  });
}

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

  return {
    command: {
      type: "settleWithdrawal",
      withdrawalId: id,
      status,
      txHash,
      reason,
    },
    announce: (withdrawal) => announceWithdrawal(context, withdrawal),
  };
}
