import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
} from "@reduxjs/toolkit";

import { drafts } from "./drafts";
import {
  connection,
  connectionChanged,
  device,
  preferences,
  selection,
} from "./records";
import { session } from "./session";
import { sheets } from "./sheets";

const reduceSlices = combineSlices(
  connection,
  device,
  drafts,
  preferences,
  selection,
  session,
  sheets,
);

// What one user chose or typed never reaches the next.
function reducer(state, action) {
  const next = reduceSlices(state, action);
  if (next.session.userId === state?.session.userId) return next;

  return {
    ...next,
    drafts: drafts.getInitialState(),
    selection: selection.getInitialState(),
    sheets: sheets.getInitialState(),
  };
}

const listeners = createListenerMiddleware({
  onError(error) {
    throw error;
  },
});

export const store = configureStore({
  reducer,
  middleware: (getDefault) =>
    getDefault({
      // A sheet may hold amounts in units, and is never serialized.
      serializableCheck: {
        ignoredPaths: ["sheets"],
        ignoredActionPaths: ["payload.values"],
      },
    }).prepend(listeners.middleware),
});

export function setConnection(field, value) {
  // Even an action that changes nothing would run through every reducer.
  if (store.getState().connection[field] !== value)
    store.dispatch(connectionChanged({ [field]: value }));
}

/** Calls `effect` whenever the selected value changes. Returns the function that stops it. */
export const watch = (select, effect) =>
  listeners.startListening({
    predicate: (action, state, before) => select(state) !== select(before),
    effect(action, { getState }) {
      effect(select(getState()));
    },
  });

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
