/** A phone has no wheel. The browser build swaps in a hook that gives the chart's ref, and pans and zooms its viewport. */
export const useWheel = () => undefined;
