import { useCallback } from "react";

const WHEEL_POINTS_PER_DOUBLING = 350;

/** The wheel zooms the chart, and a sideways one pans it. */
export const useWheel = (viewport) =>
  useCallback(
    (element) => {
      if (!element) return;

      element.onwheel = (event) => {
        const { deltaX, deltaY, clientX } = event;
        const x = clientX - element.getBoundingClientRect().left;

        event.preventDefault();
        if (Math.abs(deltaX) > Math.abs(deltaY)) viewport.pan(-deltaX);
        else viewport.zoom(2 ** (-deltaY / WHEEL_POINTS_PER_DOUBLING), x);
      };
    },
    [viewport],
  );
