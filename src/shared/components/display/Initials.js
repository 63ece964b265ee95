import { Text } from "../basics/Text";

/** Letters sized to their disc, which does not grow with the system's text. */
export const Initials = ({ letters, discSize, color }) => (
  <Text
    weight="semibold"
    color={color}
    allowFontScaling={false}
    style={{ fontSize: discSize * 0.4, lineHeight: discSize * 0.6 }}
  >
    {letters.toUpperCase()}
  </Text>
);
