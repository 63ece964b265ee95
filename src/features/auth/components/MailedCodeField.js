import Clipboard from "@react-native-clipboard/clipboard";
import { codeProblem, normalizeCode } from "@tare/rules";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatCountdown } from "../../../helpers/formatTime";
import {
  CodeField,
  Row,
  showToast,
  Text,
  TextLink,
} from "../../../shared/components";
import { useResend } from "../hooks/useResend";

export const MailedCodeField = ({ mailCode, ...field }) => {
  const { t } = useTranslation("auth");
  const { secondsLeft, resend } = useResend(mailCode);

  async function paste() {
    const code = normalizeCode(await Clipboard.getString());

    if (codeProblem(code)) {
      showToast(t("code.nothingToPaste"));
    } else {
      field.onChangeText(code);
      field.onComplete?.(code);
    }
  }

  return (
    <View>
      <CodeField autoFocus label={t("code.label")} {...field} />
      <Row spread>
        {secondsLeft > 0 ? (
          <Text variant="label" color="muted">
            {t("code.resendIn", { time: formatCountdown(secondsLeft) })}
          </Text>
        ) : (
          <TextLink label={t("code.resend")} onPress={resend} />
        )}
        <TextLink label={t("code.paste")} onPress={paste} />
      </Row>
    </View>
  );
};
