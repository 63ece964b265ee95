import { useTranslation } from "react-i18next";

import { TextField } from "../../../shared/components";

export const EmailField = (props) => {
  const { t } = useTranslation("auth");

  return (
    <TextField
      label={t("email.label")}
      placeholder={t("email.placeholder")}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      {...props}
    />
  );
};
