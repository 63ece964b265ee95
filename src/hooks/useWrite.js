import { useCallback, useEffect, useId, useSyncExternalStore } from "react";

import { queryClient } from "../services";
import {
  forgetWrite,
  retryWrite,
  startWrite,
  writes,
} from "../services/writes/writes";
import { useIsOnline } from "./clientState";

/**
 * One confirmed action, with one idempotency key until its outcome is known.
 *
 * `send(variables, options)` makes the request and hands `options` on to `api`.
 * With a `name`, a write that is still being checked is found again when its screen reopens. Unless it
 * `isPrivate`, it is also found after a relaunch: its variables are kept on the disk, without the 2FA code.
 * `describe(variables)` words what Retry would send, since by then the form may show something else.
 */
export function useWrite(send, options = {}) {
  const ownName = useId();
  const {
    name = ownName,
    isPrivate,
    invalidates = [],
    describe,
    onSuccess,
  } = options;

  const isOnline = useIsOnline();
  const write = useSyncExternalStore(
    useCallback((repaint) => writes.listen(name, repaint), [name]),
    () => writes.get(name),
  );

  const clearError = useCallback(() => {
    if (writes.get(name)?.status === "refused") forgetWrite(name);
  }, [name]);
  useEffect(() => clearError, [clearError]);

  function finish(result, variables) {
    for (const queryKey of invalidates) {
      queryClient.invalidateQueries({ queryKey });
    }
    onSuccess?.(result, variables);
  }

  async function submit(variables) {
    if (!isOnline) return;

    const isKept = name !== ownName && !isPrivate;
    await startWrite({ name, isKept, send, variables, onSuccess: finish });
  }

  const isSending = write?.status === "sending";
  const isChecking = write?.status === "checking";

  return {
    submit,
    retry: () => retryWrite({ name, send, onSuccess: finish }),
    dismiss: () => forgetWrite(name),
    clearError,
    canSubmit: isOnline && !isSending && !isChecking,
    isOnline,
    isSending,
    isChecking,
    isUnsettled: isSending || isChecking,
    description: isChecking ? describe?.(write.variables) : undefined,
    sentAtMs: write?.startedAtMs,
    error: write?.error,
    errorOf: (field) =>
      write?.error?.field === field ? write.error.reason : undefined,
    variables: write?.variables,
  };
}
