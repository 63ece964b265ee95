import { useTranslation } from "react-i18next";

import { FormPage } from "../FormPage";

export const WithdrawPage = (page) => {
  const { t } = useTranslation("wallet");
  return <FormPage title={t("withdraw.title")} kind="withdrawals" {...page} />;
};
