import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { DISABLED_OPACITY, radius, useTheme } from "../../../theme";
import { Touchable } from "../basics/Touchable";
import { useSlide } from "./useSlide";

const THUMB_SIZE = 20;

/** `label` is for screen readers; the row that holds the switch shows the words. */
export const Switch = ({ label, value, onChange, disabled }) => {
  const { colors } = useTheme();
  const slide = useSlide(value ? THUMB_SIZE : 0);

  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <View
        style={[
          styles.track,
          { backgroundColor: value ? colors.primary : colors.track },
          disabled && styles.disabled,
        ]}
      >
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: value ? colors.onPrimary : colors.thumb },
            slide,
          ]}
        />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  track: { width: 44, padding: 2, borderRadius: radius.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.pill },
  disabled: { opacity: DISABLED_OPACITY },
});
