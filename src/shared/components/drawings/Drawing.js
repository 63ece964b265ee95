import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G } from "react-native-svg";

import {
  Fees,
  Identity,
  Referral,
  Security,
  Staking,
  Success,
} from "./heroScenes";
import { Halo, LINE_WIDTH } from "./parts";
import {
  EmptyList,
  EmptyWallet,
  Fault,
  NoPositions,
  Offline,
  Search,
} from "./stateScenes";

const SCENES = {
  fees: Fees,
  staking: Staking,
  security: Security,
  success: Success,
  identity: Identity,
  referral: Referral,
  emptyList: EmptyList,
  emptyWallet: EmptyWallet,
  noPositions: NoPositions,
  search: Search,
  offline: Offline,
  error: Fault,
};

/** A line-and-gold drawing, four units wide to three high. */
export const Drawing = memo(({ name, width = 240 }) => {
  const Scene = SCENES[name];

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={width} height={width * 0.75} viewBox="0 0 240 180">
        <G
          fill="none"
          fillRule="evenodd"
          strokeWidth={LINE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Halo />
          <Scene />
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { alignSelf: "center" },
});
