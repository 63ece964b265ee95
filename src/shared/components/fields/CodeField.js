import Clipboard from "@react-native-clipboard/clipboard";
import { asciiDigits, codeProblem, normalizeCode } from "@tare/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { showToast } from "../../../services";
import { Row } from "../basics/Row";
import { Text } from "../basics/Text";
import { TextLink } from "../controls/TextLink";
import { BareInput } from "./BareInput";
import { FieldFrame, useFieldBox } from "./FieldFrame";

const CODE_LENGTH = 6;

const DigitBox = ({ digit, isFocused, error }) => {
  const box = useFieldBox({ isFocused, error });

  return (
    <View style={[box, styles.digit]}>
      <Text variant="hero" weight="semibold">
        {digit}
      </Text>
    </View>
  );
};

/**
 * One unseen input lies over the six boxes, so paste, autofill and screen readers meet a single field. `children`
 * stand beside its Paste.
 */
export const CodeField = ({
  label,
  value,
  onChangeText,
  onComplete,
  error,
  children,
  ...inputProps
}) => {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const nextIndex = Math.min(value.length, CODE_LENGTH - 1);

  const change = (text) => {
    const code = asciiDigits(text).replace(/\D/g, "").slice(0, CODE_LENGTH);
    if (code === value) return;

    onChangeText(code);
    if (code.length === CODE_LENGTH) onComplete?.(code);
  };

  async function paste() {
    const code = normalizeCode(await Clipboard.getString());

    if (codeProblem(code)) showToast(t("code.nothingToPaste"));
    else change(code);
  }

  return (
    <View>
      <FieldFrame label={label} error={error}>
        <View>
          <Row aria-hidden spread>
            {Array.from({ length: CODE_LENGTH }, (_, index) => (
              <DigitBox
                key={index}
                digit={value[index]}
                isFocused={isFocused && index === nextIndex}
                error={error}
              />
            ))}
          </Row>

          <BareInput
            label={label}
            value={value}
            onChangeText={change}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            inputMode="numeric"
            autoComplete="one-time-code"
            // `caretHidden` would take away Android's paste menu.
            selectionColor="transparent"
            style={[StyleSheet.absoluteFill, styles.unseen]}
            {...inputProps}
          />
        </View>
      </FieldFrame>

      <Row>
        {children}
        <TextLink
          label={t("code.paste")}
          disabled={inputProps.editable === false}
          onPress={paste}
          style={styles.paste}
        />
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  digit: { flex: 1, maxWidth: 52, justifyContent: "center", borderWidth: 1.5 },
  paste: { marginLeft: "auto" },
  // iOS sends no touches to a view that is fully transparent.
  unseen: { opacity: 0.02, color: "transparent" },
});
