import { previewWithinFunds } from "../helpers/estimates";
import { useRepaintWith } from "./useRulesMarket";

const asText = (preview) =>
  JSON.stringify(preview, (name, value) =>
    typeof value === "bigint" ? String(value) : value,
  );

/** What the order as typed would do, or null. Only the parts that show it follow the market, never the whole form. */
export function useFormPreview(form) {
  const { instrument, request, account, funds, submission, peekMarket } = form;
  const canPreview = request && account.isLoaded && submission.write.isOnline;
  const preview = () =>
    canPreview ? previewWithinFunds(request, peekMarket(), funds) : null;

  useRepaintWith(instrument, () => asText(preview()));

  return preview();
}
