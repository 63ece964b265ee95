import { View } from "react-native";

import { formatPrice } from "../../../../helpers/formatNumber";
import { Text } from "../../../../shared/components";
import { TickerText } from "./TickerText";

/** A live field of the ticker under its label. */
export const Stat = ({
  label,
  format = formatPrice,
  align,
  ...tickerProps
}) => (
  <View accessible>
    <Text
      variant="micro"
      weight="regular"
      color="muted"
      align={align}
      numberOfLines={1}
    >
      {label}
    </Text>
    <TickerText
      format={format}
      variant="label"
      weight="medium"
      align={align}
      {...tickerProps}
    />
  </View>
);
