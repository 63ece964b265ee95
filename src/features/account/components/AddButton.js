import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Dialog } from "../../../shared/components";

/** Adds to a list that has a limit. Once it `isFull`, the limit is named before any form is filled in. */
export const AddButton = ({ label, isFull, limitMessage, onAdd }) => {
  const { t } = useTranslation("account");
  const [isRefusing, setIsRefusing] = useState(false);

  return (
    <>
      <Button
        size="large"
        icon="plus"
        label={label}
        onPress={() => (isFull ? setIsRefusing(true) : onAdd())}
      />
      <Dialog
        visible={isRefusing}
        title={t("deleteOneFirst")}
        message={limitMessage}
        onClose={() => setIsRefusing(false)}
      />
    </>
  );
};
