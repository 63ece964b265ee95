import { unlessGone } from "../../../helpers/unlessGone";
import { useSheet, useSheetForm } from "../../../hooks";
import { showToast } from "../../../services";

/** Asks before `remove(item)`. `item` is the one in question, or null. */
export function useRemoval(remove, { name, invalidates, doneMessage }) {
  const { visible, values, open, close, write } = useSheetForm(
    useSheet(name),
    unlessGone(remove),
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
