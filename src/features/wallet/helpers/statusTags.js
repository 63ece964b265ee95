import i18next from "i18next";

const TONES = { completed: "success", failed: "error" };

/** The props of a status's tag. */
export const statusTag = (status, values) => ({
  label: i18next.t(`wallet:status.${status}`, values),
  tone: TONES[status] ?? "warning",
});

export const withdrawalTag = ({ status, underReview }) =>
  statusTag(underReview ? "underReview" : status);

/** `terms` are those of the deposit's network, which say how many confirmations it needs. */
export function depositTag({ status, confirmations }, terms) {
  if (status !== "pending" || !terms) return statusTag(status);

  const needed = terms.confirmations;
  return statusTag("confirming", {
    seen: Math.min(confirmations, needed),
    needed,
  });
}
