import {
  directionColor,
  formatSignedPercent,
} from "../../../helpers/formatNumber";
import { Tag } from "./Tag";

const TONE_BY_COLOR = { upText: "up", downText: "down", muted: "info" };

/** A price change, in percent, on solid green or red. */
export const ChangeTag = ({ percent, ...props }) => (
  <Tag
    label={formatSignedPercent(percent)}
    tone={TONE_BY_COLOR[directionColor(percent)]}
    {...props}
  />
);
