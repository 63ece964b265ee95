import { Activity, useState } from "react";

import { Me, useSession } from "../api/session.js";
import { Failed } from "../parts/states.js";
import { Door } from "./Door.js";
import { Shell } from "./Shell.js";
import { SignIn } from "./SignIn.js";

/**
 * When a session ends, its pages are only hidden, so that the same operator finds every dialog and typed word again.
 * Another operator starts afresh.
 */
export function Gate() {
  const { data: me, error, refetch } = useSession();
  const [latest, setLatest] = useState(me);
  if (me && me !== latest) setLatest(me);

  if (me === undefined)
    return (
      error && (
        <Door text="shell:signIn">
          <Failed error={error} onRetry={refetch} />
        </Door>
      )
    );

  return (
    <>
      {!me && <SignIn name={latest?.name} />}
      {latest && (
        <Activity key={latest.name} mode={me ? "visible" : "hidden"}>
          <Me value={latest}>
            <Shell isOffline={Boolean(error)} />
          </Me>
        </Activity>
      )}
    </>
  );
}
