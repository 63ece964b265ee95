import { MODES, modesOf } from "@tare/rules";
import { StyleSheet, View } from "react-native";

import { isOnOffer } from "../../markets";
import { FundingHistory } from "./FundingHistory";
import { IndexSources } from "./IndexSources";
import { MarketTerms } from "./MarketTerms";
import { OpenInterest } from "./OpenInterest";

export const paysFunding = (instrument) =>
  modesOf(instrument).some((mode) => MODES[mode].paysFunding);

export const MarketInfo = ({ instrument }) => {
  const isPerpetual = paysFunding(instrument);
  const isLive = isPerpetual && isOnOffer(instrument);

  return (
    <View style={styles.sections}>
      {isLive && <OpenInterest instrument={instrument} />}
      <MarketTerms instrument={instrument} />
      {isLive && <IndexSources instrument={instrument} />}
      {isPerpetual && <FundingHistory instrument={instrument} />}
    </View>
  );
};

const styles = StyleSheet.create({
  sections: { gap: 20, paddingVertical: 16 },
});
