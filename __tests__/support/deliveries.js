// Real sockets and timers update screens at times of their own. Here each way in which they reach React gets its `act`,
// so a warning that remains is about an update that a test did not wait for.

const React = require("react");

// An `act` that is opened while another one runs its effects would end them both, so open ones are counted.
let openActs = 0;
const { act } = React;

React.act = (work) => {
  let isAsync = false;
  openActs += 1;

  try {
    const scope = act(() => {
      const result = work();
      isAsync = typeof result?.then === "function";
      return result;
    });
    const closing = (settle) => (outcome) => {
      openActs -= 1;
      settle(outcome);
    };

    return isAsync
      ? {
          then: (resolve, reject) =>
            scope.then(closing(resolve), closing(reject)),
        }
      : scope;
  } finally {
    if (!isAsync) openActs -= 1;
  }
};

const inAct =
  (deliver) =>
  (...values) => {
    if (openActs > 0) {
      deliver(...values);
      return;
    }

    // Testing Library turns this off while it waits.
    const wasOn = global.IS_REACT_ACT_ENVIRONMENT;
    global.IS_REACT_ACT_ENVIRONMENT = true;

    try {
      React.act(() => {
        deliver(...values);
      });
    } finally {
      global.IS_REACT_ACT_ENVIRONMENT = wasOn;
    }
  };

// This comes before React's scheduler loads, which keeps the timers that it finds.
for (const name of ["setTimeout", "setInterval", "setImmediate"]) {
  const start = global[name];
  global[name] = (callback, ...rest) => start(inAct(callback), ...rest);
}

jest.doMock("../../src/services/keyedStore", () => ({
  createKeyedStore() {
    const values = jest
      .requireActual("../../src/services/keyedStore")
      .createKeyedStore();

    return { ...values, set: inAct(values.set), setAll: inAct(values.setAll) };
  },
}));

jest.doMock("../../src/store/store", () => {
  const actual = jest.requireActual("../../src/store/store");
  const { subscribe } = actual.store;
  actual.store.subscribe = (listener) => subscribe(inAct(listener));

  return actual;
});
