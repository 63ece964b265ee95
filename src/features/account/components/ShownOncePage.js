import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "../../../services";
import { Button, Checkbox, DetailPage } from "../../../shared/components";

/** Holds a secret that can never be shown again, so it cannot be left until the user says that it is saved. */
export const ShownOncePage = ({ title, savedLabel, onSaved, children }) => {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);

  usePreventRemove(!isSaved, () => showToast(t("shownOnce.saveFirst")));

  function tick(isTicked) {
    setIsSaved(isTicked);
    onSaved();
  }

  const footer = (
    <>
      <Checkbox label={savedLabel} checked={isSaved} onChange={tick} />
      <Button
        size="large"
        label={t("done")}
        disabled={!isSaved}
        onPress={() => navigation.goBack()}
      />
    </>
  );

  return (
    <DetailPage title={title} back={false} footer={footer}>
      {children}
    </DetailPage>
  );
};
