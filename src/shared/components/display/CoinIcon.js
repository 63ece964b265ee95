import { StyleSheet, View } from "react-native";

import AAVE from "../../../../assets/images/coins/aave.svg";
import BTC from "../../../../assets/images/coins/btc.svg";
import CRV from "../../../../assets/images/coins/crv.svg";
import ETH from "../../../../assets/images/coins/eth.svg";
import GRT from "../../../../assets/images/coins/grt.svg";
import LINK from "../../../../assets/images/coins/link.svg";
import MKR from "../../../../assets/images/coins/mkr.svg";
import PAXG from "../../../../assets/images/coins/paxg.svg";
import SOL from "../../../../assets/images/coins/sol.svg";
import TARE from "../../../../assets/images/coins/tare.svg";
import TRX from "../../../../assets/images/coins/trx.svg";
import UNI from "../../../../assets/images/coins/uni.svg";
import USDC from "../../../../assets/images/coins/usdc.svg";
import USDT from "../../../../assets/images/coins/usdt.svg";
import XRP from "../../../../assets/images/coins/xrp.svg";
import { HAIRLINE, radius, useTheme } from "../../../theme";
import { Disc } from "./IconDisc";
import { Initials } from "./Initials";

const ARTWORK = {
  AAVE,
  BTC,
  CRV,
  ETH,
  GRT,
  LINK,
  MKR,
  PAXG,
  SOL,
  TARE,
  TRX,
  UNI,
  USDC,
  USDT,
  XRP,
};

export const CoinIcon = ({ asset, size = 32 }) => {
  const { colors } = useTheme();
  const Artwork = ARTWORK[asset];

  return (
    <Disc size={size} fill="field">
      {Artwork ? (
        <Artwork width={size} height={size} />
      ) : (
        <Initials letters={asset.slice(0, 1)} discSize={size} />
      )}
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.rim,
          { borderColor: colors.rim },
        ]}
      />
    </Disc>
  );
};

const styles = StyleSheet.create({
  // Keeps a black coin's edge on a dark page.
  rim: { borderWidth: HAIRLINE, borderRadius: radius.pill },
});
