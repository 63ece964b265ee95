import { useEffect, useState } from "react";

const ROWS_AT_ONCE = 12;

const NextFrame = ({ children }) => {
  const [isDue, setIsDue] = useState(false);

  useEffect(() => {
    const frame = requestAnimationFrame(() => setIsDue(true));
    return () => cancelAnimationFrame(frame);
  }, []);

  return isDue && children;
};

/** An array of rows in a page that scrolls as a whole. They are drawn a screenful at a time, so touches get through. */
export const GradualList = ({ children: rows = [] }) => (
  <>
    {rows.slice(0, ROWS_AT_ONCE)}
    {rows.length > ROWS_AT_ONCE && (
      <NextFrame>
        <GradualList>{rows.slice(ROWS_AT_ONCE)}</GradualList>
      </NextFrame>
    )}
  </>
);
