import Clipboard from "@react-native-clipboard/clipboard";
import { codeProblem, normalizeCode } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatCountdown } from "../../../helpers/formatTime";
import {
  CodeField,
  FieldError,
  Row,
  showToast,
  Text,
  TextLink,
} from "../../../shared/components";
import { WriteOutcome } from "../../../shared/status";
import { useResend } from "../hooks/useResend";

const Resend = ({ mailing, children }) => {
  const { t } = useTranslation("auth");
  const { secondsLeft, resend, write } = useResend(mailing);

  return (
    <>
      <Row spread>
        {secondsLeft > 0 ? (
          <Text variant="label" color="muted">
            {t("code.resendIn", { time: formatCountdown(secondsLeft) })}
          </Text>
        ) : (
          <TextLink
            label={t("code.resend")}
            disabled={!write.canSubmit}
            onPress={resend}
          />
        )}
        {children}
      </Row>
      <FieldError message={write.error?.reason} />
      <WriteOutcome write={write} />
    </>
  );
};

/** `mailing` is the `{ send, request }` that mailed the code, and can mail another. */
export const MailedCodeField = ({ mailing, ...field }) => {
  const { t } = useTranslation("auth");

  async function paste() {
    const code = normalizeCode(await Clipboard.getString());

    if (codeProblem(code)) {
      showToast(t("code.nothingToPaste"));
    } else {
      field.onChangeText(code);
      field.onComplete?.(code);
    }
  }

  const pasteLink = (
    <TextLink label={t("code.paste")} style={styles.paste} onPress={paste} />
  );

  return (
    <View>
      <CodeField autoFocus label={t("code.label")} {...field} />
      {mailing ? <Resend mailing={mailing}>{pasteLink}</Resend> : pasteLink}
    </View>
  );
};

const styles = StyleSheet.create({
  paste: { alignSelf: "flex-end" },
});
