import { StyleSheet, View } from "react-native";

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

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    overflow: "hidden",
  },
});
