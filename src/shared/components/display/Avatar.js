import { StyleSheet } from "react-native";
import LinearGradient from "react-native-linear-gradient";

import { useTheme } from "../../../theme";
import { Disc } from "./IconDisc";
import { Initials } from "./Initials";

export const Avatar = ({ name, size = 56 }) => {
  const { colors } = useTheme();
  const letters = Array.from(name).slice(0, 2).join("");

  return (
    <Disc size={size}>
      <LinearGradient
        colors={colors.avatar}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <Initials letters={letters} discSize={size} color="onAvatar" />
    </Disc>
  );
};
