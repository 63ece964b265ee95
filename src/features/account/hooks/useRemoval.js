import { useState } from "react";

import { useWrite } from "../../../hooks";
import { showToast } from "../../../shared/components";

/** Asks before `remove(item)`. `item` is the one in question, or null. */
export function useRemoval(remove, { invalidates, doneMessage }) {
  const [item, setItem] = useState(null);

  async function send(target) {
    try {
      await remove(target);
    } catch (error) {
      // Gone already, by an earlier try or from another phone.
      if (error.status !== 404) throw error;
    }
  }

  const write = useWrite(send, {
    invalidates,
    onSuccess() {
      setItem(null);
      showToast(doneMessage);
    },
  });

  function cancel() {
    write.dismiss();
    setItem(null);
  }

  return {
    item,
    ask: setItem,
    confirm: () => write.submit(item),
    cancel,
    write,
  };
}
