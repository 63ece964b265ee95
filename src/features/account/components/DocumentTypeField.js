import { DOCUMENT_PHOTOS } from "@tare/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { OptionSheet, SelectField } from "../../../shared/components";

export const DocumentTypeField = ({ value, onSelect }) => {
  const { t } = useTranslation("account");
  const [isOpen, setIsOpen] = useState(false);

  const label = t("identity.form.document");
  const nameOf = (type) => t(`identity.form.documents.${type}`);
  const options = Object.keys(DOCUMENT_PHOTOS).map((type) => ({
    value: type,
    label: nameOf(type),
  }));

  return (
    <>
      <SelectField
        label={label}
        value={nameOf(value)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={label}
        options={options}
        value={value}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};
