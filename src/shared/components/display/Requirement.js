import { Icon } from "../basics/Icon";
import { Touchable } from "../basics/Touchable";
import { Point } from "./Point";

/** A step that is ticked off, or else, with `onPress`, leads to where it is done. */
export const Requirement = ({ isMet, icon, onPress, ...words }) => {
  if (isMet) {
    return <Point icon="check" fill="primary" color="onPrimary" {...words} />;
  }

  if (!onPress) return <Point icon={icon} {...words} />;

  return (
    <Touchable onPress={onPress}>
      <Point
        icon={icon}
        right={<Icon name="chevron-right" size={16} color="muted" />}
        {...words}
      />
    </Touchable>
  );
};
