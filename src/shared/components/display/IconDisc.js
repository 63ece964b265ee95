import { StyleSheet, View } from "react-native";

import Mark from "../../../../assets/images/logo.svg";
import { radius, useTheme } from "../../../theme";
import { Icon } from "../basics/Icon";

const SMALLEST_ICON = 14;

export const Disc = ({ size, fill = "soft", children }) => {
  const { colors } = useTheme();

  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: colors[fill] },
      ]}
    >
      {children}
    </View>
  );
};

export const IconDisc = ({ icon, size = 40, fill, color }) => (
  <Disc size={size} fill={fill}>
    <Icon
      name={icon}
      size={Math.max(SMALLEST_ICON, Math.round(size * 0.46))}
      color={color}
    />
  </Disc>
);

export const Logo = ({ size = 44 }) => (
  <Disc size={size}>
    <Mark width={size} height={size} />
  </Disc>
);

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    overflow: "hidden",
  },
});
