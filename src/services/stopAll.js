/** One clean-up function from several, which run in the order given. */
export const stopAll =
  (...stops) =>
  () =>
    stops.forEach((stop) => stop());
