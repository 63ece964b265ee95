import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { TextLink } from "../controls/TextLink";

const ROWS_AT_ONCE = 12;
const ROWS_UNASKED = 2 * ROWS_AT_ONCE;

const NextFrame = ({ children }) => {
  const [isDue, setIsDue] = useState(false);

  useEffect(() => {
    const frame = requestAnimationFrame(() => setIsDue(true));
    return () => cancelAnimationFrame(frame);
  }, []);

  return isDue && children;
};

const Screenfuls = ({ rows }) => (
  <>
    {rows.slice(0, ROWS_AT_ONCE)}
    {rows.length > ROWS_AT_ONCE && (
      <NextFrame>
        <Screenfuls rows={rows.slice(ROWS_AT_ONCE)} />
      </NextFrame>
    )}
  </>
);

/**
 * An array of rows in a page that scrolls as a whole. They are drawn a screenful at a time, so touches get through, and
 * more than two screenfuls only when asked for. A ranking `keepsBothEnds`, and folds its middle.
 */
export const GradualList = ({ children: rows = [], keepsBothEnds }) => {
  const { t } = useTranslation();
  const [isWhole, setIsWhole] = useState(false);
  const isFolded = !isWhole && rows.length > ROWS_UNASKED;
  const tail = isFolded && keepsBothEnds ? rows.slice(-ROWS_AT_ONCE) : [];
  const head = isFolded ? rows.slice(0, ROWS_UNASKED - tail.length) : rows;

  return (
    <>
      <Screenfuls rows={head} />
      {isFolded && (
        <TextLink
          underline
          label={t("showAll", { total: rows.length })}
          onPress={() => setIsWhole(true)}
        />
      )}
      {tail.length > 0 && <NextFrame>{tail}</NextFrame>}
    </>
  );
};
