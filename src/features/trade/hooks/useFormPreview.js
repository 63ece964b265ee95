import { useLivePreview } from "../hooks/useRulesMarket";

/** What the order as typed would do. Only the parts that show it follow the market, never the whole form. */
export function useFormPreview({
  instrument,
  request,
  account,
  funds,
  submission,
}) {
  const canPreview = account.isLoaded && submission.write.isOnline;
  return useLivePreview(instrument, canPreview ? request : null, funds);
}
