import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  BareInput,
  FieldError,
  IconButton,
  Text,
  useAmountProblem,
} from "../../../../shared/components";
import {
  fonts,
  HAIRLINE,
  radius,
  TOUCH_TARGET,
  useTheme,
} from "../../../../theme";

// Past this many characters a value is set smaller, to fit between the minus and the plus.
const LONG_VALUE = 10;

const StepButton = memo(({ icon, name, onStep }) => {
  const { t } = useTranslation("trade");

  return (
    <IconButton
      icon={icon}
      label={t(`form.${icon}`, { name })}
      size={16}
      color="muted"
      onPress={() => onStep(icon === "plus")}
    />
  );
});

const Box = memo(({ label, isFloating, borderColor }) => {
  const { colors } = useTheme();

  return (
    <View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.box,
        isFloating ? styles.floating : styles.resting,
        { backgroundColor: colors.field, borderColor },
      ]}
    >
      <Text
        variant={isFloating ? "micro" : "label"}
        weight="regular"
        color="muted"
        align="center"
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </View>
  );
});

/** An amount whose name floats above it once it is filled. With `onStep(isUp)` it has a minus and a plus. */
export const StepperField = ({
  name,
  label,
  value,
  placeholder,
  isRefused,
  error,
  hint,
  onChangeText,
  onStep,
}) => {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const problem = useAmountProblem(value) ?? error;

  const isFloating = isFocused || value !== "" || Boolean(placeholder);
  const calmBorder = isFocused ? colors.primary : colors.field;
  const borderColor = problem || isRefused ? colors.downText : calmBorder;

  return (
    <View style={styles.frame}>
      <View style={styles.field}>
        <Box label={label} isFloating={isFloating} borderColor={borderColor} />

        {onStep && <StepButton icon="minus" name={name} onStep={onStep} />}
        <BareInput
          label={label}
          value={value}
          placeholder={placeholder}
          inputMode="decimal"
          autoComplete="off"
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, value.length > LONG_VALUE && styles.small]}
        />
        {onStep && <StepButton icon="plus" name={name} onStep={onStep} />}
      </View>

      <FieldError message={problem} />
      {!problem && Boolean(hint) && (
        <Text variant="micro" weight="regular" color="muted" align="center">
          {hint}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { gap: 4 },
  field: { minHeight: TOUCH_TARGET, flexDirection: "row" },
  box: { borderWidth: HAIRLINE, borderRadius: radius.chip },
  floating: { paddingTop: 4 },
  resting: { justifyContent: "center" },
  input: {
    position: "relative",
    paddingTop: 15,
    fontFamily: fonts.semibold,
    fontSize: 14,
    fontVariant: ["tabular-nums"],
    textAlign: "center",
  },
  small: { fontSize: 11 },
});
