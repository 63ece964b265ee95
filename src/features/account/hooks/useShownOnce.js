import { useCallback, useState, useSyncExternalStore } from "react";
import { useSelector } from "react-redux";

import { openScreen } from "../../../routes";
import { createKeyedStore } from "../../../services/keyedStore";
import { selectUserId } from "../../../store";

// Not in the store or the cache, which can end up in logs and on the disk.
const unsaved = createKeyedStore();

/**
 * A secret that the server gives once, for the screen named `route`. It opens that screen if it arrives after the
 * user has left, and outlasts an expired session until `markSaved`.
 */
export function useShownOnce(route) {
  const id = `${useSelector(selectUserId)}:${route}`;
  const waiting = useSyncExternalStore(
    useCallback((repaint) => unsaved.listen(id, repaint), [id]),
    () => unsaved.get(id),
  );

  const [secret, setSecret] = useState(waiting);
  if (waiting && waiting !== secret) setSecret(waiting);

  function show(arrived) {
    unsaved.set(id, arrived);
    openScreen(route);
  }

  return { secret, show, markSaved: () => unsaved.set(id, undefined) };
}
