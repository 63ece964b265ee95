import { useTranslation } from "react-i18next";

import { EmptyState } from "./EmptyState";

export const ErrorState = ({ error, onRetry, compact }) => {
  const { t } = useTranslation();

  return (
    <EmptyState
      drawing="error"
      title={t("error.title")}
      hint={error?.reason ?? t("error.hint")}
      action={{
        label: t("retry"),
        variant: "secondary",
        onPress: () => onRetry(),
      }}
      compact={compact}
    />
  );
};
