import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatAmount, formatBrief } from "../helpers/formatNumber";
import { useMask } from "../hooks";
import { Text, Touchable } from "./components";

/**
 * One of the user's amounts as a person would write it, with every digit one tap away. It is a `Text`, unless
 * `children(text)` draws something else.
 */
export const Amount = ({ value, asset, signed, children, ...textProps }) => {
  const { t } = useTranslation();
  const mask = useMask();
  const [isExact, setIsExact] = useState(false);

  const exact = mask(formatAmount(value, { asset, signed }));
  const brief = mask(formatBrief(value, { asset, signed }));
  const text = isExact ? exact : brief;

  return (
    <View style={styles.amount}>
      {children ? children(text) : <Text {...textProps}>{text}</Text>}
      {exact !== brief && (
        <Touchable
          label={t("amount.everyDigit", { amount: brief })}
          aria-expanded={isExact}
          onPress={() => setIsExact(!isExact)}
          style={styles.target}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  amount: { flexShrink: 1, justifyContent: "center" },
  // It lies over the figure, so that a thumb's room moves nothing around it.
  target: { position: "absolute", left: 0, right: 0 },
});
