import { useState } from "react";

import { useSecondsUntil } from "../../../hooks";
import { syncServerTime } from "../../../services";

/** The lock that follows too many wrong tries. It belongs to one email address. */
export function useSignInLock(email) {
  const [lock, setLock] = useState(null);
  const secondsLeft = useSecondsUntil(
    lock?.email === email ? lock.retryAt : null,
  );

  async function start(lockedEmail, retryAt) {
    await syncServerTime();
    setLock({ email: lockedEmail, retryAt });
  }

  return { secondsLeft, start };
}
