export { useAvailable, usePortfolio } from "./holdings";
export { ALL_SUBACCOUNTS, SubaccountChips } from "./SubaccountChips";
export { SubaccountField } from "./SubaccountField";
export { SubaccountSheet } from "./SubaccountSheet";
export { useSubaccountName } from "./useSubaccountName";
