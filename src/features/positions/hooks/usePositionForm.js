import { useSheetForm } from "../../../hooks";
import { CHANGED_BY_TRADING, showToast } from "../../../services";

/** The draft and the write of one of a position's sheets. `announce(result, variables)` words the toast. */
export function usePositionForm(
  sheet,
  { blank, send, describe, announce, onSuccess },
) {
  const { values, write, change, close } = useSheetForm(sheet, send, {
    name: `${sheet.values.kind}:${sheet.position.id}`,
    invalidates: CHANGED_BY_TRADING,
    describe,
    onSuccess(result, variables) {
      showToast(announce(result, variables));
      onSuccess?.(result);
    },
  });

  return {
    draft: { ...blank, ...values },
    write,
    isLocked: write.isUnsettled,
    edit: change,
    close,
  };
}
