import { Icon, Point, Touchable } from "../../../shared/components";

/** A step that is ticked off, or else leads to where it is done. */
export const Requirement = ({ isMet, icon, onPress, ...words }) => {
  if (isMet) {
    return <Point icon="check" fill="primary" color="onPrimary" {...words} />;
  }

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
