import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { openScreen, ROUTES } from "../../../routes";
import { DetailPage, IconButton } from "../../../shared/components";

/** The page of a form that moves money. Its header leads to the history of that `kind`. */
export const FormPage = ({ title, kind, ...page }) => {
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
      title={title}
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
