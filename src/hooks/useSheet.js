import { useCallback } from "react";
import { useDispatch, useSelector } from "react-redux";

import { sheetChanged, sheetClosed, sheetOpened } from "../store";
import { useIsInViewAnd } from "./inView";
import { useWrite } from "./useWrite";

/** Only the `open` of `useSheet`, for a part that must not repaint as the user types in the sheet. */
export function useSheetOpener(name) {
  const dispatch = useDispatch();

  return useCallback(
    (values) => dispatch(sheetOpened({ name, values })),
    [dispatch, name],
  );
}

/**
 * All of a sheet's state: that it is open, what it is about, its subaccount and what was typed. It comes back whole
 * after an expired session, and `close` leaves nothing. `values` are those of `open` and `change`, over `blank`.
 * Passwords and codes do not belong in them. A typed amount needs a name that `store/typedAmounts.js` knows.
 */
export function useSheet(name, blank) {
  const dispatch = useDispatch();
  const sheet = useSelector((state) => state.sheets[name]);

  return {
    // The same screen may also lie in another tab's stack.
    visible: useIsInViewAnd(sheet !== undefined),
    values: { ...blank, ...sheet?.values },
    open: useSheetOpener(name),
    change: (values) => dispatch(sheetChanged({ name, values })),
    close: () => dispatch(sheetClosed({ name, openingId: sheet?.openingId })),
  };
}

/** A sheet with the `write` that it sends. It closes on success, and takes no edits while that is in doubt. */
export function useSheetForm(sheet, send, { onSuccess, ...options }) {
  const write = useWrite(send, {
    ...options,
    onSuccess(result, sent) {
      sheet.close();
      onSuccess?.(result, sent);
    },
  });

  return {
    ...sheet,
    write,

    change(values) {
      if (write.isUnsettled) return;

      sheet.change(values);
      write.clearError();
    },

    close() {
      sheet.close();
      write.clearError();
    },
  };
}
