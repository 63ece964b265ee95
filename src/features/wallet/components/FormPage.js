import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { openScreen, ROUTES } from "../../../routes";
import { DetailPage, IconButton } from "../../../shared/components";

const TITLES = {
  deposits: "deposit.title",
  withdrawals: "withdraw.title",
  transfers: "transfer.title",
};

/** The page of a form that moves money. Its header leads to the history of that `kind`. */
export const FormPage = ({ kind, ...page }) => {
  const { t } = useTranslation("wallet");

  const history = (
    <IconButton
      icon="clock"
      label={t("history.title")}
      onPress={() => openScreen(ROUTES.WALLET_HISTORY, { kind })}
    />
  );

  return (
    <DetailPage
      title={t(TITLES[kind])}
      right={history}
      gap={14}
      contentStyle={styles.content}
      {...page}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingTop: 4 },
});
