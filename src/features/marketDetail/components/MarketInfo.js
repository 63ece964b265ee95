import { MODES, modesOf } from "@tare/rules";
import { StyleSheet, View } from "react-native";

import { FundingHistory } from "./FundingHistory";
import { MarketTerms } from "./MarketTerms";

export const paysFunding = (instrument) =>
  modesOf(instrument).some((mode) => MODES[mode].paysFunding);

export const MarketInfo = ({ instrument }) => {
  const isPerpetual = paysFunding(instrument);

  return (
    <View style={styles.sections}>
      <MarketTerms instrument={instrument} />
      {isPerpetual && <FundingHistory instrument={instrument} />}
    </View>
  );
};

const styles = StyleSheet.create({
  sections: { gap: 20, paddingVertical: 16 },
});
