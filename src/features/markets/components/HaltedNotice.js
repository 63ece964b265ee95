import { useTranslation } from "react-i18next";

import { Notice } from "../../../shared/components";

export const HaltedNotice = ({ instrument }) => {
  const { t } = useTranslation("markets");
  const isHalted = instrument.status === "halted";

  return (
    isHalted && (
      <Notice tone="warning" icon="pause-circle" message={t("halted")} />
    )
  );
};
