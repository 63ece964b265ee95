import { useDraft, useWrite } from "../../../hooks";
import { queryKeys } from "../../../services";
import { showToast } from "../../../shared/components";

/**
 * The draft and the write of one of a position's sheets. `announce(result, variables)` words the toast.
 * The draft is locked, and kept, for as long as the outcome of its request is unknown.
 */
export function useSheetForm(
  { position, onClose },
  { action, blank, send, announce },
) {
  const name = `${action}:${position.id}`;
  const [draft, changeDraft, clearDraft] = useDraft(name, blank);

  const write = useWrite(send, {
    name,
    // The socket brings the same news, but it may be down.
    invalidates: [
      queryKeys.openPositions(),
      queryKeys.openOrders(),
      queryKeys.balances(),
    ],
    onSuccess(result, variables) {
      onClose();
      clearDraft();
      showToast(announce(result, variables));
    },
  });
  const isLocked = write.isSending || write.isChecking;

  return {
    draft,
    write,
    isLocked,
    refusalOf: (field) =>
      write.error?.field === field ? write.error.reason : undefined,

    edit(changes) {
      if (isLocked) return;

      changeDraft(changes);
      write.clearError();
    },

    close() {
      onClose();
      write.clearError();
      if (!isLocked) clearDraft();
    },
  };
}
