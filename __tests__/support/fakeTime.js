/** Runs `test` with a clock that stands still. Sockets and requests go on working. */
export const withFakeTime = (test) => async () => {
  jest.useFakeTimers({
    doNotFake: ["nextTick", "setImmediate", "queueMicrotask"],
  });

  try {
    await test();
  } finally {
    // A throttle whose timer vanished with the fake clock would rest for ever.
    jest.advanceTimersByTime(10_000);
    jest.useRealTimers();
  }
};

/** `waitFor` would move a fake clock on; this only lets the network work. */
export async function until(isDone) {
  while (!isDone()) await new Promise(setImmediate);
}
