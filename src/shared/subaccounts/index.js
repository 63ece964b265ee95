export {
  readPortfolioAhead,
  useAvailable,
  useDeletedSubaccounts,
  useHolderOf,
  useLiveSubaccount,
  usePortfolio,
} from "./holdings";
export { StopWarning } from "./StopWarning";
export { ALL_SUBACCOUNTS, SubaccountChips } from "./SubaccountChips";
export { SubaccountField } from "./SubaccountField";
export { SubaccountSheet } from "./SubaccountSheet";
export { UnreadBalance } from "./UnreadBalance";
export { useAssetOptions } from "./useAssetOptions";
export { useSubaccountName } from "./useSubaccountName";
export { useSubaccountsAtRisk } from "./useSubaccountsAtRisk";
