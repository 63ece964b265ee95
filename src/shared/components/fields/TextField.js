import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "../controls/IconButton";
import { BareInput } from "./BareInput";
import { FieldFrame, useFieldBox } from "./FieldFrame";

export const TextField = ({
  label,
  error,
  hint,
  right,
  password,
  onFocus,
  ...inputProps
}) => {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const box = useFieldBox({ isFocused, error });

  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <View style={[box, styles.box]}>
        <BareInput
          label={label}
          secureTextEntry={password && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...inputProps}
        />

        {right}
        {password && (
          <IconButton
            icon={isRevealed ? "eye-off" : "eye"}
            label={t(isRevealed ? "password.hide" : "password.show")}
            size={18}
            color="muted"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  box: { paddingRight: 4 },
  input: {
    paddingLeft: 14,
    paddingRight: 10,
    paddingTop: 14,
    paddingBottom: 14,
  },
});
