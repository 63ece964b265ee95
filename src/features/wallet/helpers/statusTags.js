import i18next from "i18next";

const TONES = { completed: "success", failed: "error", cancelled: "info" };

/** The props of a status's tag. */
export const statusTag = (status, values) => ({
  label: i18next.t([`wallet:status.${status}`, "wallet:status.other"], values),
  tone: TONES[status] ?? "warning",
});

export const isCancelled = ({ reasonCode }) =>
  ["withdrawal_cancelled", "withdrawal_locked_out"].includes(reasonCode);

export function withdrawalTag(withdrawal) {
  if (isCancelled(withdrawal)) return statusTag("cancelled");

  return statusTag(withdrawal.underReview ? "underReview" : withdrawal.status);
}

/** `terms` are those of the deposit's network, which say how many confirmations it needs. */
export function depositTag({ status, confirmations, heldFor }, terms) {
  if (heldFor) return statusTag("held");
  if (status !== "pending" || !terms) return statusTag(status);

  const needed = terms.confirmations;
  return statusTag("confirming", {
    seen: Math.min(confirmations, needed),
    needed,
  });
}
