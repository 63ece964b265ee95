import { parseUnits } from "@tare/rules";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { directionColor, formatPrice } from "../../../../helpers/formatNumber";
import { useIsPriceOld, useTicker } from "../../../../hooks";
import { Icon, Row, Text } from "../../../../shared/components";
import { useIsCramped } from "../../../../theme";

const LONG_PRICE_LENGTH = 9;
const SMALLER = { display: "subtitle", title: "body" };

/** How far the price went at its latest change. Zero until it has changed. */
function useLatestMove(price) {
  const [seen, setSeen] = useState({ price, move: 0n });

  if (price !== seen.price) {
    const move =
      price && seen.price ? parseUnits(price) - parseUnits(seen.price) : 0n;
    setSeen({ price, move });
  }
  return seen.move;
}

/** The last trade's price, with an arrow for the way it moved. */
export const LastPrice = ({ instrument, variant }) => {
  const price = useTicker(instrument.symbol, (ticker) => ticker.last);
  const move = useLatestMove(price);
  const isOld = useIsPriceOld(instrument.symbol);
  const isMoving = !isOld && move !== 0n;
  const stillColor = isOld ? "muted" : "text";
  const color = isMoving ? directionColor(move) : stillColor;

  const text = formatPrice(price, instrument);
  const isTooLong = useIsCramped() && text.length >= LONG_PRICE_LENGTH;

  return (
    <Row gap={2}>
      <Text
        variant={isTooLong ? SMALLER[variant] : variant}
        weight="semibold"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.price}
      >
        {text}
      </Text>
      {isMoving && (
        <Icon
          name={move > 0n ? "arrow-up" : "arrow-down"}
          size={15}
          color={color}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  price: { flexShrink: 1 },
});
