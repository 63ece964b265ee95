import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useId, useSyncExternalStore } from "react";
import { useSelector } from "react-redux";
import useLatestCallback from "use-latest-callback";

import { markChanged } from "../services";
import {
  dismissWrite,
  formsInView,
  isUnsettled,
  noteEdit,
  retryWrite,
  startWrite,
  statusesInView,
  writeId,
  writes,
} from "../services/writes/writes";
import { selectUserId } from "../store";
import { useIsOnline } from "./clientState";

const RETRIED_FROM = ["checking", "missed"];

function useFormInView(id, finish) {
  const finishLatest = useLatestCallback(finish);

  useFocusEffect(
    useCallback(() => {
      formsInView.set(id, finishLatest);
      return () => {
        if (formsInView.get(id) === finishLatest) formsInView.delete(id);
      };
    }, [id, finishLatest]),
  );

  useEffect(
    () => () => {
      if (writes.get(id)?.status === "refused") dismissWrite(id);
    },
    [id],
  );
}

/** For the part that shows what became of a write. An outcome stays until it has been seen there. */
export function useOutcomeInView({ id, status }) {
  useFocusEffect(
    useCallback(() => {
      const view = { id };
      statusesInView.add(view);
      return () => {
        statusesInView.delete(view);
        if (writes.get(id)?.status === status) dismissWrite(id);
      };
    }, [id, status]),
  );
}

/**
 * One action, which is applied at most once. If its answer is lost, the server is asked what became of it, and until
 * then no other write of that `name` can start. `WriteStatus` shows all of this.
 *
 * - `send(variables, options)` makes one request and hands `options` on to `api`. What follows belongs in `onSuccess`.
 * - `recover(variables)` reads the result of a write that was applied, where repeating the request would be costly.
 * - `describe(variables)` words what was sent, since the form may come to show something else.
 * - A write with a `name` is found again when its screen reopens and, unless it `isPrivate`, after a relaunch.
 *
 * The form calls `clearError` on every edit.
 */
export function useWrite(send, options = {}) {
  const ownName = useId();
  const {
    name = ownName,
    isPrivate,
    invalidates = [],
    describe,
    recover,
    onSuccess,
  } = options;

  const isOnline = useIsOnline();
  const userId = useSelector(selectUserId);
  const id = writeId({ userId, name });
  const write = useSyncExternalStore(
    useCallback((repaint) => writes.listen(id, repaint), [id]),
    () => writes.get(id),
  );

  function finish(result, variables) {
    for (const queryKey of invalidates) markChanged(queryKey);
    onSuccess?.(result, variables);
  }
  useFormInView(id, finish);

  async function submit(variables) {
    if (!isOnline) return;

    await startWrite({
      userId,
      name,
      isKept: name !== ownName && !isPrivate,
      description: describe?.(variables),
      send,
      recover,
      variables,
      onSuccess: finish,
    });
  }

  const { status, error, variables, description } = write ?? {};

  return {
    id,
    submit,
    retry: () => retryWrite(id),
    clearError: useCallback(() => noteEdit(id), [id]),
    canSubmit: isOnline && !isUnsettled(write),
    canRetry:
      isOnline &&
      RETRIED_FROM.includes(status) &&
      Boolean(write.send) &&
      !write.isEdited,
    isOnline,
    status,
    isSending: status === "sending",
    isChecking: status === "checking",
    isUnsettled: isUnsettled(write),
    description: description ?? (variables && describe?.(variables)),
    sentAtMs: write?.startedAtMs,
    progress: write?.progress,
    error,
    errorOf: (field) => (error?.field === field ? error.reason : undefined),
    variables,
  };
}
