import { Feather } from "@react-native-vector-icons/feather/static";
import { memo } from "react";

import { useTheme } from "../../../theme";

export const Icon = memo(({ name, size = 20, color = "text", style }) => {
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
});
