import { useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Linking, Platform, StyleSheet, View } from "react-native";

import { useExchange } from "../../hooks";
import { openScreen, ROUTES, tabWithRoot } from "../../routes";
import { appVersion, reportError } from "../../services";
import { Button, EmptyState, Header, Page } from "../components";

const UpdatePage = ({ minVersion, iosUrl, androidUrl }) => {
  const { t } = useTranslation("status", { keyPrefix: "update" });
  const isInnerScreen = !tabWithRoot(useRoute().name);
  const storeUrl = Platform.OS === "ios" ? iosUrl : androidUrl;

  const footer = (
    <>
      {storeUrl && (
        <Button
          size="large"
          label={t("action")}
          onPress={() => Linking.openURL(storeUrl).catch(reportError)}
        />
      )}
      <Button
        variant="secondary"
        label={t("positions")}
        onPress={() => openScreen(ROUTES.POSITIONS)}
      />
      <Button
        variant="secondary"
        label={t("orders")}
        onPress={() => openScreen(ROUTES.OPEN_ORDERS)}
      />
    </>
  );

  return (
    <Page
      header={isInnerScreen && <Header />}
      scroll
      gutter="form"
      footer={footer}
    >
      <View style={styles.middle}>
        <EmptyState
          drawing="error"
          title={t("title")}
          hint={t("hint", { version: appVersion(), minVersion })}
        />
      </View>
    </Page>
  );
};

/** Stands in for a screen while the app is older than the operator allows. */
export const UpdateGate = ({ children }) => {
  const { isAppOutdated, app } = useExchange();

  return isAppOutdated ? <UpdatePage {...app} /> : children;
};

const styles = StyleSheet.create({
  middle: { flex: 1, justifyContent: "center" },
});
