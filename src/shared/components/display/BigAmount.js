import { Text } from "../basics/Text";

// What fits on one line of the narrowest phone.
const MOST_DISPLAY_CHARACTERS = 17;

/** A screen's main figure. A long one is set smaller, so that it never breaks between digits. */
export const BigAmount = ({ value, ...text }) => (
  <Text
    variant={value.length > MOST_DISPLAY_CHARACTERS ? "hero" : "display"}
    weight="semibold"
    {...text}
  >
    {value}
  </Text>
);
