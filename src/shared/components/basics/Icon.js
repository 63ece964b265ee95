import { Feather } from "@react-native-vector-icons/feather/static";

import { useTheme } from "../../../theme";

export const Icon = ({ name, size = 20, color = "text", style }) => {
  const { colors } = useTheme();

  return (
    <Feather
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
};
