import { DOCUMENT_PHOTOS } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { SelectField } from "../../../../shared/components";

export const DocumentTypeField = (field) => {
  const { t } = useTranslation("account");
  const options = Object.keys(DOCUMENT_PHOTOS).map((type) => ({
    value: type,
    label: t(`identity.form.documents.${type}`),
  }));

  return (
    <SelectField
      label={t("identity.form.document")}
      options={options}
      {...field}
    />
  );
};
