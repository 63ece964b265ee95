import { useDraft, useWrite } from "../../../hooks";
import { CHANGED_BY_TRADING } from "../../../services";
import { showToast } from "../../../shared/components";

/**
 * The draft and the write of one of a position's sheets. `announce(result, variables)` words the toast.
 * The draft is locked, and kept, for as long as the outcome of its request is unknown.
 */
export function useSheetForm(
  { position, onClose },
  { action, blank, send, describe, announce },
) {
  const name = `${action}:${position.id}`;
  const [draft, changeDraft, clearDraft] = useDraft(name, blank);

  const write = useWrite(send, {
    name,
    invalidates: CHANGED_BY_TRADING,
    describe,
    onSuccess(result, variables) {
      onClose();
      clearDraft();
      showToast(announce(result, variables));
    },
  });
  const isLocked = write.isUnsettled;

  return {
    draft,
    write,
    isLocked,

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
