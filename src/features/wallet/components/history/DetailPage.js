import { StyleSheet, View } from "react-native";

import { formatAmount } from "../../../../helpers/formatNumber";
import {
  BigAmount,
  CoinIcon,
  Header,
  Page,
  Tag,
} from "../../../../shared/components";

export const DetailPage = ({ title, ...page }) => (
  <Page
    scroll
    gutter="form"
    gap={12}
    header={<Header title={title} />}
    {...page}
  />
);

export const DetailHeadline = ({ movement: { asset, amount }, tag }) => (
  <View accessible aria-live="polite" style={styles.headline}>
    <CoinIcon asset={asset} size={44} />
    <BigAmount value={formatAmount(amount, { asset })} align="center" />
    <Tag large {...tag} style={styles.tag} />
  </View>
);

const styles = StyleSheet.create({
  headline: { alignItems: "center", gap: 8, paddingVertical: 8 },
  tag: { paddingHorizontal: 10 },
});
