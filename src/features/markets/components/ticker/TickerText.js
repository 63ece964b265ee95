import { useTicker } from "../../../../hooks";
import { Text } from "../../../../shared/components";

/** One live `field` of a market's ticker. A tick repaints this text and nothing around it. */
export const TickerText = ({ instrument, field, format, ...textProps }) => {
  const value = useTicker(instrument.symbol, (ticker) => ticker[field]);

  return (
    <Text numberOfLines={1} {...textProps}>
      {format(value, instrument)}
    </Text>
  );
};
