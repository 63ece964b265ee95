import { asciiDigits } from "@tare/rules";
import { Fragment, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatDate } from "../../../../helpers/formatTime";
import {
  BareInput,
  FieldFrame,
  Text,
  useFieldBox,
} from "../../../../shared/components";
import { readBirthDate } from "../../helpers/identityForm";

const PARTS = [
  { name: "day", digits: 2 },
  { name: "month", digits: 2 },
  { name: "year", digits: 4 },
];

/** Typed in one run on the number pad, and read back with the month's name so that 03/04 cannot be mistaken. */
export const BirthDateField = ({ value, error, onChange }) => {
  const { t } = useTranslation("account");
  const [isFocused, setIsFocused] = useState(false);
  const box = useFieldBox({ isFocused, error });
  const inputs = useRef([]);

  const { date, problem } = readBirthDate(value);
  const hint = problem
    ? t("birthDate.hint")
    : t("birthDate.born", { date: formatDate(date) });

  function change(index, text) {
    const { name, digits } = PARTS[index];
    const typed = asciiDigits(text).replace(/\D/g, "");

    onChange({ [name]: typed });
    if (typed.length === digits) inputs.current[index + 1]?.focus();
  }

  function stepBack(index, key) {
    const isEmpty = value[PARTS[index].name] === "";
    if (key === "Backspace" && isEmpty) inputs.current[index - 1]?.focus();
  }

  return (
    <FieldFrame label={t("birthDate.label")} error={error} hint={hint}>
      <View style={box}>
        {PARTS.map(({ name, digits }, index) => (
          <Fragment key={name}>
            {index > 0 && (
              <Text aria-hidden color="muted">
                /
              </Text>
            )}
            <BareInput
              ref={(input) => {
                inputs.current[index] = input;
              }}
              label={t(`birthDate.${name}.label`)}
              placeholder={t(`birthDate.${name}.placeholder`)}
              inputMode="numeric"
              autoComplete={`birthdate-${name}`}
              maxLength={digits}
              value={value[name]}
              onChangeText={(text) => change(index, text)}
              onKeyPress={({ nativeEvent }) => stepBack(index, nativeEvent.key)}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
              style={styles.part}
            />
          </Fragment>
        ))}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  part: { textAlign: "center" },
});
