import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  CodeField,
  Row,
  TextField,
  TextLink,
} from "../../../shared/components";

/** Takes the authenticator's code or, from someone who has lost it, a recovery code. */
export const TwoFactorField = ({ onComplete, ...field }) => {
  const { t } = useTranslation("auth");
  const [usesRecovery, setUsesRecovery] = useState(false);

  function switchKind() {
    field.onChangeText("");
    setUsesRecovery(!usesRecovery);
  }

  const switchLink = (
    <TextLink
      underline
      label={t(usesRecovery ? "twoFactor.useApp" : "twoFactor.useRecovery")}
      onPress={switchKind}
    />
  );

  return usesRecovery ? (
    <View>
      <TextField
        autoFocus
        label={t("twoFactor.recoveryLabel")}
        hint={t("twoFactor.recoveryHint")}
        autoCapitalize="characters"
        {...field}
      />
      <Row>{switchLink}</Row>
    </View>
  ) : (
    <CodeField
      autoFocus
      label={t("twoFactor.label")}
      onComplete={onComplete}
      {...field}
    >
      {switchLink}
    </CodeField>
  );
};
