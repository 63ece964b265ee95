import { combineSlices, configureStore } from "@reduxjs/toolkit";

import { drafts } from "./drafts";
import { connection, device, preferences, selection } from "./records";
import { session } from "./session";

const reduceSlices = combineSlices(
  connection,
  device,
  drafts,
  preferences,
  selection,
  session,
);

// What one user chose or typed never reaches the next.
function reducer(state, action) {
  const next = reduceSlices(state, action);
  if (next.session.userId === state?.session.userId) return next;

  return {
    ...next,
    drafts: drafts.getInitialState(),
    selection: selection.getInitialState(),
  };
}

export const store = configureStore({ reducer });

/** Calls `effect` whenever the selected value changes. Returns the function that stops it. */
export function watch(select, effect) {
  let last = select(store.getState());
  let isWatching = true;

  const unsubscribe = store.subscribe(() => {
    const value = select(store.getState());
    if (!isWatching || value === last) return;

    last = value;
    effect(value);
  });

  return () => {
    // Redux still calls a listener that is removed during a dispatch.
    isWatching = false;
    unsubscribe();
  };
}

/** Keeps something running for as long as the condition holds. `start` returns its own clean-up. */
export function runWhile(selectCondition, start) {
  let stop;

  function follow(holds) {
    stop?.();
    stop = holds ? start() : undefined;
  }

  const stopWatching = watch(selectCondition, follow);
  follow(selectCondition(store.getState()));

  return () => {
    stopWatching();
    follow(false);
  };
}
