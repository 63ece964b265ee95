/** A clock that stands still until a test moves it. */
export function createTestClock(start = "2027-01-06T12:00:00Z") {
  let nowMs = Date.parse(start);

  return {
    now: () => nowMs,

    advance(durationMs) {
      nowMs += durationMs;
    },

    moveTo(time) {
      nowMs = Date.parse(time);
    },
  };
}
