import {
  directionColor,
  formatSignedPercent,
} from "../../../../helpers/formatNumber";
import { useTicker } from "../../../../hooks";
import { Tag } from "../../../../shared/components";

const TONE_BY_COLOR = { upText: "up", downText: "down", muted: "info" };

/** The day's change, in percent, on solid green or red. */
export const LiveChange = ({ symbol, ...tagProps }) => {
  const percent = useTicker(symbol, (ticker) => ticker.change24h);

  return (
    <Tag
      label={formatSignedPercent(percent)}
      tone={TONE_BY_COLOR[directionColor(percent)]}
      {...tagProps}
    />
  );
};
