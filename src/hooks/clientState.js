import { useCallback } from "react";
import { useDispatch, useSelector } from "react-redux";

import {
  draftChanged,
  draftCleared,
  preferencesChanged,
  selectIsOnline,
  selectionChanged,
  selectMask,
} from "../store";

export const useIsOnline = () => useSelector(selectIsOnline);

export const useArePricesStale = () =>
  useSelector((state) => state.connection.arePricesStale);

export const useIsRooted = () => useSelector((state) => state.device.rooted);

/** Like `useState`, for a setting that this phone remembers. */
export function usePreference(name) {
  const dispatch = useDispatch();
  const value = useSelector((state) => state.preferences[name]);

  const setValue = useCallback(
    (next) => dispatch(preferencesChanged({ [name]: next })),
    [dispatch, name],
  );
  return [value, setValue];
}

/** Gives a function that covers a figure while balances are hidden. It is for all that tells what the user owns. */
export const useMask = () => useSelector(selectMask);

/** The instrument and mode of the Trade tab. */
export function useSelectedMarket() {
  const dispatch = useDispatch();
  const symbol = useSelector((state) => state.selection.symbol);
  const mode = useSelector((state) => state.selection.mode);

  const selectMarket = useCallback(
    (market) => dispatch(selectionChanged(market)),
    [dispatch],
  );
  return { symbol, mode, selectMarket };
}

/** Only the `change` of `useDraft`, for a part that must not repaint as the user types. */
export function useDraftChanger(name) {
  const dispatch = useDispatch();

  return useCallback(
    (changes) => dispatch(draftChanged({ name, changes })),
    [dispatch, name],
  );
}

/** What `select` makes of a draft, for a part that must repaint only when that changes. */
export const useFromDraft = (name, initialValues, select) =>
  useSelector((state) => select({ ...initialValues, ...state.drafts[name] }));

/**
 * Form state that outlives its screen and an expired session: `[values, change, clear]`.
 * Passwords and codes do not belong in it. A typed amount needs a name that `store/typedAmounts.js` knows.
 */
export function useDraft(name, initialValues) {
  const dispatch = useDispatch();
  const typed = useSelector((state) => state.drafts[name]);
  const change = useDraftChanger(name);

  const clear = useCallback(
    () => dispatch(draftCleared(name)),
    [dispatch, name],
  );
  return [{ ...initialValues, ...typed }, change, clear];
}
