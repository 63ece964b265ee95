import { StyleSheet, View } from "react-native";

import { formatAmount } from "../../../../helpers/formatNumber";
import { useMask } from "../../../../hooks";
import {
  BigAmount,
  CoinIcon,
  Tag,
  useSpoken,
} from "../../../../shared/components";

export const DetailHeadline = ({ movement: { asset, amount }, tag }) => {
  const mask = useMask();
  useSpoken(tag.label);

  return (
    <View accessible style={styles.headline}>
      <CoinIcon asset={asset} size={44} />
      <BigAmount value={mask(formatAmount(amount, { asset }))} align="center" />
      <Tag large {...tag} style={styles.tag} />
    </View>
  );
};

const styles = StyleSheet.create({
  headline: { alignItems: "center", gap: 8, paddingBottom: 8 },
  tag: { paddingHorizontal: 10 },
});
