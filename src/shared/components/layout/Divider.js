import { View } from "react-native";

import { HAIRLINE, useTheme } from "../../../theme";

export const Divider = ({ style }) => {
  const { colors } = useTheme();

  return (
    <View
      style={[{ height: HAIRLINE, backgroundColor: colors.hairline }, style]}
    />
  );
};
