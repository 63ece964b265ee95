/** The computer's time plus a remembered lead. The lead only grows, so no restart takes the clock back. */
export function createClock(memory, firstStartMs) {
  if (memory.saved.clockLeadMs === undefined)
    memory.save({ clockLeadMs: firstStartMs - Date.now() });

  function raiseLeadTo(clockLeadMs) {
    if (clockLeadMs > memory.saved.clockLeadMs) memory.save({ clockLeadMs });
  }

  return {
    now: () => Date.now() + memory.saved.clockLeadMs,
    advanceTo: (timeMs) => raiseLeadTo(timeMs - Date.now()),
  };
}
