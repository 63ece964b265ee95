import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { reportError } from "../../services";
import { EmptyState, Page } from "../components";

const CrashPage = ({ resetErrorBoundary }) => {
  const { t } = useTranslation("status");

  return (
    <Page>
      <View style={styles.middle}>
        <EmptyState
          drawing="error"
          title={t("crash.title")}
          hint={t("crash.hint")}
          action={{ label: t("crash.action"), onPress: resetErrorBoundary }}
        />
      </View>
    </Page>
  );
};

export const CrashBoundary = ({ children }) => (
  <ErrorBoundary FallbackComponent={CrashPage} onError={reportError}>
    {children}
  </ErrorBoundary>
);

const styles = StyleSheet.create({
  middle: { flex: 1, justifyContent: "center" },
});
