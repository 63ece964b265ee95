import { useRef, useState } from "react";

import { call, NoAnswer } from "../api/client.js";
import { noticeSignOut } from "../api/queries.js";
import {
  forgetUnsettled,
  keepUnsettled,
  newKey,
  recallUnsettled,
} from "./unsettled.js";

/** These come before the exchange looks at the key, and so say nothing of an earlier try. */
const REFUSED_AT_THE_DOOR = [
  "unauthorized",
  "forbidden",
  "rate_limited",
  "too_many_at_once",
];

/**
 * Sends an action at most once. `send({ typed, body })` gives `{ answer }` or `{ error }`, or nothing while another is
 * under way. With an `unsettled` write it repeats that one. Such a write outlives the dialog and the page, unless the
 * action `isNeverStored`.
 */
export function useWrite(id, { route, params, isNeverStored }) {
  const [unsettled, setUnsettled] = useState(() => recallUnsettled(id));
  const isUnderWay = useRef(false);

  async function send(request) {
    if (isUnderWay.current) return {};
    isUnderWay.current = true;

    const write = unsettled ?? {
      ...request,
      key: newKey(),
      sentAtMs: Date.now(),
    };
    if (!isNeverStored) keepUnsettled(id, write);

    const outcome = await call(route, { params, ...write }).then(
      (answer) => ({ answer }),
      (error) => ({ error }),
    );
    const { error } = outcome;
    const isOpen =
      error instanceof NoAnswer ||
      (unsettled && REFUSED_AT_THE_DOOR.includes(error?.code));

    if (!isOpen) forgetUnsettled(id);
    if (error) noticeSignOut(error);
    setUnsettled(isOpen ? write : null);

    // Once it is done, nothing more is sent from this dialog.
    isUnderWay.current = !error;
    return outcome;
  }

  return { send, unsettled };
}
