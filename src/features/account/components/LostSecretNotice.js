import { useOutcomeInView } from "../../../hooks";
import { Notice } from "../../../shared/components";

/** For a write that was applied, but whose answer can no longer be had, and with it the only copy of a secret. */
export const LostSecretNotice = ({ write, ...notice }) => {
  useOutcomeInView(write);

  return write.status === "applied" && <Notice tone="warning" {...notice} />;
};
