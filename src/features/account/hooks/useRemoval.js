import { useSheet, useSheetForm } from "../../../hooks";
import { showToast } from "../../../shared/components";

/** Asks before `remove(item)`. `item` is the one in question, or null. */
export function useRemoval(remove, { name, invalidates, doneMessage }) {
  async function send(item, options) {
    try {
      await remove(item, options);
    } catch (error) {
      // Gone already, from another phone.
      if (error.status !== 404) throw error;
    }
  }

  const { visible, values, open, close, write } = useSheetForm(
    useSheet(name),
    send,
    {
      name,
      invalidates,
      onSuccess: () => showToast(doneMessage),
    },
  );

  return {
    item: visible ? values.item : null,
    ask: (item) => open({ item }),
    confirm: () => write.submit(values.item),
    cancel: close,
    write,
  };
}
