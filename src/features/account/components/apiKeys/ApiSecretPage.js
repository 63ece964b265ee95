import { useTranslation } from "react-i18next";

import { Notice, Section } from "../../../../shared/components";
import { CopyField } from "../CopyField";
import { ShownOncePage } from "../ShownOncePage";

export const ApiSecretPage = ({ apiKey, onSaved }) => {
  const { t } = useTranslation("account");

  return (
    <ShownOncePage
      onSaved={onSaved}
      title={t("apiKeys.new")}
      savedLabel={t("apiKeys.created.saved")}
    >
      <Notice
        tone="success"
        message={t("apiKeys.created.done", { name: apiKey.name })}
      />
      <Section
        title={t("apiKeys.created.title")}
        explanation={t("apiKeys.created.lead")}
      />
      <CopyField
        label={t("apiKeys.id")}
        copyLabel={t("apiKeys.created.copyId")}
        value={apiKey.id}
      />
      <CopyField
        label={t("apiKeys.created.secret")}
        copyLabel={t("apiKeys.created.copySecret")}
        value={apiKey.secret}
      />
      <Notice tone="warning" message={t("apiKeys.created.warning")} />
    </ShownOncePage>
  );
};
