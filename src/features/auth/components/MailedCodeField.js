import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatCountdown } from "../../../helpers/formatTime";
import {
  CodeField,
  FieldError,
  Text,
  TextLink,
} from "../../../shared/components";
import { WriteOutcome } from "../../../shared/status";
import { useResend } from "../hooks/useResend";

const WithResend = ({ mailing, ...field }) => {
  const { t } = useTranslation("auth");
  const { secondsLeft, resend, write } = useResend(mailing);

  return (
    <View>
      <CodeField {...field}>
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
      </CodeField>
      <FieldError message={write.error?.reason} />
      <WriteOutcome write={write} />
    </View>
  );
};

/** `mailing` is the `{ send, request }` that mailed the code, and can mail another. */
export const MailedCodeField = ({ mailing, ...props }) => {
  const { t } = useTranslation("auth");
  const field = { autoFocus: true, label: t("code.label"), ...props };

  return mailing ? (
    <WithResend mailing={mailing} {...field} />
  ) : (
    <CodeField {...field} />
  );
};
