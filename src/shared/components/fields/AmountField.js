import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { readTyped, toTyped } from "../../../helpers/amounts";
import { DISABLED_OPACITY, HAIRLINE, useTheme } from "../../../theme";
import { Row } from "../basics/Row";
import { Text } from "../basics/Text";
import { TextLink } from "../controls/TextLink";
import { TextField } from "./TextField";

/** Why typed text is not an amount, in words. Nothing for a good amount or an empty field. */
export function useAmountProblem(text) {
  const { t } = useTranslation();
  const { problem, readings: [small, large] = [] } = readTyped(text);

  if (!problem || problem === "empty") return undefined;
  return t(`amount.problems.${problem}`, {
    small,
    large,
    example: toTyped("12.5"),
  });
}

/** `value` is the text as typed, such as `0,`. The form reads it with `readTyped`. `onMax` waits until `isMaxKnown`. */
export const AmountField = ({
  value,
  unit,
  onMax,
  isMaxKnown,
  error,
  hint,
  ...props
}) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const problem = useAmountProblem(value);

  const right = (
    <Row gap={0}>
      <Text weight="semibold" style={styles.unit}>
        {unit}
      </Text>

      {onMax && (
        <>
          <View style={[styles.rule, { backgroundColor: colors.outline }]} />
          <TextLink
            label={t("amount.max")}
            color="goldText"
            disabled={!isMaxKnown}
            onPress={onMax}
            style={[styles.max, !isMaxKnown && styles.waiting]}
          />
        </>
      )}
    </Row>
  );

  return (
    <TextField
      value={value}
      error={problem ?? error}
      // A zero is no error yet: it may be the start of 0.05.
      hint={readTyped(value).units === 0n ? t("amount.aboveZero") : hint}
      right={right}
      inputMode="decimal"
      autoComplete="off"
      placeholder="0"
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  unit: { marginRight: 10 },
  rule: { width: HAIRLINE, height: 14 },
  max: { paddingHorizontal: 10 },
  waiting: { opacity: DISABLED_OPACITY },
});
