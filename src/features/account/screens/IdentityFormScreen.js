import { useTranslation } from "react-i18next";

import { DetailPage, Notice, TextField } from "../../../shared/components";
import { WriteButton, WriteStatus } from "../../../shared/status";
import { BirthDateField } from "../components/identity/BirthDateField";
import { DocumentPhotos } from "../components/identity/DocumentPhotos";
import { DocumentTypeField } from "../components/identity/DocumentTypeField";
import { useIdentityForm } from "../hooks/useIdentityForm";

const IdentityFormScreen = () => {
  const { t } = useTranslation("account");
  const { draft, change, problems, needsFixing, submit, write } =
    useIdentityForm();

  const footer = (
    <>
      {needsFixing && <Notice tone="error" message={t("identity.form.fix")} />}
      <WriteStatus write={write} />
      <WriteButton
        write={write}
        size="large"
        label={t("identity.form.submit")}
        onPress={submit}
      />
    </>
  );

  return (
    <DetailPage title={t("identity.form.title")} footer={footer}>
      <TextField
        label={t("identity.form.legalName")}
        hint={t("identity.form.legalNameHint")}
        autoCapitalize="words"
        autoComplete="name"
        value={draft.legalName}
        error={problems.legalName}
        onChangeText={(legalName) => change({ legalName })}
      />
      <BirthDateField
        value={draft}
        error={problems.dateOfBirth}
        onChange={change}
      />
      <DocumentTypeField
        value={draft.documentType}
        onChange={(documentType) => change({ documentType })}
      />
      <DocumentPhotos
        documentType={draft.documentType}
        photos={draft}
        problems={problems}
        onChange={change}
      />
    </DetailPage>
  );
};

export default IdentityFormScreen;
