import { usePreference } from "../../../hooks";

const MASK = "••••";

/** Gives a function that covers an amount while balances are hidden. */
export function useMask() {
  const [hideBalances] = usePreference("hideBalances");
  return (text) => (hideBalances ? MASK : text);
}
